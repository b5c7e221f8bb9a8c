import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/types';
import { getDirectoryLabel } from './directoryLabel';
import type { LibraryState } from './librarySlice';
import type { Folder } from './model';
import { buildTreeRows, isAccessLost } from './treeRows';

export const selectFolders = (state: RootState): Folder[] =>
  state.library.folders;

const selectListings = (state: RootState): LibraryState['listings'] =>
  state.library.listings;

export const selectTreeRows = createSelector(
  [
    selectFolders,
    selectListings,
    (state: RootState) => state.library.expandedUris,
    (state: RootState) => state.settings.sortOrder,
  ],
  buildTreeRows,
);

export const selectAccessibleFolders = createSelector(
  [selectFolders, selectListings],
  (folders, listings) =>
    folders.filter(folder => !isAccessLost(listings[folder.id])),
);

/** The roots in the Library, and the removed ones that stored data can still refer to. */
export const selectKnownFolders = createSelector(
  [selectFolders, (state: RootState) => state.library.removedFolders],
  (folders, removedFolders) => [...folders, ...removedFolders],
);

export function selectDirectoryLabel(
  state: RootState,
  directoryUri: string,
): string {
  return getDirectoryLabel(selectKnownFolders(state), directoryUri);
}
