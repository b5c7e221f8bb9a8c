import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openDocument } from '../../document/openDocument';
import { selectActiveUri } from '../../document/selectors';
import { setDirectoryExpanded } from '../../library/listings';
import type { EntryRow } from '../../library/treeRows';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import ListRow from '../ListRow';
import { getTreeIndent } from './treeIndent';
import { useEntryMenuTrigger } from './useEntryMenuTrigger';

interface EntryRowViewProps {
  row: EntryRow;
}

export default function EntryRowView({
  row: { node, depth, isExpanded },
}: EntryRowViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => selectActiveUri(state) === node.uri);
  const menuTrigger = useEntryMenuTrigger(node);
  const rowProps = {
    ...menuTrigger,
    title: node.name,
    style: [styles.row, { paddingLeft: getTreeIndent(depth) }],
  };

  if (node.kind === 'folder') {
    return (
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        icon={isExpanded ? FolderOpen : FolderIcon}
        trailing={
          <AppIcon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
        }
        onPress={() =>
          void dispatch(setDirectoryExpanded(node.uri, !isExpanded))
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon={FileText}
      isSelected={isOpen}
      trailing={
        node.modifiedAt !== null && (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatShortDate(node.modifiedAt)}
          </AppText>
        )
      }
      onPress={() => void dispatch(openDocument(node.uri))}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: 6, paddingRight: 10, borderRadius: radius.banner },
});
