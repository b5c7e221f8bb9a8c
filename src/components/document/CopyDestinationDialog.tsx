import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactElement } from 'react';
import { saveAsCopy } from '../../document/saveAsCopy';
import { describeFileError } from '../../library/errorMessages';
import { addFolder } from '../../library/roots';
import {
  selectAccessibleFolders,
  selectDirectoryLabel,
} from '../../library/selectors';
import type { FileErrorCode } from '../../services/FileError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import Button from '../Button';
import RootPicker from '../library/RootPicker';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

interface CopyDestinationDialogProps {
  failedDirectoryUri: string;
  errorCode: FileErrorCode;
}

/** Offers another root after Save as copy has failed in one directory. */
export default function CopyDestinationDialog({
  failedDirectoryUri,
  errorCode,
}: CopyDestinationDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const folders = useAppSelector(selectAccessibleFolders);
  const failedLabel = useAppSelector(state =>
    selectDirectoryLabel(state, failedDirectoryUri),
  );
  const [folderId, setFolderId] = useState(
    folders.find(({ id }) => id !== failedDirectoryUri)?.id,
  );

  async function pickAnotherFolder(): Promise<void> {
    setFolderId((await dispatch(addFolder())) ?? folderId);
  }

  return (
    <Dialog
      title="Save as copy"
      message={`Couldn't save a copy in ${failedLabel}: ${describeFileError(errorCode, 'folder')}. Choose another folder.`}
    >
      {folders.length > 0 && (
        <RootPicker
          folders={folders}
          selectedId={folderId}
          onSelect={setFolderId}
        />
      )}
      <Button
        label="Add a folder"
        icon={FolderPlus}
        variant="tonal"
        onPress={() => void pickAnotherFolder()}
      />
      <DialogActions
        actions={
          folderId
            ? [
                {
                  label: 'Save copy',
                  onSelect: () => void dispatch(saveAsCopy(folderId)),
                },
              ]
            : []
        }
      />
    </Dialog>
  );
}
