import { Dimensions, Keyboard } from 'react-native';
import { closeDocument, openDocument } from '../document/openDocument';
import type { AsyncAppThunk } from '../store/types';
import { isWideWindow } from '../theme/useIsWideLayout';
import { viewActions } from '../view/viewSlice';
import type { FileRow, MatchRow } from './resultRows';
import { searchActions } from './searchSlice';

/** Shows Search and focuses its field. On a phone that closes the document, which would cover it. */
export function openSearch(): AsyncAppThunk {
  return async dispatch => {
    dispatch(searchActions.searchOpened());
    if (isWideWindow(Dimensions.get('window'))) {
      dispatch(viewActions.sidebarVisibilityChanged(true));
    } else {
      await dispatch(closeDocument());
    }
  };
}

export function openSearchResult({
  key,
  uri,
  range,
}: FileRow | MatchRow): AsyncAppThunk {
  return dispatch => {
    Keyboard.dismiss();
    dispatch(searchActions.rowSelected(key));
    return dispatch(openDocument(uri, range && { type: 'match', range }));
  };
}
