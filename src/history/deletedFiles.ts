import { selectReservedNames } from '../document/selectors';
import { removeMarkdownExtension } from '../library/entryNames';
import { createUniqueFile, ensureDirectory } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { reportFailure } from '../library/reportFailure';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { encodeUtf8 } from '../text/utf8';
import { logFailure } from '../utils/logFailure';
import { getEntryName, getParentUri, splitUri } from '../utils/uri';
import type { FileSnapshot } from './model';

export function listDeletedFiles(): AsyncAppThunk<FileSnapshot[]> {
  return async (_dispatch, _getState, { historyStore }) => {
    const snapshots = await historyStore.listSnapshots();
    return snapshots.filter(
      ({ cause, isResolved }) => cause === 'delete' && !isResolved,
    );
  };
}

/** Recreates a deleted file where it was. A name that is taken gets a number. */
export function restoreDeletedFile(snapshot: FileSnapshot): AsyncAppThunk {
  return async (dispatch, getState, { files, historyStore }) => {
    const directoryUri = getParentUri(snapshot.uri);
    const fileName = getEntryName(snapshot.uri);
    const stem = removeMarkdownExtension(fileName);
    try {
      const content = await historyStore.readContent(snapshot);
      const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
      await ensureDirectory(files, directoryUri);
      const uri = await createUniqueFile(files, {
        directoryUri,
        name: { stem, label: '', extension: fileName.slice(stem.length) },
        bytes,
        reservedNames: selectReservedNames(getState(), directoryUri),
      });
      await historyStore
        .resolveSnapshot(snapshot)
        .catch((error: unknown) => logFailure('resolveSnapshot', error));
      dispatch(
        snackbarShown({
          message: `Restored ${getEntryName(uri)}`,
          fileAction: { label: 'Open', uri },
        }),
      );
      void dispatch(refreshDirectory(splitUri(uri).folderId));
    } catch (error) {
      dispatch(reportFailure(`restore ${fileName}`, error, 'folder'));
    }
  };
}
