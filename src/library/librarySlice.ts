import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { FolderGrant } from '../services/FolderStore';
import {
  applyRename,
  getParentUri,
  isWithinUri,
  type UriRename,
} from '../utils/uri';
import type { DirectoryListing, Folder, RemovedFolder } from './model';

export interface LibraryState {
  folders: Folder[];
  removedFolders: RemovedFolder[];
  /** Expanded directories below the roots. A root has its own `expanded` flag. */
  expandedUris: string[];
  /** Keyed by directory URI. A directory has no listing until its first one arrives. */
  listings: Record<string, DirectoryListing>;
}

const initialState: LibraryState = {
  folders: [],
  removedFolders: [],
  expandedUris: [],
  listings: {},
};

function removeListings(state: LibraryState, removedUri: string): void {
  for (const uri of Object.keys(state.listings)) {
    if (isWithinUri(uri, removedUri)) {
      delete state.listings[uri];
    }
  }
}

function removeSubtree(state: LibraryState, removedUri: string): void {
  removeListings(state, removedUri);
  state.expandedUris = state.expandedUris.filter(
    uri => !isWithinUri(uri, removedUri),
  );
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    folderAdded(state, { payload: folder }: PayloadAction<Folder>) {
      state.folders.push(folder);
      state.removedFolders = state.removedFolders.filter(
        ({ id }) => id !== folder.id,
      );
    },
    grantReplaced(
      state,
      {
        payload,
      }: PayloadAction<{ oldAccessGrant: string; grant: FolderGrant }>,
    ) {
      const folder = state.folders.find(
        ({ accessGrant }) => accessGrant === payload.oldAccessGrant,
      );
      if (folder) {
        Object.assign(folder, payload.grant);
      }
    },
    folderRemoved(
      state,
      { payload: { id, displayName, uri } }: PayloadAction<Folder>,
    ) {
      state.folders = state.folders.filter(folder => folder.id !== id);
      state.removedFolders.push({ id, displayName, uri });
      removeSubtree(state, id);
    },
    expansionChanged(
      state,
      {
        payload: { uri, isExpanded },
      }: PayloadAction<{ uri: string; isExpanded: boolean }>,
    ) {
      const folder = state.folders.find(({ id }) => id === uri);
      if (folder) {
        folder.expanded = isExpanded;
        return;
      }
      const otherUris = state.expandedUris.filter(
        expandedUri => expandedUri !== uri,
      );
      state.expandedUris = isExpanded ? [...otherUris, uri] : otherUris;
    },
    directoryListed(
      state,
      {
        payload: { uri, listing },
      }: PayloadAction<{ uri: string; listing: DirectoryListing }>,
    ) {
      if (listing.requestNumber > (state.listings[uri]?.requestNumber ?? 0)) {
        state.listings[uri] = listing;
      }
    },
    fileWritten(
      state,
      {
        payload: { uri, modifiedAt },
      }: PayloadAction<{ uri: string; modifiedAt: number }>,
    ) {
      const directoryUri = getParentUri(uri);
      // Searching the draft would create a proxy for each sibling.
      const index = original(state).listings[directoryUri]?.nodes.findIndex(
        node => node.uri === uri,
      );
      const node = state.listings[directoryUri]?.nodes[index ?? -1];
      if (node) {
        node.modifiedAt = modifiedAt;
      }
    },
    entryRenamed(state, { payload: rename }: PayloadAction<UriRename>) {
      removeListings(state, rename.oldUri);
      state.expandedUris = state.expandedUris.map(uri =>
        applyRename(uri, rename),
      );
    },
    entryDeleted(state, { payload: uri }: PayloadAction<string>) {
      removeSubtree(state, uri);
    },
  },
});

export const {
  folderAdded,
  grantReplaced,
  folderRemoved,
  expansionChanged,
  directoryListed,
  fileWritten,
  entryRenamed,
  entryDeleted,
} = librarySlice.actions;
