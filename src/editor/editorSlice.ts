import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextCounts } from '../bridge/editorApi';
import type { FindStatus } from '../bridge/findApi';
import type { FormatState } from '../bridge/formattingApi';
import { documentActions } from '../document/documentSlice';

/** What the editor page last reported about itself. */
interface EditorState {
  isFocused: boolean;
  counts: TextCounts | null;
  formatState: FormatState | null;
  findStatus: FindStatus | null;
}

const initialState: EditorState = {
  isFocused: false,
  counts: null,
  formatState: null,
  findStatus: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editorReported: (
      state,
      { payload }: PayloadAction<Partial<EditorState>>,
    ) => ({ ...state, ...payload }),
    editorDisconnected: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(documentActions.documentOpened, ({ isFocused }) => ({
      ...initialState,
      isFocused,
    }));
  },
});

export const { editorReported, editorDisconnected } = editorSlice.actions;
