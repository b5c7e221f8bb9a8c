import { useState, type ReactElement } from 'react';
import { openDocument } from '../../document/openDocument';
import { completeFileName } from '../../library/entryNames';
import { createEntry } from '../../library/entryOperations';
import type { EntryKind } from '../../library/model';
import {
  selectAccessibleFolders,
  selectDirectoryLabel,
} from '../../library/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { joinUri } from '../../utils/uri';
import Dialog from '../modal/Dialog';
import NameForm from './NameForm';
import RootPicker from './RootPicker';

interface CreateEntryDialogProps {
  kind: EntryKind;
  /** Without it, the user chooses one of the accessible roots. */
  directoryUri?: string;
}

export default function CreateEntryDialog({
  kind,
  directoryUri,
}: CreateEntryDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const folders = useAppSelector(selectAccessibleFolders);
  const [parentUri, setParentUri] = useState(
    directoryUri ?? folders[0]?.id ?? '',
  );
  const parentLabel = useAppSelector(state =>
    selectDirectoryLabel(state, parentUri),
  );
  const hasChoice = directoryUri === undefined && folders.length > 1;

  function openCreatedFile(name: string): void {
    void dispatch(
      openDocument(joinUri(parentUri, completeFileName(name)), {
        type: 'caret',
      }),
    );
  }

  return (
    <Dialog
      title={kind === 'file' ? 'New file' : 'New folder'}
      message={hasChoice ? undefined : `In ${parentLabel}`}
    >
      <NameForm
        submitLabel="Create"
        subjectKind="folder"
        onSubmit={name => dispatch(createEntry(parentUri, kind, name))}
        onFinished={kind === 'file' ? openCreatedFile : undefined}
      >
        {hasChoice && (
          <RootPicker
            folders={folders}
            selectedId={parentUri}
            onSelect={setParentUri}
          />
        )}
      </NameForm>
    </Dialog>
  );
}
