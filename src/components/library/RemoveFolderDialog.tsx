import type { ReactElement } from 'react';
import { selectHasUnsavedEdits } from '../../document/selectors';
import type { Folder } from '../../library/model';
import { removeFolder } from '../../library/roots';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import Banner from '../Banner';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

interface RemoveFolderDialogProps {
  folder: Folder;
}

export default function RemoveFolderDialog({
  folder,
}: RemoveFolderDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsavedEdits = useAppSelector(state =>
    selectHasUnsavedEdits(state, folder.id),
  );

  return (
    <Dialog
      title={`Remove ${folder.displayName} from the sidebar?`}
      message="Its files stay where they are. You can add the folder again at any time."
    >
      {hasUnsavedEdits && (
        <Banner
          tone="warning"
          message="A file in this folder has unsaved edits. Birchmark keeps them until you add the folder again or save them as a copy."
        />
      )}
      <DialogActions
        actions={[
          {
            label: 'Remove',
            onSelect: () => void dispatch(removeFolder(folder)),
          },
        ]}
      />
    </Dialog>
  );
}
