import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { isDirty } from './model';
import { selectDocumentByUri } from './selectors';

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
