import type { AsyncAppThunk } from '../store/types';
import { isDirty } from './model';
import { closeDocument, openDocument } from './openDocument';
import { saveAllDocuments } from './saveDocument';
import { resolveUnsavedChanges } from './unsavedChanges';

/** Resolves to true once every edit is in its file, in the recovery cache, or discarded by the user. */
export function prepareToQuit(): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { historyStore, recoveryStore }) => {
    if (!(await dispatch(closeDocument()))) {
      return false;
    }
    await dispatch(saveAllDocuments());

    for (const document of getState().document.documents.filter(isDirty)) {
      try {
        await recoveryStore.writeBuffer(document.uri, document);
      } catch {
        // A full disk fails both writes, which leaves the text in memory only.
        await dispatch(openDocument(document.uri));
        if (!(await dispatch(resolveUnsavedChanges(document)))) {
          return false;
        }
      }
    }
    await historyStore.waitUntilIdle();
    return true;
  };
}
