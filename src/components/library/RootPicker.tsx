import Check from 'lucide-react-native/icons/check';
import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder } from '../../library/model';
import { radius } from '../../theme/tokens';
import AppIcon from '../AppIcon';
import ListRow from '../ListRow';

interface RootPickerProps {
  folders: Folder[];
  selectedId: string | undefined;
  onSelect: (folderId: string) => void;
}

export default function RootPicker({
  folders,
  selectedId,
  onSelect,
}: RootPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Folder">
      {folders.map(({ id, displayName }) => (
        <ListRow
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          title={displayName}
          icon={FolderIcon}
          isSelected={id === selectedId}
          trailing={
            id === selectedId && (
              <AppIcon icon={Check} color="onPrimaryContainer" size={20} />
            )
          }
          onPress={() => onSelect(id)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, borderRadius: radius.field },
});
