import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from './model';

export const exportOptionsSlice = createSlice({
  name: 'exportOptions',
  initialState: DEFAULT_EXPORT_OPTIONS,
  reducers: {
    exportOptionsChanged: (
      state,
      { payload }: PayloadAction<Partial<ExportOptions>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { exportOptionsChanged } = exportOptionsSlice.actions;
