import { AppState } from 'react-native';
import { documentActions } from '../document/documentSlice';
import { checkExternalChanges } from '../document/externalChanges';
import { prepareToQuit } from '../document/prepareToQuit';
import { saveAllDocuments } from '../document/saveDocument';
import { refreshLibrary } from '../library/listings';
import { runShortcut } from '../shortcuts/runShortcut';
import { modalClosed } from './modalSlice';
import type { AppThunk } from './types';

/** Loads the Library and handles the platform's events until the result is called. */
export function startAppLifecycle(): AppThunk<() => void> {
  return (dispatch, _getState, { desktop, shortcutSource }) => {
    void dispatch(refreshLibrary());
    const removeShortcutListener = shortcutSource.addListener(name =>
      dispatch(runShortcut(name)),
    );
    const removeCloseHandler = desktop?.setCloseHandler(() =>
      dispatch(prepareToQuit()),
    );

    const subscription = AppState.addEventListener('change', status => {
      void dispatch(saveAllDocuments());
      if (status === 'active') {
        void dispatch(checkExternalChanges());
        void dispatch(refreshLibrary());
      }
    });
    return () => {
      subscription.remove();
      removeShortcutListener();
      removeCloseHandler?.();
    };
  };
}

/** Saves and closes whatever was on screen, so that the next render does not fail the same way. */
export function resetAfterCrash(): AppThunk {
  return dispatch => {
    dispatch(modalClosed());
    dispatch(documentActions.documentClosed());
    void dispatch(saveAllDocuments());
  };
}
