import { documentActions } from '../document/documentSlice';
import { isLoadError } from '../document/model';
import { selectDocument } from '../document/selectors';
import { entryRenamed } from '../library/librarySlice';
import type { AsyncAppThunk, StartListening } from '../store/types';
import { serializeContent, type FormattedText } from '../text/textCodec';
import { logFailure } from '../utils/logFailure';
import type { SnapshotCause } from './model';

/** Never rejects, so that a history failure blocks nothing. */
export function recordSnapshot(
  uri: string,
  cause: SnapshotCause,
  file: FormattedText,
): AsyncAppThunk {
  return (_dispatch, _getState, { historyStore }) =>
    historyStore
      .addSnapshot(uri, cause, serializeContent(file))
      .catch((error: unknown) => logFailure('addSnapshot', error));
}

export function startSnapshotRecording(startListening: StartListening): void {
  // The documents that have been edited since they were opened or last reloaded.
  const editedDocumentIds = new Set<string>();

  startListening({
    actionCreator: documentActions.documentEdited,
    effect: async (
      { payload: { documentId } },
      { dispatch, getOriginalState },
    ) => {
      const document = selectDocument(getOriginalState(), documentId);
      if (document && !editedDocumentIds.has(documentId)) {
        editedDocumentIds.add(documentId);
        await dispatch(recordSnapshot(document.uri, 'firstEdit', document));
      }
    },
  });

  startListening({
    actionCreator: documentActions.saveSucceeded,
    effect: ({ payload: { uri, base } }, { dispatch }) =>
      dispatch(recordSnapshot(uri, 'lastSave', base)),
  });

  startListening({
    actionCreator: documentActions.documentReloaded,
    effect: async (
      { payload: { documentId, file } },
      { dispatch, getOriginalState },
    ) => {
      const document = selectDocument(getOriginalState(), documentId);
      const isDeleted = isLoadError(file) && file.code === 'notFound';
      editedDocumentIds.delete(documentId);
      if (document) {
        await dispatch(
          recordSnapshot(
            document.uri,
            isDeleted ? 'delete' : 'reload',
            document,
          ),
        );
      }
    },
  });

  startListening({
    actionCreator: entryRenamed,
    effect: ({ payload }, { extra: { historyStore } }) =>
      historyStore.moveSnapshots(payload),
  });
}
