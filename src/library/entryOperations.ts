import { loadActiveDocument } from '../document/loadDocument';
import { selectReservedNames } from '../document/selectors';
import { recordDeletion } from '../history/recordDeletion';
import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { getEntryName, getParentUri, joinUri } from '../utils/uri';
import {
  completeFileName,
  findAvailableName,
  findNameError,
  getNameKey,
  type NameError,
} from './entryNames';
import type { FileAccess } from './fileAccess';
import { entryDeleted, entryRenamed } from './librarySlice';
import { refreshDirectory, setDirectoryExpanded } from './listings';
import type { EntryKind, EntryReference } from './model';
import { reportFailure } from './reportFailure';

function listTakenNames(directoryUri: string): AsyncAppThunk<string[]> {
  return async (_dispatch, getState, { files }) => {
    const nodes = await files.listDirectory(directoryUri);
    return [
      ...nodes.map(node => node.name),
      ...selectReservedNames(getState(), directoryUri),
    ];
  };
}

/** Creates an empty file or directory. Resolves to what is wrong with `input`, if anything. */
export function createEntry(
  directoryUri: string,
  kind: EntryKind,
  input: string,
): AsyncAppThunk<NameError | null> {
  return async (dispatch, _getState, { files }) => {
    const name = kind === 'file' ? completeFileName(input) : input.trim();
    const nameError = findNameError(
      name,
      await dispatch(listTakenNames(directoryUri)),
    );
    if (nameError) {
      return nameError;
    }

    const uri = joinUri(directoryUri, name);
    if (kind === 'file') {
      await files.createFile(uri);
    } else {
      await files.createDirectory(uri);
    }
    void dispatch(setDirectoryExpanded(directoryUri, true));
    return null;
  };
}

/** A case-insensitive store reports `newName` as taken, so the entry gets a third name first. */
async function changeNameCase(
  files: FileAccess,
  uri: string,
  newName: string,
  takenNames: string[],
): Promise<void> {
  // The extension keeps a file visible if the app is killed between the two steps.
  const temporaryName = findAvailableName(
    { stem: newName, label: ' (renaming)', extension: '.md' },
    takenNames,
  );
  const temporaryUri = joinUri(getParentUri(uri), temporaryName);
  await files.renameEntry(uri, temporaryName);
  try {
    await files.renameEntry(temporaryUri, newName);
  } catch (error) {
    await files.renameEntry(temporaryUri, getEntryName(uri));
    throw error;
  }
}

/** Resolves to what is wrong with `input`, if anything. Open documents and records follow the entry. */
export function renameEntry(
  oldUri: string,
  kind: EntryKind,
  input: string,
): AsyncAppThunk<NameError | null> {
  return (dispatch, _getState, { files, fileQueue, recoveryStore }) => {
    const directoryUri = getParentUri(oldUri);
    const oldName = getEntryName(oldUri);
    const newName =
      kind === 'file' ? completeFileName(input, oldName) : input.trim();
    const rename = { oldUri, newUri: joinUri(directoryUri, newName) };

    return fileQueue.enqueueTask([oldUri, rename.newUri], async () => {
      const takenNames = await dispatch(listTakenNames(directoryUri));
      const nameError = findNameError(
        newName,
        takenNames.filter(name => name !== oldName),
      );
      if (nameError || newName === oldName) {
        return nameError;
      }

      if (getNameKey(newName) === getNameKey(oldName)) {
        await changeNameCase(files, oldUri, newName, takenNames);
      } else {
        await files.renameEntry(oldUri, newName);
      }
      fileQueue.followRename(rename);
      dispatch(entryRenamed(rename));
      await recoveryStore
        .moveRecords(rename)
        .catch((error: unknown) => logFailure('moveRecords', error));
      void dispatch(loadActiveDocument());
      await dispatch(refreshDirectory(directoryUri));
      return null;
    });
  };
}

/** Deletes an entry and discards the unsaved edits of every file in it. */
export function deleteEntry({
  uri,
  name,
  kind,
}: EntryReference): AsyncAppThunk {
  return (dispatch, _getState, { files, fileQueue, recoveryStore }) =>
    fileQueue.enqueueTask([uri], async () => {
      try {
        await dispatch(recordDeletion({ uri, name, kind }));
        await files.deleteEntry(uri);
        dispatch(entryDeleted(uri));
        await recoveryStore
          .deleteRecords(uri)
          .catch((error: unknown) => logFailure('deleteRecords', error));
      } catch (error) {
        dispatch(reportFailure(`delete ${name}`, error, kind));
      }
      await dispatch(refreshDirectory(getParentUri(uri)));
    });
}
