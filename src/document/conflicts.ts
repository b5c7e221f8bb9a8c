import type { FileAccess } from '../library/fileAccess';
import { createUniqueFile, writeVerifiedFile } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { serializeContent } from '../text/textCodec';
import { encodeUtf8 } from '../text/utf8';
import { getEntryName, getParentUri } from '../utils/uri';
import { getConflictCopyName } from './copyNames';
import { documentActions } from './documentSlice';
import { reloadDocument } from './editorSync';
import { type OpenDocument } from './model';
import { decodeDocumentFile, hasContent } from './readDocumentFile';
import { selectActiveUri, selectReservedNames } from './selectors';

/** Returns the copy from the previous save, if nothing else has changed it since. */
async function findReusableCopy(
  files: FileAccess,
  { conflictCopy }: OpenDocument,
): Promise<string | null> {
  return conflictCopy &&
    (await hasContent(files, conflictCopy.uri, conflictCopy.content))
    ? conflictCopy.uri
    : null;
}

/**
 * Writes the buffer to a conflict copy, then reloads the original. If the user
 * types meanwhile, the editor rejects the reload and the next save updates the
 * same copy.
 */
export function keepBothVersions(
  document: OpenDocument,
  externalBytes: Uint8Array,
): AsyncAppThunk {
  return async (dispatch, getState, { files }) => {
    const { documentId, uri } = document;
    const directoryUri = getParentUri(uri);
    const content = serializeContent(document);
    const bytes = encodeUtf8(content);

    let copyUri = await findReusableCopy(files, document);
    if (copyUri) {
      await writeVerifiedFile(files, copyUri, bytes);
    } else {
      copyUri = await createUniqueFile(files, {
        directoryUri,
        name: getConflictCopyName(getEntryName(uri), new Date()),
        bytes,
        reservedNames: selectReservedNames(getState(), directoryUri),
      });
    }
    dispatch(
      documentActions.conflictCopySaved({ documentId, uri, copyUri, content }),
    );
    void dispatch(refreshDirectory(directoryUri));

    if (selectActiveUri(getState()) !== uri) {
      dispatch(
        snackbarShown({
          message: `Another device changed ${getEntryName(uri)}. Your edits were saved as ${getEntryName(copyUri)}`,
          fileAction: { label: 'Open my copy', uri: copyUri },
        }),
      );
    }
    await dispatch(reloadDocument(document, decodeDocumentFile(externalBytes)));
  };
}
