import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { documentActions } from '../document/documentSlice';
import type { Snapshot } from './model';

/** This device's last save of the active document, while the file on disk lacks some of its lines. */
export const overwriteNoticeSlice = createSlice({
  name: 'overwriteNotice',
  initialState: null as Snapshot | null,
  reducers: {
    overwriteNoticeChanged: (
      _state,
      { payload }: PayloadAction<Snapshot | null>,
    ) => payload,
  },
  extraReducers: builder => {
    builder.addCase(documentActions.documentOpened, () => null);
  },
});

export const { overwriteNoticeChanged } = overwriteNoticeSlice.actions;
