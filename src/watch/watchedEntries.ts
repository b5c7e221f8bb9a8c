import { createSelector } from '@reduxjs/toolkit';
import { selectActiveUri } from '../document/selectors';
import type { EntryKind } from '../library/model';
import { selectAccessibleFolders, selectTreeRows } from '../library/selectors';
import type { EntryLocation } from '../services/FolderStore';
import { splitUri } from '../utils/uri';

export interface WatchedEntry {
  kind: EntryKind;
  uri: string;
  location: EntryLocation;
}

/**
 * Returns the accessible roots, their expanded directories and the open file.
 * An entry's key changes when its watch has to start again.
 */
export const selectWatchedEntries = createSelector(
  [selectAccessibleFolders, selectTreeRows, selectActiveUri],
  (folders, rows, activeUri) => {
    const entriesByKey = new Map<string, WatchedEntry>();

    function addEntry(kind: EntryKind, uri: string): void {
      const { folderId, path } = splitUri(uri);
      const folder = folders.find(({ id }) => id === folderId);
      if (folder) {
        const location = { accessGrant: folder.accessGrant, path };
        const entry = { kind, uri, location };
        entriesByKey.set(JSON.stringify(entry), entry);
      }
    }

    folders.forEach(({ id }) => addEntry('folder', id));
    for (const row of rows) {
      if (row.type === 'entry' && row.isExpanded) {
        addEntry('folder', row.node.uri);
      }
    }
    if (activeUri !== null) {
      addEntry('file', activeUri);
    }
    return entriesByKey;
  },
);
