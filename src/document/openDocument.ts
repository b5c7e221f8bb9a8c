import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, AsyncAppThunk } from '../store/types';
import { documentActions } from './documentSlice';
import { flushEditor, unloadDocument } from './editorSync';
import { loadActiveDocument } from './loadDocument';
import { isDirty, type OpenDocument, type OpenTarget } from './model';
import { saveDocument } from './saveDocument';
import { selectActiveDocument } from './selectors';
import { resolveUnsavedChanges } from './unsavedChanges';

/** Queues the last save of a document that is no longer active, ahead of any later read of its file. */
function saveClosedDocument({ documentId, uri }: OpenDocument): AppThunk {
  return (dispatch, _getState, { fileQueue }) => {
    const unloading = dispatch(unloadDocument(documentId));
    void fileQueue.enqueueTask([uri], () => unloading);
    void dispatch(saveDocument(documentId));
  };
}

/**
 * Dispatches `action`, which replaces the active file by `nextUri`, once the editor's last edits
 * have arrived. Resolves to false if the user keeps an unsaved document open instead.
 */
function leaveActiveDocument(
  nextUri: string | null,
  action: UnknownAction,
): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    await dispatch(flushEditor());
    const document = selectActiveDocument(getState());
    const isLeaving = document !== undefined && document.uri !== nextUri;
    if (isLeaving && isDirty(document) && !getState().settings.autosave) {
      // Starts over, because another document can be active by the time of the answer.
      return (
        (await dispatch(resolveUnsavedChanges(document))) &&
        dispatch(leaveActiveDocument(nextUri, action))
      );
    }
    dispatch(action);
    if (isLeaving) {
      dispatch(saveClosedDocument(document));
    }
    return true;
  };
}

/** Shows a file on the Document screen. Back then returns through `backUris`. */
export function openDocument(
  uri: string,
  target: OpenTarget | null = null,
  backUris: string[] = [],
): AsyncAppThunk {
  return async dispatch => {
    await dispatch(
      leaveActiveDocument(
        uri,
        documentActions.documentRequested({ uri, target, backUris }),
      ),
    );
    await dispatch(loadActiveDocument());
  };
}

/** Opens a file so that Back returns to the active one. */
export function openLinkedDocument(
  uri: string,
  target: OpenTarget | null = null,
): AsyncAppThunk {
  return (dispatch, getState) => {
    const { activeUri, backUris } = getState().document;
    return dispatch(
      openDocument(uri, target, activeUri ? [...backUris, activeUri] : []),
    );
  };
}

/** Resolves to false if the user cancels. */
export function closeDocument(): AsyncAppThunk<boolean> {
  return leaveActiveDocument(null, documentActions.documentClosed());
}

/** Returns to the file that linked to the active one, or closes the Document screen. */
export function navigateBack(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { backUris } = getState().document;
    const previousUri = backUris.at(-1);
    if (previousUri) {
      await dispatch(openDocument(previousUri, null, backUris.slice(0, -1)));
    } else {
      await dispatch(closeDocument());
    }
  };
}
