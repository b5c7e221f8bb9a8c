import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openDocument } from '../../document/openDocument';
import { getDirectoryName } from '../../library/directoryLabel';
import { selectFolders } from '../../library/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { formatShortDate } from '../../utils/format';
import { getEntryName, getParentUri } from '../../utils/uri';
import AppText from '../AppText';
import SectionLabel from '../SectionLabel';
import Touchable from '../Touchable';

export default function RecentFiles(): ReactElement | null {
  const dispatch = useAppDispatch();
  const styles = useStyles(buildStyles);
  const recentFiles = useAppSelector(state => state.recentFiles);
  const folders = useAppSelector(selectFolders);
  if (recentFiles.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionLabel text="Recent" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        {recentFiles.map(({ uri, openedAt }) => (
          <Touchable
            key={uri}
            onPress={() => void dispatch(openDocument(uri))}
            style={styles.card}
          >
            <AppText variant="label" numberOfLines={1}>
              {getEntryName(uri)}
            </AppText>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
            >
              {`${getDirectoryName(folders, getParentUri(uri))} · ${formatShortDate(openedAt)}`}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    cards: { gap: 10, paddingHorizontal: space.lg },
    card: {
      maxWidth: 220,
      paddingHorizontal: space.lg,
      paddingVertical: 14,
      borderRadius: radius.banner,
      backgroundColor: palette.surface,
    },
  });
