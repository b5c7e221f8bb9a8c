import { createUniqueFile } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { getFileErrorCode } from '../services/FileError';
import { modalOpened } from '../store/modalSlice';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { serializeContent } from '../text/textCodec';
import { encodeUtf8 } from '../text/utf8';
import { logFailure } from '../utils/logFailure';
import { getEntryName } from '../utils/uri';
import { getCopyName } from './copyNames';
import { documentActions } from './documentSlice';
import { flushEditor } from './editorSync';
import { isDirty, type OpenDocument } from './model';
import { hasContent } from './readDocumentFile';
import { updateRecovery } from './recovery';
import { saveDocument } from './saveDocument';
import {
  selectActiveDocument,
  selectActiveUri,
  selectDocument,
  selectDocumentByUri,
  selectReservedNames,
} from './selectors';
import { repairFile } from './writeDocument';

/**
 * Points the document at the file that holds `copied`. This can wait long for a stalled write, so it does
 * nothing if the original has been saved by then, or the copy has been opened, changed or moved.
 */
function continueInCopy(copied: OpenDocument, copyUri: string): AsyncAppThunk {
  return (dispatch, getState, { files, fileQueue }) => {
    const { documentId, text, format } = copied;
    const { uri } = selectDocument(getState(), documentId) ?? copied;

    return fileQueue.enqueueTask([uri], async () => {
      const current = selectDocument(getState(), documentId);
      if (!current || !isDirty(current)) {
        return;
      }
      await dispatch(repairFile(current)).catch((error: unknown) =>
        logFailure('repairFile', error),
      );
      const isCopyUnused =
        (await hasContent(files, copyUri, serializeContent(copied))) &&
        selectActiveUri(getState()) !== copyUri &&
        !selectDocumentByUri(getState(), copyUri);
      if (isCopyUnused) {
        fileQueue.followRename({ oldUri: current.uri, newUri: copyUri });
        dispatch(
          documentActions.saveSucceeded({
            documentId,
            uri: copyUri,
            base: { text, format },
          }),
        );
        void dispatch(saveDocument(documentId));
        await dispatch(updateRecovery(current.uri));
      }
    });
  };
}

/**
 * Writes the active buffer to a new file in `directoryUri` and continues editing
 * there. If that fails, it asks the user for another directory.
 */
export function saveAsCopy(directoryUri: string): AsyncAppThunk {
  return async (dispatch, getState, { files }) => {
    await dispatch(flushEditor());
    const document = selectActiveDocument(getState());
    if (!document) {
      return;
    }
    try {
      // Outside the queue, which a stalled write to the original can be holding.
      const copyUri = await createUniqueFile(files, {
        directoryUri,
        name: getCopyName(getEntryName(document.uri), 'copy'),
        bytes: encodeUtf8(serializeContent(document)),
        reservedNames: selectReservedNames(getState(), directoryUri),
      });
      dispatch(snackbarShown({ message: `Saved as ${getEntryName(copyUri)}` }));
      void dispatch(refreshDirectory(directoryUri));
      await dispatch(continueInCopy(document, copyUri));
    } catch (error) {
      dispatch(
        modalOpened({
          type: 'copyDestination',
          failedDirectoryUri: directoryUri,
          errorCode: getFileErrorCode(error),
        }),
      );
    }
  };
}
