import type { EditorHostApi, EditorPageApi } from '../bridge/editorApi';
import type { PageConnection } from '../bridge/pageApi';
import { documentActions } from '../document/documentSlice';
import { receiveEdit } from '../document/editorSync';
import {
  selectActiveDocument,
  selectIsDocumentReady,
} from '../document/selectors';
import { listNoteSuggestions } from '../links/noteSuggestions';
import { reportUnusableImage, saveImage } from '../photos/saveImage';
import type { AppDispatch, AppThunk, StartListening } from '../store/types';
import { createPageHost } from '../view/pageHost';
import { selectMode } from '../view/selectors';
import { viewActions } from '../view/viewSlice';
import { notifyEditor } from './editorCalls';
import { editorDisconnected, editorReported } from './editorSlice';
import { showOpenTarget } from './openTarget';

function showActiveDocument(): AppThunk {
  return (dispatch, getState, { pages: { editor } }) => {
    const document = selectActiveDocument(getState());
    if (editor && document) {
      const { documentId, revision, text } = document;
      editor.notify('setMode', selectMode(getState()));
      editor.notify('loadDocument', { documentId, revision, text });
      editor.notify('scrollToLine', getState().view.prefs.scrollLine);
      void dispatch(showOpenTarget());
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
    ...createPageHost(dispatch, 'editor'),
    reportEdit: edit => dispatch(receiveEdit(edit)),
    reportCounts: counts => dispatch(editorReported({ counts })),
    reportFocus: isFocused => dispatch(editorReported({ isFocused })),
    reportFormatState: formatState => dispatch(editorReported({ formatState })),
    reportFindStatus: findStatus => dispatch(editorReported({ findStatus })),
    closeFindBar: () => dispatch(viewActions.findVisibilityChanged(false)),
    listNoteSuggestions: () => dispatch(listNoteSuggestions()),
    saveImage: (documentId, image) => dispatch(saveImage(documentId, image)),
    reportUnusableImage: byteCount => dispatch(reportUnusableImage(byteCount)),
  };
}

export function startEditorUpdates(startListening: StartListening): void {
  startListening({
    actionCreator: documentActions.documentOpened,
    effect: (_action, { dispatch }) => dispatch(showActiveDocument()),
  });
  // A request for the file that is already open can still have a target.
  startListening({
    actionCreator: documentActions.documentRequested,
    effect: (_action, { dispatch }) => dispatch(showOpenTarget()),
  });
  startListening({
    predicate: (_action, state, previous) =>
      selectIsDocumentReady(previous) &&
      selectMode(state) !== selectMode(previous),
    effect: (_action, { dispatch, getState }) =>
      dispatch(notifyEditor('setMode', selectMode(getState()))),
  });
}
