import { createUniqueFile } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { getFileErrorCode } from '../services/FileError';
import { modalOpened } from '../store/modalSlice';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { serializeContent } from '../text/textCodec';
import { encodeUtf8 } from '../text/utf8';
import { getEntryName } from '../utils/uri';
import { getCopyName } from './copyNames';
import { documentActions } from './documentSlice';
import { flushEditor } from './editorSync';
import { isDirty, type OpenDocument } from './model';
import { updateRecovery } from './recovery';
import { saveDocument } from './saveDocument';
import {
  selectActiveDocument,
  selectDocument,
  selectReservedNames,
} from './selectors';

/** Points the document at the file that holds `copied`, unless its own file has been saved meanwhile. */
function continueInCopy(copied: OpenDocument, copyUri: string): AsyncAppThunk {
  return (dispatch, getState, { fileQueue }) =>
    fileQueue.enqueueTask([copied.uri, copyUri], async () => {
      const { documentId, text, format } = copied;
      const current = selectDocument(getState(), documentId);
      if (current && isDirty(current)) {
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
