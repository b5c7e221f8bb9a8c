import { reportFailure } from '../library/reportFailure';
import { getFileErrorCode } from '../services/FileError';
import type { AsyncAppThunk, RootState } from '../store/types';
import { getEntryName } from '../utils/uri';
import { documentActions } from './documentSlice';
import { createDocument } from './model';
import { updateRecovery } from './recovery';
import { selectActiveDocument, selectDocumentByUri } from './selectors';
import { repairFile } from './writeDocument';

/** Puts the recovered edits of `uri` in memory, if its record is readable. */
function loadRecoveredDocument(uri: string): AsyncAppThunk {
  return async (dispatch, _getState, { recoveryStore }) => {
    const buffer = await recoveryStore.readBuffer(uri).catch(() => null);
    if (buffer) {
      dispatch(
        documentActions.documentRecovered(createDocument(uri, buffer, true)),
      );
    }
  };
}

/** Resolves to false, and tells the user why, if the file at `uri` stays damaged. */
function restoreSavedText(uri: string): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    if (!selectDocumentByUri(getState(), uri)) {
      await dispatch(loadRecoveredDocument(uri));
    }
    const document = selectDocumentByUri(getState(), uri);
    if (!document) {
      return true;
    }
    try {
      await dispatch(repairFile(document));
      return true;
    } catch (error) {
      const { documentId } = document;
      const lastError = getFileErrorCode(error);
      dispatch(documentActions.saveFailed({ documentId, lastError }));
      dispatch(
        reportFailure(
          `restore the saved text of ${getEntryName(uri)}`,
          error,
          'file',
        ),
      );
      return false;
    }
  };
}

function isEditingResumed(
  uri: string,
  before: RootState,
  after: RootState,
): boolean {
  const isOpen = (state: RootState): boolean =>
    selectActiveDocument(state)?.uri === uri;
  const getRevision = (state: RootState): number =>
    selectDocumentByUri(state, uri)?.revision ?? 0;
  return (
    (isOpen(after) && !isOpen(before)) ||
    getRevision(after) !== getRevision(before)
  );
}

/**
 * Drops the unsaved edits of `uri` from memory and from the recovery cache,
 * unless the user reopens or edits the file while this waits for a slow write.
 */
export function discardEdits(uri: string): AsyncAppThunk {
  return (dispatch, getState, { fileQueue }) => {
    const requestState = getState();
    return fileQueue.enqueueTask([uri], async () => {
      const isFileIntact = await dispatch(restoreSavedText(uri));
      if (isFileIntact && !isEditingResumed(uri, requestState, getState())) {
        dispatch(documentActions.editsDiscarded(uri));
        await dispatch(updateRecovery(uri));
      }
    });
  };
}
