import type { ReactElement } from 'react';
import { selectHasUnsavedEdits } from '../../document/selectors';
import { deleteEntry } from '../../library/entryOperations';
import type { EntryReference } from '../../library/model';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import Banner from '../Banner';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

const messages = {
  file: {
    consequence:
      'The file is deleted from its folder, and from every device that syncs it. Look for it later under Settings, Recently deleted.',
    unsavedEdits: 'This file has unsaved edits. They are deleted too.',
  },
  folder: {
    consequence:
      "Everything in this folder is deleted, including images and other files that Birchmark doesn't show. Only its notes go to Recently deleted.",
    unsavedEdits:
      'A file in this folder has unsaved edits. They are deleted too.',
  },
};

interface DeleteEntryDialogProps {
  entry: EntryReference;
}

export default function DeleteEntryDialog({
  entry,
}: DeleteEntryDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsavedEdits = useAppSelector(state =>
    selectHasUnsavedEdits(state, entry.uri),
  );
  const { consequence, unsavedEdits } = messages[entry.kind];

  return (
    <Dialog title={`Delete ${entry.name}?`} message={consequence}>
      {hasUnsavedEdits && <Banner tone="warning" message={unsavedEdits} />}
      <DialogActions
        actions={[
          {
            label: 'Delete',
            isDestructive: true,
            onSelect: () => void dispatch(deleteEntry(entry)),
          },
        ]}
      />
    </Dialog>
  );
}
