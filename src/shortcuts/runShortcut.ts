import { saveActiveDocument } from '../document/saveDocument';
import { selectIsDocumentReady } from '../document/selectors';
import { selectAccessibleFolders } from '../library/selectors';
import { openSearch } from '../search/openSearch';
import { modalOpened } from '../store/modalSlice';
import type { AppThunk } from '../store/types';
import { getParentUri } from '../utils/uri';
import { selectMode } from '../view/selectors';
import { viewActions } from '../view/viewSlice';
import type { ShortcutName } from './shortcutTable';

export function runShortcut(name: ShortcutName): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { activeUri } = state.document;
    if (state.modal) {
      return;
    }
    if (name === 'createFile' && selectAccessibleFolders(state).length > 0) {
      dispatch(
        modalOpened({
          type: 'createEntry',
          kind: 'file',
          directoryUri: activeUri ? getParentUri(activeUri) : undefined,
        }),
      );
    }
    if (name === 'searchAllFolders') {
      void dispatch(openSearch());
    }
    if (!selectIsDocumentReady(state)) {
      return;
    }

    switch (name) {
      case 'showEditor':
        dispatch(viewActions.layoutChanged('editor'));
        break;
      case 'showSplit':
        dispatch(viewActions.layoutChanged('split'));
        break;
      case 'showPreview':
        dispatch(viewActions.layoutChanged('preview'));
        break;
      case 'toggleMode':
        dispatch(
          viewActions.modeChanged(
            selectMode(state) === 'rich' ? 'plain' : 'rich',
          ),
        );
        break;
      case 'findInDocument':
        dispatch(viewActions.findVisibilityChanged(true));
        break;
      case 'saveDocument':
        void dispatch(saveActiveDocument());
        break;
    }
  };
}
