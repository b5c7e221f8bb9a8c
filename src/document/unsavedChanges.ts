import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit';
import { modalClosed, modalOpened } from '../store/modalSlice';
import type { AsyncAppThunk } from '../store/types';
import { discardEdits } from './discardEdits';
import { isDirty, type OpenDocument } from './model';
import { saveDocument } from './saveDocument';
import { selectDocument } from './selectors';

type UnsavedChangesChoice = 'save' | 'discard' | 'cancel';

export const unsavedChangesAnswered = createAction<UnsavedChangesChoice>(
  'unsavedChangesAnswered',
);

function promptForChoice(uri: string): AsyncAppThunk<UnsavedChangesChoice> {
  return dispatch => {
    // A request to quit can arrive while another modal is open.
    dispatch(modalClosed());
    dispatch(modalOpened({ type: 'unsavedChanges', uri }));
    return new Promise(resolve => {
      dispatch(
        addListener({
          matcher: isAnyOf(unsavedChangesAnswered, modalClosed),
          effect: (action, { unsubscribe }) => {
            unsubscribe();
            resolve(
              unsavedChangesAnswered.match(action) ? action.payload : 'cancel',
            );
          },
        }),
      );
    });
  };
}

/** Asks whether to save a dirty document. Resolves to false if it has to stay open. */
export function resolveUnsavedChanges({
  documentId,
  uri,
}: OpenDocument): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    const choice = await dispatch(promptForChoice(uri));
    if (choice === 'cancel') {
      return false;
    }
    await dispatch(
      choice === 'save' ? saveDocument(documentId, 'user') : discardEdits(uri),
    );
    const document = selectDocument(getState(), documentId);
    return !document || !isDirty(document);
  };
}
