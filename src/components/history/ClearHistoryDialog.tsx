import type { ReactElement } from 'react';
import { clearHistory } from '../../history/versions';
import { useAppDispatch } from '../../store/hooks';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

export default function ClearHistoryDialog(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title="Clear history?"
      message="Every earlier version and recently deleted file on this device is erased. The files in your folders stay as they are."
    >
      <DialogActions
        actions={[
          {
            label: 'Clear',
            isDestructive: true,
            onSelect: () => void dispatch(clearHistory()),
          },
        ]}
      />
    </Dialog>
  );
}
