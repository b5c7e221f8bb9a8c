import type { ReactElement } from 'react';
import { removeMarkdownExtension } from '../../library/entryNames';
import { renameEntry } from '../../library/entryOperations';
import type { EntryReference } from '../../library/model';
import { useAppDispatch } from '../../store/hooks';
import Dialog from '../modal/Dialog';
import NameForm from './NameForm';

interface RenameEntryDialogProps {
  entry: EntryReference;
}

export default function RenameEntryDialog({
  entry: { uri, name, kind },
}: RenameEntryDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Dialog title={kind === 'file' ? 'Rename file' : 'Rename folder'}>
      <NameForm
        initialName={kind === 'file' ? removeMarkdownExtension(name) : name}
        submitLabel="Rename"
        subjectKind={kind}
        onSubmit={newName => dispatch(renameEntry(uri, kind, newName))}
      />
    </Dialog>
  );
}
