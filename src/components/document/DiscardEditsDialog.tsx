import type { ReactElement } from 'react';
import { discardEdits } from '../../document/discardEdits';
import { loadActiveDocument } from '../../document/loadDocument';
import { useAppDispatch } from '../../store/hooks';
import { getEntryName } from '../../utils/uri';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

interface DiscardEditsDialogProps {
  uri: string;
}

export default function DiscardEditsDialog({
  uri,
}: DiscardEditsDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  async function confirmDiscard(): Promise<void> {
    await dispatch(discardEdits(uri));
    await dispatch(loadActiveDocument());
  }

  return (
    <Dialog
      title="Discard unsaved edits?"
      message={`Your edits to ${getEntryName(uri)} that were never saved will be gone for good.`}
    >
      <DialogActions
        actions={[
          {
            label: 'Discard',
            isDestructive: true,
            onSelect: () => void confirmDiscard(),
          },
        ]}
      />
    </Dialog>
  );
}
