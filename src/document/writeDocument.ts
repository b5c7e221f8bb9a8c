import { FILE_TIMEOUT_MS } from '../library/fileAccess';
import { ensureDirectory } from '../library/fileCreation';
import { fileWritten } from '../library/librarySlice';
import { FileError } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { serializeContent } from '../text/textCodec';
import { encodeUtf8 } from '../text/utf8';
import { logFailure } from '../utils/logFailure';
import { getParentUri } from '../utils/uri';
import { getDiskState, isDamagedByWrite } from './diskState';
import { documentActions } from './documentSlice';
import { MAX_DOCUMENT_BYTE_COUNT, type OpenDocument } from './model';
import { readBytesOrNull } from './readDocumentFile';
import { selectDocument } from './selectors';

function recordWriteAttempt(
  documentId: string,
  attemptedContent: string,
): AsyncAppThunk {
  return async (dispatch, getState, { folderStore, recoveryStore }) => {
    dispatch(
      documentActions.writeAttemptChanged({ documentId, attemptedContent }),
    );
    const document = selectDocument(getState(), documentId);
    if (!document) {
      return;
    }
    try {
      await recoveryStore.writeBuffer(document.uri, document);
    } catch (error) {
      // Without a recovery record, an interrupted non-atomic write would destroy the only copy.
      if (!folderStore.isWriteAtomic) {
        throw error;
      }
      logFailure('writeBuffer', error);
    }
  };
}

/** Withdraws a failed attempt that left the file as it was, so that it cannot mask an external change. */
function withdrawHarmlessAttempt(document: OpenDocument): AsyncAppThunk {
  return async (dispatch, _getState, { files }) => {
    const { documentId, uri, attemptedContent } = document;
    const diskBytes = await readBytesOrNull(files, uri);
    if (diskBytes && getDiskState(diskBytes, document) === 'replaceable') {
      dispatch(
        documentActions.writeAttemptChanged({ documentId, attemptedContent }),
      );
    }
  };
}

/**
 * Writes `document` to its own file. A write that exceeds the timeout is
 * reported at once, but the result settles only when the native call does.
 */
export function writeDocument(
  document: OpenDocument,
  { isFileMissing }: { isFileMissing: boolean },
): AsyncAppThunk {
  return async (dispatch, _getState, { files }) => {
    const { documentId, uri } = document;
    const content = serializeContent(document);
    const bytes = encodeUtf8(content);
    if (bytes.length > MAX_DOCUMENT_BYTE_COUNT) {
      throw new FileError('sizeLimitExceeded', 'writeDocument', uri);
    }

    const timer = setTimeout(
      () =>
        dispatch(
          documentActions.saveFailed({ documentId, lastError: 'timeout' }),
        ),
      FILE_TIMEOUT_MS,
    );
    try {
      await dispatch(recordWriteAttempt(documentId, content));
      if (isFileMissing) {
        await ensureDirectory(files, getParentUri(uri));
        await files.createFile(uri);
      }
      await files.writeFile(uri, bytes);
      dispatch(fileWritten({ uri, modifiedAt: Date.now() }));
    } catch (error) {
      await dispatch(withdrawHarmlessAttempt(document));
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}

/**
 * Writes the base back over an interrupted write that no save is going to complete.
 * Until then, the buffer and its recovery record are the only copy of the saved text.
 */
export function repairFile(document: OpenDocument): AsyncAppThunk {
  return async (dispatch, _getState, { files }) => {
    if (document.attemptedContent === null) {
      return;
    }
    const diskBytes = await readBytesOrNull(files, document.uri);
    if (diskBytes && isDamagedByWrite(diskBytes, document)) {
      await dispatch(
        writeDocument(
          { ...document, ...document.base },
          { isFileMissing: false },
        ),
      );
    }
  };
}
