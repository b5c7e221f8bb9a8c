import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSearchableQuery, type SearchResults } from './model';

interface SearchState {
  isOpen: boolean;
  /** True until the field takes focus. A field that remounts after rotation must not raise the keyboard. */
  isFocusRequested: boolean;
  query: string;
  /** Those of the previous query stay until the first ones of `query` arrive. */
  results: SearchResults | null;
  /** The `key` of the row that was opened last. */
  selectedRowKey: string | null;
}

const initialState: SearchState = {
  isOpen: false,
  isFocusRequested: false,
  query: '',
  results: null,
  selectedRowKey: null,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchOpened(state) {
      state.isOpen = true;
      state.isFocusRequested = true;
    },
    searchClosed: () => initialState,
    searchRetried(state) {
      state.results = null;
    },
    fieldFocused(state) {
      state.isFocusRequested = false;
    },
    queryChanged(state, { payload }: PayloadAction<string>) {
      // Android keeps the line breaks of text that is pasted into a single-line field.
      state.query = payload.replace(/[\r\n]+/g, ' ');
      state.selectedRowKey = null;
      if (!isSearchableQuery(state.query)) {
        state.results = null;
      }
    },
    resultsReceived(state, { payload }: PayloadAction<SearchResults>) {
      state.results = payload;
    },
    rowSelected(state, { payload }: PayloadAction<string>) {
      state.selectedRowKey = payload;
    },
  },
});

export const searchActions = searchSlice.actions;
