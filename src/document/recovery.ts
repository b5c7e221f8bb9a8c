import { reportFailure } from '../library/reportFailure';
import { getFileErrorCode } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { getEntryName } from '../utils/uri';
import { documentActions } from './documentSlice';
import { createDocument, isDirty } from './model';
import { selectDocumentByUri } from './selectors';
import { repairFile } from './writeDocument';

/**
 * Makes the recovery record of `uri` match the buffer in memory: written while
 * that is dirty, deleted otherwise. A failure is logged, not thrown.
 */
export function updateRecovery(uri: string): AsyncAppThunk {
  return async (_dispatch, getState, { recoveryStore }) => {
    const buffer = selectDocumentByUri(getState(), uri);
    try {
      if (buffer && isDirty(buffer)) {
        await recoveryStore.writeBuffer(uri, buffer);
      } else {
        await recoveryStore.deleteRecords(uri);
      }
    } catch (error) {
      logFailure('updateRecovery', error);
    }
  };
}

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

/**
 * Drops the unsaved edits of `uri` from memory and from the recovery cache,
 * unless the user types there again while this waits for a slow write.
 */
export function discardEdits(uri: string): AsyncAppThunk {
  return (dispatch, getState, { fileQueue }) => {
    const getRevision = (): number =>
      selectDocumentByUri(getState(), uri)?.revision ?? 0;
    const discardedRevision = getRevision();

    return fileQueue.enqueueTask([uri], async () => {
      const isFileIntact = await dispatch(restoreSavedText(uri));
      if (isFileIntact && getRevision() === discardedRevision) {
        dispatch(documentActions.editsDiscarded(uri));
        await dispatch(updateRecovery(uri));
      }
    });
  };
}
