import pTimeout from 'p-timeout';
import type { DocumentEdit } from '../bridge/pageApi';
import { requestEditor } from '../editor/editorCalls';
import type { AppThunk, AsyncAppThunk } from '../store/types';
import type { FormattedText } from '../text/textCodec';
import { diffTexts } from '../text/textDiff';
import { logFailure } from '../utils/logFailure';
import { documentActions } from './documentSlice';
import { isLoadError, type LoadError, type OpenDocument } from './model';
import { selectActiveDocument, selectDocument } from './selectors';

const EDITOR_TIMEOUT_MS = 2000;

function pullEditorText(): AsyncAppThunk {
  return async (dispatch, getState, { pages }) => {
    const requested = selectActiveDocument(getState());
    if (!requested || !pages.editor) {
      return;
    }
    const { documentId, revision } = requested;
    const snapshot = await pages.editor.request('getNewerSnapshot', {
      documentId,
      revision,
    });
    const current = selectDocument(getState(), documentId);
    if (snapshot && current && snapshot.revision > current.revision) {
      const changes = diffTexts(current.text, snapshot.text);
      dispatch(
        documentActions.documentEdited({
          documentId,
          revision: snapshot.revision,
          changes,
        }),
      );
    }
  };
}

/** Resolves when the store has every edit that the editor has made, or after `EDITOR_TIMEOUT_MS`. */
export function flushEditor(): AsyncAppThunk {
  return dispatch =>
    pTimeout(dispatch(pullEditorText()), {
      milliseconds: EDITOR_TIMEOUT_MS,
    }).catch((error: unknown) => logFailure('flushEditor', error));
}

/** Ends input to a closed document. Resolves when its last edit has arrived, or after `EDITOR_TIMEOUT_MS`. */
export function unloadDocument(documentId: string): AsyncAppThunk {
  return async dispatch => {
    await pTimeout(dispatch(requestEditor('unloadDocument', documentId)), {
      milliseconds: EDITOR_TIMEOUT_MS,
    }).catch((error: unknown) => logFailure('unloadDocument', error));
  };
}

/** Applies an edit that the editor reported. After a revision gap it requests the whole text. */
export function receiveEdit(edit: DocumentEdit): AppThunk {
  return (dispatch, getState) => {
    if (
      selectDocument(getState(), edit.documentId)?.revision === edit.revision
    ) {
      dispatch(
        documentActions.documentEdited({
          ...edit,
          revision: edit.revision + 1,
        }),
      );
    } else {
      void dispatch(flushEditor());
    }
  };
}

/** Replaces the buffer with `file`, unless it was edited after `document` was taken from the store. */
export function reloadDocument(
  document: OpenDocument,
  file: FormattedText | LoadError,
): AsyncAppThunk {
  return async (dispatch, getState, { pages }) => {
    const version = {
      documentId: document.documentId,
      revision: document.revision,
    };
    const text = isLoadError(file) ? null : file.text;
    // The editor is asked about a closed document too, because its last edit can still be in flight.
    const { editor } = pages;
    const isAccepted = await editor
      ?.request('reloadDocument', version, text)
      .catch(() => false);
    if (pages.editor !== editor) {
      // The page crashed, and its replacement starts from the old text.
      return dispatch(reloadDocument(document, file));
    }
    const isActive =
      getState().document.activeDocumentId === version.documentId;
    const isEdited =
      selectDocument(getState(), version.documentId)?.revision !==
      version.revision;
    if (isEdited || (isActive && isAccepted === false)) {
      return;
    }
    dispatch(documentActions.documentReloaded({ ...version, file }));
  };
}
