import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { copyEntryPath, revealEntry } from '../../library/desktopActions';
import { refreshDirectory } from '../../library/listings';
import type { EntryReference } from '../../library/model';
import { addFolder } from '../../library/roots';
import {
  selectAccessibleFolders,
  selectFolders,
} from '../../library/selectors';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import {
  modalOpened,
  type Anchor,
  type ModalRequest,
} from '../../store/modalSlice';
import { getParentUri } from '../../utils/uri';
import Menu from '../modal/Menu';
import type { MenuItem } from '../modal/MenuItems';

interface EntryMenuProps {
  entry: EntryReference;
  anchor: Anchor;
}

export default function EntryMenu({
  entry,
  anchor,
}: EntryMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const { desktop } = useServices();
  const folder = useAppSelector(selectFolders).find(
    ({ id }) => id === entry.uri,
  );
  const accessibleFolders = useAppSelector(selectAccessibleFolders);
  const isAccessLost =
    folder !== undefined && !accessibleFolders.includes(folder);
  const directoryUri =
    entry.kind === 'folder' ? entry.uri : getParentUri(entry.uri);
  const openModal = (request: ModalRequest): void =>
    void dispatch(modalOpened(request));

  const items: MenuItem[] = [];
  if (isAccessLost) {
    items.push({
      label: 'Re-select folder',
      icon: FolderSync,
      onSelect: () => void dispatch(addFolder(folder)),
    });
  } else {
    items.push(
      {
        label: 'New file',
        icon: FilePlus,
        onSelect: () =>
          openModal({ type: 'createEntry', kind: 'file', directoryUri }),
      },
      {
        label: 'New folder',
        icon: FolderPlus,
        onSelect: () =>
          openModal({ type: 'createEntry', kind: 'folder', directoryUri }),
      },
    );
  }
  if (desktop && !isAccessLost) {
    items.push(
      {
        label: 'Reveal in file browser',
        icon: FolderSearch,
        onSelect: () => void dispatch(revealEntry(entry)),
      },
      {
        label: 'Copy path',
        icon: Copy,
        onSelect: () => void dispatch(copyEntryPath(entry)),
      },
    );
  }
  if (folder) {
    items.push(
      {
        label: 'Refresh',
        icon: RefreshCw,
        onSelect: () => void dispatch(refreshDirectory(folder.id)),
      },
      {
        label: 'Remove from sidebar',
        icon: FolderMinus,
        onSelect: () => openModal({ type: 'removeFolder', folder }),
      },
    );
  } else {
    items.push(
      {
        label: 'Rename',
        icon: TextCursorInput,
        onSelect: () => openModal({ type: 'renameEntry', entry }),
      },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onSelect: () => openModal({ type: 'deleteEntry', entry }),
      },
    );
  }

  return <Menu title={entry.name} items={items} anchor={anchor} />;
}
