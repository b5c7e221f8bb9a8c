import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EditorMode } from '../bridge/editorApi';
import { documentActions } from '../document/documentSlice';
import { editorDisconnected } from '../editor/editorSlice';
import { DEFAULT_VIEW_PREFS, type FileViewPrefs, type Layout } from './model';

/** How the Document screen shows the active document. */
interface ViewState {
  prefs: FileViewPrefs;
  isFindOpen: boolean;
  /** Increments on each request for Find, so that a bar that is already open takes focus again. */
  findRequestCount: number;
  isSidebarVisible: boolean;
  /** The document that the renderer page last finished rendering. */
  renderedDocumentId: string | null;
  sortedColumnTitle: string | null;
}

const initialState: ViewState = {
  prefs: DEFAULT_VIEW_PREFS,
  isFindOpen: false,
  findRequestCount: 0,
  isSidebarVisible: true,
  renderedDocumentId: null,
  sortedColumnTitle: null,
};

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    modeChanged(state, { payload }: PayloadAction<EditorMode>) {
      state.prefs.mode = payload;
    },
    layoutChanged(state, { payload }: PayloadAction<Layout>) {
      state.prefs.layout = payload;
      state.isFindOpen &&= payload !== 'preview';
    },
    scrollLineChanged(state, { payload }: PayloadAction<number>) {
      state.prefs.scrollLine = payload;
    },
    findVisibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFindOpen = payload;
      state.findRequestCount += payload ? 1 : 0;
    },
    sidebarVisibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSidebarVisible = payload;
    },
    renderedDocumentChanged(state, { payload }: PayloadAction<string | null>) {
      state.renderedDocumentId = payload;
    },
    tableSortChanged(state, { payload }: PayloadAction<string | null>) {
      state.sortedColumnTitle = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(documentActions.documentOpened, (state, { payload }) => {
      state.prefs = payload.prefs;
      state.isFindOpen = false;
      state.sortedColumnTitle = null;
    });
    // A page that restarts after a crash has no query.
    builder.addCase(editorDisconnected, state => {
      state.isFindOpen = false;
    });
    builder.addCase(documentActions.documentClosed, () => initialState);
  },
});

export const viewActions = viewSlice.actions;
