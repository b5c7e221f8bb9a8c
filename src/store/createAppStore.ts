import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { startAutosave } from '../document/autosave';
import { RecoveryStore } from '../document/recoveryStore';
import { startEditorUpdates } from '../editor/editorConnection';
import { HistoryStore } from '../history/historyStore';
import { startOverwriteDetection } from '../history/overwriteDetection';
import { startSnapshotRecording } from '../history/recordSnapshots';
import { createFileAccess } from '../library/fileAccess';
import { FileQueue } from '../library/fileQueue';
import { FileIndex } from '../links/fileIndex';
import { startSearchUpdates } from '../search/searchUpdates';
import type { AppServices } from '../services/AppServices';
import { applyTheme, startThemeUpdates } from '../settings/applyTheme';
import { JsonStorage } from '../storage/jsonStorage';
import { logFailure } from '../utils/logFailure';
import { startPrefsStorage } from '../view/prefsStorage';
import { startPreviewUpdates } from '../view/rendererConnection';
import { startScrollSync } from '../view/scrollSync';
import { startLiveReload } from '../watch/liveReload';
import { readPersistedState, startPersistence } from './persistedState';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreContext } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** Resolves once the persisted state is in the store. */
export async function createAppStore(services: AppServices): Promise<AppStore> {
  const storage = new JsonStorage(services.keyValueStore);
  const files = createFileAccess(
    services.folderStore,
    () => store.getState().library.folders,
  );
  const context: StoreContext = {
    ...services,
    storage,
    files,
    fileIndex: new FileIndex(files),
    fileQueue: new FileQueue(),
    historyStore: new HistoryStore(storage, services.privateFileStore),
    recoveryStore: new RecoveryStore(storage, services.privateFileStore),
    pages: { editor: null, renderer: null },
  };

  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({
    extra: context,
    onError: error => logFailure('Store listener', error),
  });
  startPersistence(startListening);
  startThemeUpdates(startListening);
  startAutosave(startListening);
  startSnapshotRecording(startListening);
  startOverwriteDetection(startListening);
  startEditorUpdates(startListening);
  // In this order, so that a preview that reappears gets its text before its scroll line.
  startPreviewUpdates(startListening);
  startScrollSync(startListening);
  startPrefsStorage(startListening);
  if (services.desktop) {
    startLiveReload(startListening, services.desktop);
  }
  startSearchUpdates(startListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: await readPersistedState(context),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every listed file on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  store.dispatch(applyTheme());
  return store;
}
