import { nanoid } from '@reduxjs/toolkit';
import { closeDocument } from '../document/openDocument';
import { selectActiveUri } from '../document/selectors';
import type { FolderGrant } from '../services/FolderStore';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { isWithinUri } from '../utils/uri';
import { folderAdded, folderRemoved, grantReplaced } from './librarySlice';
import { refreshDirectory } from './listings';
import type { Folder } from './model';
import { reportFailure } from './reportFailure';
import { selectFolders } from './selectors';

const FOLDER_ID_LENGTH = 10;

function pickFolder(): AsyncAppThunk<FolderGrant | null> {
  return async (dispatch, _getState, { folderStore }) => {
    try {
      return await folderStore.pickFolder();
    } catch (error) {
      dispatch(reportFailure('open the folder', error, 'folder'));
      return null;
    }
  };
}

function releaseGrant(accessGrant: string): AsyncAppThunk {
  return (_dispatch, _getState, { folderStore }) =>
    folderStore
      .releaseGrant(accessGrant)
      .catch((error: unknown) => logFailure('releaseGrant', error));
}

/**
 * Opens the system picker and resolves to the `id` of the picked root, or null.
 * With `lostFolder`, the picked directory takes over that root's `id`.
 */
export function addFolder(lostFolder?: Folder): AsyncAppThunk<string | null> {
  return async (dispatch, getState) => {
    const grant = await dispatch(pickFolder());
    if (!grant) {
      return null;
    }

    const sameFolder = selectFolders(getState()).find(
      ({ uri }) => uri === grant.uri,
    );
    if (sameFolder && sameFolder.id !== lostFolder?.id) {
      dispatch(
        snackbarShown({
          message: `${sameFolder.displayName} is already in your folders`,
        }),
      );
    }
    if (lostFolder && !sameFolder) {
      void dispatch(releaseGrant(lostFolder.accessGrant));
    }

    const existingFolder = sameFolder ?? lostFolder;
    const removedFolder = getState().library.removedFolders.find(
      ({ uri }) => uri === grant.uri,
    );
    const id =
      (existingFolder ?? removedFolder)?.id ?? nanoid(FOLDER_ID_LENGTH);
    dispatch(
      existingFolder
        ? grantReplaced({ oldAccessGrant: existingFolder.accessGrant, grant })
        : folderAdded({
            ...grant,
            id,
            addedAt: new Date().toISOString(),
            expanded: true,
          }),
    );
    void dispatch(refreshDirectory(id));
    return id;
  };
}

/** Removes a root from the Library. Its files and recovery records are untouched. */
export function removeFolder(folder: Folder): AsyncAppThunk {
  return async (dispatch, getState, { fileQueue }) => {
    const hasActiveFile = isWithinUri(
      selectActiveUri(getState()) ?? '',
      folder.id,
    );
    if (hasActiveFile && !(await dispatch(closeDocument()))) {
      return;
    }
    // Pending saves still need the grant.
    await fileQueue.enqueueTask([folder.id], () => {
      dispatch(folderRemoved(folder));
      return dispatch(releaseGrant(folder.accessGrant));
    });
  };
}
