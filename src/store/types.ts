import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { EditorPageApi } from '../bridge/editorApi';
import type { PageConnection } from '../bridge/pageApi';
import type { RendererPageApi } from '../bridge/rendererApi';
import type { RecoveryStore } from '../document/recoveryStore';
import type { HistoryStore } from '../history/historyStore';
import type { FileAccess } from '../library/fileAccess';
import type { FileQueue } from '../library/fileQueue';
import type { FileIndex } from '../links/fileIndex';
import type { AppServices } from '../services/AppServices';
import type { JsonStorage } from '../storage/jsonStorage';
import type { rootReducer } from './rootReducer';

/** The thunk extra argument: the services, and the stateful objects built on them. */
export interface StoreContext extends AppServices {
  files: FileAccess;
  fileIndex: FileIndex;
  fileQueue: FileQueue;
  storage: JsonStorage;
  historyStore: HistoryStore;
  recoveryStore: RecoveryStore;
  /** A page is null while it is unmounted or still loading. */
  pages: {
    editor: PageConnection<EditorPageApi> | null;
    renderer: PageConnection<RendererPageApi> | null;
  };
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreContext
>;
