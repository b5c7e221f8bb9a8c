import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import CopyDestinationDialog from './document/CopyDestinationDialog';
import DiscardEditsDialog from './document/DiscardEditsDialog';
import DocumentMenu from './document/DocumentMenu';
import HeadingsSheet from './document/HeadingsSheet';
import MissingNoteDialog from './document/MissingNoteDialog';
import UnsavedChangesDialog from './document/UnsavedChangesDialog';
import ExportSheet from './export/ExportSheet';
import ClearHistoryDialog from './history/ClearHistoryDialog';
import CreateEntryDialog from './library/CreateEntryDialog';
import DeleteEntryDialog from './library/DeleteEntryDialog';
import EntryMenu from './library/EntryMenu';
import RemoveFolderDialog from './library/RemoveFolderDialog';
import RenameEntryDialog from './library/RenameEntryDialog';
import SortMenu from './library/SortMenu';

/** Shows the menu, sheet or dialog that the store requests. */
export default function ModalHost(): ReactElement | null {
  const request = useAppSelector(state => state.modal);
  switch (request?.type) {
    case undefined:
      return null;
    case 'entryMenu':
      return <EntryMenu {...request} />;
    case 'createEntry':
      return <CreateEntryDialog {...request} />;
    case 'renameEntry':
      return <RenameEntryDialog {...request} />;
    case 'deleteEntry':
      return <DeleteEntryDialog {...request} />;
    case 'removeFolder':
      return <RemoveFolderDialog {...request} />;
    case 'sortMenu':
      return <SortMenu {...request} />;
    case 'documentMenu':
      return <DocumentMenu {...request} />;
    case 'headings':
      return <HeadingsSheet />;
    case 'export':
      return <ExportSheet {...request} />;
    case 'clearHistory':
      return <ClearHistoryDialog />;
    case 'unsavedChanges':
      return <UnsavedChangesDialog {...request} />;
    case 'missingNote':
      return <MissingNoteDialog {...request} />;
    case 'discardEdits':
      return <DiscardEditsDialog {...request} />;
    case 'copyDestination':
      return <CopyDestinationDialog {...request} />;
  }
}
