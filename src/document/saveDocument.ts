import { describeFileError } from '../library/errorMessages';
import { refreshDirectory } from '../library/listings';
import { getFileErrorCode } from '../services/FileError';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk, AsyncAppThunk } from '../store/types';
import { getEntryName, splitUri } from '../utils/uri';
import { keepBothVersions } from './conflicts';
import { getDiskState } from './diskState';
import { documentActions } from './documentSlice';
import { flushEditor, unloadDocument } from './editorSync';
import { isDirty, MAX_DOCUMENT_BYTE_COUNT, type OpenDocument } from './model';
import { readBytesOrNull } from './readDocumentFile';
import { updateRecovery } from './recovery';
import { selectActiveUri, selectDocument } from './selectors';
import { writeDocument } from './writeDocument';

/** Only a save that the user asked for recreates a deleted file, or writes while autosave is off. */
type SaveTrigger = 'automatic' | 'user';

function reportSaveError(document: OpenDocument, error: unknown): AppThunk {
  return (dispatch, getState) => {
    const { documentId, uri } = document;
    const lastError = getFileErrorCode(error);
    dispatch(documentActions.saveFailed({ documentId, lastError }));

    const hasUserBeenTold =
      selectActiveUri(getState()) === uri || document.lastError !== null;
    if (!hasUserBeenTold) {
      dispatch(
        snackbarShown({
          message: `Couldn't save ${getEntryName(uri)}: ${describeFileError(lastError)}`,
          fileAction: { label: 'Open', uri },
        }),
      );
    }
  };
}

function compareAndWrite(
  document: OpenDocument,
  trigger: SaveTrigger,
): AsyncAppThunk<'saved' | 'conflict'> {
  return async (dispatch, _getState, { files }) => {
    let diskBytes: Uint8Array;
    try {
      diskBytes = await files.readFile(document.uri, MAX_DOCUMENT_BYTE_COUNT);
    } catch (error) {
      if (trigger !== 'user' || getFileErrorCode(error) !== 'notFound') {
        throw error;
      }
      await dispatch(writeDocument(document, { isFileMissing: true }));
      void dispatch(refreshDirectory(splitUri(document.uri).folderId));
      return 'saved';
    }

    const diskState = getDiskState(diskBytes, document);
    if (diskState === 'external') {
      await dispatch(keepBothVersions(document, diskBytes));
      return 'conflict';
    }
    if (diskState === 'replaceable') {
      await dispatch(writeDocument(document, { isFileMissing: false }));
    }
    return 'saved';
  };
}

/** What remains of an automatic save while autosave is off. */
function applyConflictRule(document: OpenDocument): AsyncAppThunk {
  return async (dispatch, _getState, { files }) => {
    const diskBytes = await readBytesOrNull(files, document.uri);
    if (diskBytes && getDiskState(diskBytes, document) === 'external') {
      await dispatch(keepBothVersions(document, diskBytes));
    }
  };
}

function runSave(document: OpenDocument, trigger: SaveTrigger): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { documentId, uri, text, format } = document;
    const successAction = documentActions.saveSucceeded({
      documentId,
      uri,
      base: { text, format },
    });
    if (!isDirty(document)) {
      // Undoing every edit also resolves a save error.
      if (document.lastError) {
        dispatch(successAction);
      }
      return;
    }

    try {
      if (trigger === 'automatic' && !getState().settings.autosave) {
        await dispatch(applyConflictRule(document));
        return;
      }
      dispatch(documentActions.saveStarted({ documentId }));
      if ((await dispatch(compareAndWrite(document, trigger))) === 'saved') {
        dispatch(successAction);
      }
    } catch (error) {
      dispatch(reportSaveError(document, error));
    }
  };
}

/** Drops a closed document without unsaved edits, so that opening its file reads the disk. */
function releaseDocument(documentId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (getState().document.activeDocumentId !== documentId) {
      await dispatch(unloadDocument(documentId));
      dispatch(documentActions.documentReleased({ documentId }));
    }
  };
}

/** Saves the text that the document has when the save leaves the queue. It never rejects. */
export function saveDocument(
  documentId: string,
  trigger: SaveTrigger = 'automatic',
): AsyncAppThunk {
  return async (dispatch, getState, { fileQueue }) => {
    const { uri, conflictCopy } = selectDocument(getState(), documentId) ?? {};
    if (!uri) {
      return;
    }
    // Outside the queue, so that a stalled write cannot keep later edits from the recovery cache.
    void dispatch(updateRecovery(uri));

    const uris = conflictCopy ? [uri, conflictCopy.uri] : [uri];
    await fileQueue.enqueueTask(uris, async () => {
      const document = selectDocument(getState(), documentId);
      if (document) {
        await dispatch(updateRecovery(document.uri));
        await dispatch(runSave(document, trigger));
        await dispatch(updateRecovery(document.uri));
        await dispatch(releaseDocument(documentId));
      }
    });
  };
}

/** The Save command and the Retry button. */
export function saveActiveDocument(): AsyncAppThunk {
  return async (dispatch, getState) => {
    await dispatch(flushEditor());
    const { activeDocumentId } = getState().document;
    if (activeDocumentId) {
      await dispatch(saveDocument(activeDocumentId, 'user'));
    }
  };
}

export function saveAllDocuments(): AsyncAppThunk {
  return async (dispatch, getState) => {
    await Promise.all(
      getState().document.documents.map(({ documentId }) =>
        dispatch(saveDocument(documentId)),
      ),
    );
  };
}
