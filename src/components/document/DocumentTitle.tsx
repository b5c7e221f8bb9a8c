import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsActiveDocumentDirty } from '../../document/selectors';
import { selectDirectoryLabel } from '../../library/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { MIN_TOUCH_TARGET, radius, space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { getEntryName, getParentUri } from '../../utils/uri';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SaveStatus from './SaveStatus';

interface DocumentTitleProps {
  uri: string;
}

export default function DocumentTitle({
  uri,
}: DocumentTitleProps): ReactElement {
  const dispatch = useAppDispatch();
  const isWideLayout = useIsWideLayout();
  const directoryLabel = useAppSelector(state =>
    selectDirectoryLabel(state, getParentUri(uri)),
  );
  const hasUnsavedMark = useAppSelector(
    state => !state.settings.autosave && selectIsActiveDocumentDirty(state),
  );
  const name = getEntryName(uri);

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityHint="Renames the file"
        onPress={() =>
          dispatch(
            modalOpened({
              type: 'renameEntry',
              entry: { uri, name, kind: 'file' },
            }),
          )
        }
        style={[styles.button, isWideLayout && styles.wideButton]}
      >
        <View style={styles.line}>
          <AppText
            variant="fileName"
            numberOfLines={1}
            style={styles.truncated}
          >
            {name}
          </AppText>
          {hasUnsavedMark && (
            <AppText variant="caption" color="primary" aria-hidden>
              ●
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          {isWideLayout && (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.truncated}
            >
              {directoryLabel}
            </AppText>
          )}
          <SaveStatus hasSeparator={isWideLayout} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radius.field,
  },
  wideButton: { marginHorizontal: 0, paddingHorizontal: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  truncated: { flexShrink: 1 },
});
