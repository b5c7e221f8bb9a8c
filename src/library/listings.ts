import { getFileErrorCode } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { isVisibleEntry } from './entryNames';
import {
  directoryListed,
  expansionChanged,
  grantReplaced,
} from './librarySlice';
import type { DirectoryListing } from './model';
import { sortByName } from './naturalOrder';
import { selectFolders } from './selectors';

let lastRequestNumber = 0;

/** Lists a directory again, then its expanded descendants. */
export function refreshDirectory(uri: string): AsyncAppThunk {
  return async (dispatch, getState, { files }) => {
    lastRequestNumber += 1;
    const listing: DirectoryListing = {
      nodes: [],
      errorCode: null,
      requestNumber: lastRequestNumber,
    };
    try {
      const nodes = await files.listDirectory(uri);
      listing.nodes = sortByName(nodes.filter(isVisibleEntry));
    } catch (error) {
      listing.errorCode = getFileErrorCode(error);
    }
    dispatch(directoryListed({ uri, listing }));

    const { expandedUris } = getState().library;
    const expandedNodes = listing.nodes.filter(
      node => node.kind === 'folder' && expandedUris.includes(node.uri),
    );
    await Promise.all(
      expandedNodes.map(node => dispatch(refreshDirectory(node.uri))),
    );
  };
}

export function setDirectoryExpanded(
  uri: string,
  isExpanded: boolean,
): AsyncAppThunk {
  return async dispatch => {
    dispatch(expansionChanged({ uri, isExpanded }));
    if (isExpanded) {
      await dispatch(refreshDirectory(uri));
    }
  };
}

function restoreGrant(oldAccessGrant: string): AsyncAppThunk {
  return async (dispatch, _getState, { folderStore }) => {
    try {
      const grant = await folderStore.restoreGrant(oldAccessGrant);
      dispatch(grantReplaced({ oldAccessGrant, grant }));
    } catch {
      // The failure can be temporary, so the grant stays. The root's listing reports it.
    }
  };
}

export function refreshLibrary(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const folders = selectFolders(getState());
    folders.forEach(folder => void dispatch(restoreGrant(folder.accessGrant)));
    await Promise.all(
      folders.map(folder => dispatch(refreshDirectory(folder.id))),
    );
  };
}
