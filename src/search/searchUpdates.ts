import { isAnyOf } from '@reduxjs/toolkit';
import { directoryListed, folderRemoved } from '../library/librarySlice';
import type { AsyncAppThunk, StartListening } from '../store/types';
import { splitUri } from '../utils/uri';
import { isSearchableQuery } from './model';
import { SearchCorpus } from './searchCorpus';
import { searchFolders } from './searchFolders';
import { searchActions } from './searchSlice';
import { TextCache } from './textCache';

export const REFRESH_DELAY_MS = 400;

const isUserRequest = isAnyOf(
  searchActions.searchOpened,
  searchActions.searchClosed,
  searchActions.searchRetried,
  searchActions.queryChanged,
);

// The Library lists a directory after each file operation and on return to the foreground.
const isCorpusInvalidation = isAnyOf(
  searchActions.searchOpened,
  searchActions.searchRetried,
  directoryListed,
  folderRemoved,
);

function updateResults(
  corpus: SearchCorpus,
  signal: AbortSignal,
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { search, library, document } = getState();
    const rootUris = library.folders.map(({ id }) => id);
    // Partial results would shorten a complete list and lose its scroll position.
    const isRefresh =
      search.results?.query === search.query && search.results.isComplete;

    const results = await searchFolders(corpus, {
      query: search.query,
      rootUris,
      openDocuments: document.documents.filter(({ uri }) =>
        rootUris.includes(splitUri(uri).folderId),
      ),
      signal,
      onProgress: partialResults => {
        if (!isRefresh) {
          dispatch(searchActions.resultsReceived(partialResults));
        }
      },
    });
    if (results) {
      dispatch(searchActions.resultsReceived(results));
    }
  };
}

/** Searches when the query changes, and again when the files or the open documents do. */
export function startSearchUpdates(startListening: StartListening): void {
  const cache = new TextCache();
  let corpus: SearchCorpus | undefined;

  startListening({
    predicate: (action, state, previousState) =>
      state.document.documents !== previousState.document.documents ||
      isUserRequest(action) ||
      isCorpusInvalidation(action),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      if (!corpus || isCorpusInvalidation(action)) {
        corpus = new SearchCorpus(listener.extra.files, cache);
      }
      // A save does not show in the listing that the cached text was validated against.
      for (const { uri } of listener.getState().document.documents) {
        corpus.invalidateFile(uri);
      }

      if (isSearchableQuery(listener.getState().search.query)) {
        // Even a zero delay lets the field show a keystroke before the search starts.
        await listener.delay(isUserRequest(action) ? 0 : REFRESH_DELAY_MS);
        await listener.dispatch(updateResults(corpus, listener.signal));
      }
    },
  });
}
