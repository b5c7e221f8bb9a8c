import { combineSlices } from '@reduxjs/toolkit';
import { documentSlice } from '../document/documentSlice';
import { editorSlice } from '../editor/editorSlice';
import { librarySlice } from '../library/librarySlice';
import { recentFilesSlice } from '../library/recentFilesSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { viewSlice } from '../view/viewSlice';
import { modalSlice } from './modalSlice';
import { snackbarSlice } from './snackbarSlice';

export const rootReducer = combineSlices(
  documentSlice,
  editorSlice,
  librarySlice,
  modalSlice,
  recentFilesSlice,
  settingsSlice,
  snackbarSlice,
  viewSlice,
);
