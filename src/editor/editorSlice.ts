import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextCounts } from '../bridge/editorApi';
import { documentActions } from '../document/documentSlice';

/** What the editor page last reported about itself. */
interface EditorState {
  counts: TextCounts | null;
  isFocused: boolean;
}

const initialState: EditorState = { counts: null, isFocused: false };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    countsChanged(state, { payload }: PayloadAction<TextCounts>) {
      state.counts = payload;
    },
    editorFocusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFocused = payload;
    },
    editorDisconnected: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(documentActions.documentOpened, state => {
      state.counts = null;
    });
  },
});

export const { countsChanged, editorFocusChanged, editorDisconnected } =
  editorSlice.actions;
