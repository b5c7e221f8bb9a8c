import type { ReactElement } from 'react';
import { unsavedChangesAnswered } from '../../document/unsavedChanges';
import { useAppDispatch } from '../../store/hooks';
import { modalClosed } from '../../store/modalSlice';
import { getEntryName } from '../../utils/uri';
import Button from '../Button';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

interface UnsavedChangesDialogProps {
  uri: string;
}

export default function UnsavedChangesDialog({
  uri,
}: UnsavedChangesDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  // The answer goes first, because a modal that closes without one counts as Cancel.
  function sendAnswer(choice: 'save' | 'discard'): void {
    dispatch(unsavedChangesAnswered(choice));
    dispatch(modalClosed());
  }

  return (
    <Dialog
      title={`Save changes to ${getEntryName(uri)}?`}
      message="Your edits will be lost if you don't save them."
    >
      <DialogActions>
        <Button
          label="Don't save"
          color="error"
          onPress={() => sendAnswer('discard')}
        />
        <Button
          label="Save"
          variant="filled"
          onPress={() => sendAnswer('save')}
        />
      </DialogActions>
    </Dialog>
  );
}
