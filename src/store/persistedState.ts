import { z } from 'zod';
import { documentSlice } from '../document/documentSlice';
import { DEFAULT_EXPORT_OPTIONS, exportOptionsSchema } from '../export/model';
import { librarySlice } from '../library/librarySlice';
import { folderSchema, removedFolderSchema } from '../library/model';
import { recentFileSchema } from '../library/recentFilesSlice';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings/model';
import { logFailure } from '../utils/logFailure';
import type { RootState, StartListening, StoreContext } from './types';

const selectorsByKey: Record<string, (state: RootState) => unknown> = {
  settings: state => state.settings,
  exportOptions: state => state.exportOptions,
  folders: state => state.library.folders,
  removedFolders: state => state.library.removedFolders,
  expandedDirectories: state => state.library.expandedUris,
  recentFiles: state => state.recentFiles,
};

export async function readPersistedState({
  desktop,
  storage,
  recoveryStore,
}: StoreContext): Promise<Partial<RootState>> {
  const readList = async <Item>(
    key: string,
    itemSchema: z.ZodType<Item>,
  ): Promise<Item[]> =>
    (await storage.readValue(key, z.array(itemSchema))) ?? [];

  const settings =
    (await storage.readValue('settings', settingsSchema)) ?? DEFAULT_SETTINGS;

  return {
    // Only the desktop can turn autosave off.
    settings: { ...settings, autosave: settings.autosave || !desktop },
    exportOptions:
      (await storage.readValue('exportOptions', exportOptionsSchema)) ??
      DEFAULT_EXPORT_OPTIONS,
    library: {
      ...librarySlice.getInitialState(),
      folders: await readList('folders', folderSchema),
      removedFolders: await readList('removedFolders', removedFolderSchema),
      expandedUris: await readList('expandedDirectories', z.string()),
    },
    recentFiles: await readList('recentFiles', recentFileSchema),
    document: {
      ...documentSlice.getInitialState(),
      recoverableUris: await recoveryStore.loadUris(),
    },
  };
}

/** Writes each persisted part of the state to its key whenever it changes. */
export function startPersistence(startListening: StartListening): void {
  for (const [key, selectValue] of Object.entries(selectorsByKey)) {
    startListening({
      predicate: (_action, state, previousState) =>
        selectValue(state) !== selectValue(previousState),
      effect: (_action, { getState, extra }) =>
        extra.storage
          .writeValue(key, selectValue(getState()))
          .catch((error: unknown) => logFailure(`persist key=${key}`, error)),
    });
  }
}
