import type { UnknownAction } from '@reduxjs/toolkit';
import type { AsyncAppThunk } from '../store/types';
import { isWithinUri } from '../utils/uri';
import { documentActions } from './documentSlice';
import { flushEditor } from './editorSync';
import { loadActiveDocument } from './loadDocument';
import type { OpenDocument, OpenTarget } from './model';
import { saveDocument } from './saveDocument';
import { selectActiveDocument, selectActiveUri } from './selectors';

/** Queues the last steps of a document that is no longer active, ahead of any later open of its file. */
function releaseDocument({
  documentId,
  uri,
  conflictCopy,
}: OpenDocument): AsyncAppThunk {
  return async (dispatch, _getState, { fileQueue, pages }) => {
    // The last save can still update the conflict copy, which the user may open next.
    const uris = conflictCopy ? [uri, conflictCopy.uri] : [uri];
    // The request rejects if the page unmounts first, which also ends its input.
    const unloading = Promise.allSettled([
      pages.editor?.request('unloadDocument', documentId),
    ]);

    await Promise.all([
      fileQueue.enqueueTask(uris, () => unloading),
      dispatch(saveDocument(documentId)),
      fileQueue.enqueueTask(uris, () =>
        dispatch(documentActions.documentReleased({ documentId })),
      ),
    ]);
  };
}

/** Dispatches `action`, which ends the active document, once the editor's last edits have arrived. */
function leaveActiveDocument(action: UnknownAction): AsyncAppThunk {
  return async (dispatch, getState) => {
    await dispatch(flushEditor());
    const previousDocument = selectActiveDocument(getState());
    dispatch(action);
    if (previousDocument && !selectActiveDocument(getState())) {
      void dispatch(releaseDocument(previousDocument));
    }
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

export function closeDocument(): AsyncAppThunk {
  return leaveActiveDocument(documentActions.documentClosed());
}

export function closeDocumentWithin(directoryUri: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const activeUri = selectActiveUri(getState());
    if (activeUri !== null && isWithinUri(activeUri, directoryUri)) {
      await dispatch(closeDocument());
    }
  };
}

/** Returns to the file that linked to the active one, or closes the Document screen. */
export function navigateBack(): AsyncAppThunk {
  return (dispatch, getState) => {
    const { backUris } = getState().document;
    const previousUri = backUris.at(-1);
    return dispatch(
      previousUri
        ? openDocument(previousUri, null, backUris.slice(0, -1))
        : closeDocument(),
    );
  };
}
