import type { EditorHostApi, EditorPageApi } from '../bridge/editorApi';
import type { PageConnection } from '../bridge/pageApi';
import { documentActions } from '../document/documentSlice';
import { receiveEdit } from '../document/editorSync';
import { selectActiveDocument } from '../document/selectors';
import type { AppDispatch, AppThunk, StartListening } from '../store/types';
import {
  countsChanged,
  editorDisconnected,
  editorFocusChanged,
} from './editorSlice';

function showActiveDocument(): AppThunk {
  return (dispatch, getState, { pages: { editor } }) => {
    const document = selectActiveDocument(getState());
    if (!editor || !document) {
      return;
    }
    const { documentId, revision, text } = document;
    editor.notify('loadDocument', { documentId, revision, text });
    if (getState().document.target) {
      editor.notify('setFocus', true);
      editor.requestFocus();
      dispatch(documentActions.targetShown());
    }
  };
}

/** Called with the page once it has loaded, also after a crash, and with null when it is gone. */
export function connectEditor(
  editor: PageConnection<EditorPageApi> | null,
): AppThunk {
  return (dispatch, _getState, { pages }) => {
    pages.editor = editor;
    if (editor) {
      dispatch(showActiveDocument());
    } else {
      dispatch(editorDisconnected());
    }
  };
}

export function createEditorHost(dispatch: AppDispatch): EditorHostApi {
  return {
    reportEdit: edit => dispatch(receiveEdit(edit)),
    reportCounts: counts => dispatch(countsChanged(counts)),
    reportFocus: isFocused => dispatch(editorFocusChanged(isFocused)),
  };
}

export function startEditorUpdates(startListening: StartListening): void {
  startListening({
    actionCreator: documentActions.documentOpened,
    effect: (_action, { dispatch }) => dispatch(showActiveDocument()),
  });
}
