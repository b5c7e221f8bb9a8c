import type { ReactElement } from 'react';
import { selectDirectoryLabel } from '../../library/selectors';
import { createLinkedNote } from '../../links/openLink';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getEntryName, getParentUri } from '../../utils/uri';
import Dialog from '../modal/Dialog';
import DialogActions from '../modal/DialogActions';

interface MissingNoteDialogProps {
  uri: string;
}

export default function MissingNoteDialog({
  uri,
}: MissingNoteDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const directoryLabel = useAppSelector(state =>
    selectDirectoryLabel(state, getParentUri(uri)),
  );
  return (
    <Dialog
      title="This note doesn't exist yet"
      message={`Create ${getEntryName(uri)} in ${directoryLabel}?`}
    >
      <DialogActions
        actions={[
          {
            label: 'Create',
            onSelect: () => void dispatch(createLinkedNote(uri)),
          },
        ]}
      />
    </Dialog>
  );
}
