import { focusEditor, requestEditor } from '../../editor/editorCalls';
import { snackbarShown } from '../../store/snackbarSlice';
import type { AppThunk, AsyncAppThunk } from '../../store/types';
import { formatCount } from '../../utils/format';
import { selectLayout } from '../../view/selectors';
import { viewActions } from '../../view/viewSlice';

export function replaceAllMatches(replacement: string): AsyncAppThunk {
  return async dispatch => {
    const count = await dispatch(
      requestEditor('replaceAllMatches', replacement),
    );
    if (count !== null) {
      const message = `Replaced ${formatCount(count, 'match', 'matches')}`;
      dispatch(snackbarShown({ message }));
    }
  };
}

/** Closes the find bar, and lets a keyboard user type at the current match. */
export function returnToEditor(): AppThunk {
  return (dispatch, getState) => {
    dispatch(viewActions.findVisibilityChanged(false));
    if (selectLayout(getState()) !== 'preview') {
      dispatch(focusEditor());
    }
  };
}
