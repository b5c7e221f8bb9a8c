import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { documentActions } from './documentSlice';
import { isDirty } from './model';

/**
 * Makes the recovery record of `uri` match the buffer in memory: written while
 * that is dirty, deleted otherwise. A failure is logged, not thrown.
 */
export function updateRecovery(uri: string): AsyncAppThunk {
  return async (_dispatch, getState, { recoveryStore }) => {
    const buffer = getState().document.documents.find(
      document => document.uri === uri,
    );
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

/** Drops the unsaved edits of `uri` from memory and from the recovery cache. */
export function discardEdits(uri: string): AsyncAppThunk {
  return dispatch => {
    dispatch(documentActions.editsDiscarded(uri));
    return dispatch(updateRecovery(uri));
  };
}
