import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setDirectoryExpanded } from '../../library/listings';
import { addFolder } from '../../library/roots';
import type { RootRow } from '../../library/treeRows';
import { useAppDispatch } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { formatCount } from '../../utils/format';
import AppIcon from '../AppIcon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import { useEntryMenuTrigger } from './useEntryMenuTrigger';

interface RootRowViewProps {
  row: RootRow;
}

export default function RootRowView({
  row: { folder, isAccessLost, itemCount },
}: RootRowViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles(buildStyles);
  const menuTrigger = useEntryMenuTrigger({
    uri: folder.id,
    name: folder.displayName,
    kind: 'folder',
  });
  const rowProps = {
    ...menuTrigger,
    title: folder.displayName,
    titleVariant: 'bodyStrong',
    style: styles.row,
  } as const;

  if (isAccessLost) {
    return (
      <ListRow
        {...rowProps}
        subtitle="Access lost. Re-select folder"
        subtitleColor="error"
        leading={
          <View style={[styles.iconTile, styles.errorTile]}>
            <AppIcon icon={FolderX} color="onErrorContainer" size={20} />
          </View>
        }
        trailing={<AppIcon icon={ChevronRight} size={18} />}
        onPress={() => void dispatch(addFolder(folder))}
      />
    );
  }
  return (
    <View style={styles.container}>
      <ListRow
        {...rowProps}
        aria-expanded={folder.expanded}
        subtitle={
          itemCount === null ? undefined : formatCount(itemCount, 'item')
        }
        leading={
          <View style={styles.iconTile}>
            <AppIcon icon={FolderIcon} color="onPrimaryContainer" size={20} />
          </View>
        }
        onPress={() =>
          void dispatch(setDirectoryExpanded(folder.id, !folder.expanded))
        }
      />
      <IconButton
        icon={EllipsisVertical}
        label="More options"
        onPress={menuTrigger.onLongPress}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
    row: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: 56,
      marginHorizontal: 6,
      paddingHorizontal: 10,
      borderRadius: radius.banner,
    },
    iconTile: {
      padding: space.sm,
      borderRadius: radius.field,
      backgroundColor: palette.primaryContainer,
    },
    errorTile: { backgroundColor: palette.errorContainer },
  });
