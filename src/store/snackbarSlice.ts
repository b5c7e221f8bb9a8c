import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SnackbarContent {
  message: string;
  /** A button that opens the file at `uri`. */
  fileAction?: { label: string; uri: string };
}

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null as SnackbarContent | null,
  reducers: {
    snackbarShown: (_state, { payload }: PayloadAction<SnackbarContent>) =>
      payload,
    snackbarDismissed: () => null,
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
