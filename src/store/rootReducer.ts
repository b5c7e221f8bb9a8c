import { combineSlices } from '@reduxjs/toolkit';
import { documentSlice } from '../document/documentSlice';
import { editorSlice } from '../editor/editorSlice';
import { exportOptionsSlice } from '../export/exportOptionsSlice';
import { overwriteNoticeSlice } from '../history/overwriteNoticeSlice';
import { librarySlice } from '../library/librarySlice';
import { recentFilesSlice } from '../library/recentFilesSlice';
import { searchSlice } from '../search/searchSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { viewSlice } from '../view/viewSlice';
import { modalSlice } from './modalSlice';
import { snackbarSlice } from './snackbarSlice';

export const rootReducer = combineSlices(
  documentSlice,
  editorSlice,
  exportOptionsSlice,
  librarySlice,
  modalSlice,
  overwriteNoticeSlice,
  recentFilesSlice,
  searchSlice,
  settingsSlice,
  snackbarSlice,
  viewSlice,
);
