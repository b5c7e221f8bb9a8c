import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { openDocument } from '../../document/openDocument';
import { selectUnsavedUris } from '../../document/selectors';
import { getDirectoryLabel } from '../../library/directoryLabel';
import { selectKnownFolders } from '../../library/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { radius, space } from '../../theme/tokens';
import { getEntryName, getParentUri } from '../../utils/uri';
import AppIcon from '../AppIcon';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

export default function UnsavedFiles(): ReactElement | null {
  const dispatch = useAppDispatch();
  const uris = useAppSelector(selectUnsavedUris, shallowEqual);
  const folders = useAppSelector(selectKnownFolders);
  if (uris.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionLabel text="Unsaved edits" />
      <Card>
        {uris.map(uri => (
          <View key={uri} style={styles.container}>
            <ListRow
              title={getEntryName(uri)}
              titleVariant="bodyStrong"
              subtitle={`${getDirectoryLabel(folders, getParentUri(uri))} · Not saved`}
              leading={<AppIcon icon={FilePenLine} color="error" size={20} />}
              onPress={() => void dispatch(openDocument(uri))}
              style={styles.row}
            />
            <IconButton
              icon={Trash}
              label="Discard edits"
              onPress={() =>
                dispatch(modalOpened({ type: 'discardEdits', uri }))
              }
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: 2,
  },
  row: {
    flex: 1,
    gap: 18,
    minHeight: 56,
    paddingLeft: 18,
    paddingRight: space.xs,
    borderRadius: radius.banner,
  },
});
