import { MAX_DOCUMENT_BYTE_COUNT } from '../document/model';
import { isVisibleEntry } from '../library/entryNames';
import type { EntryReference } from '../library/model';
import { getFileErrorCode, type FileErrorCode } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { decodeUtf8 } from '../text/utf8';
import { logFailure } from '../utils/logFailure';

/** What a cloud provider reports for an entry that it cannot download right now. */
const TEMPORARY_ERROR_CODES: FileErrorCode[] = ['timeout', 'unknown'];

/** Throws `error` again if a later attempt could succeed. */
function ignorePermanentError(error: unknown): null {
  if (TEMPORARY_ERROR_CODES.includes(getFileErrorCode(error))) {
    throw error;
  }
  return null;
}

/**
 * Records each Markdown file in an entry that is about to be deleted. Rejects if part of it is temporarily
 * unreadable, but not on a history failure, because deleting is how the user frees a full disk.
 */
export function recordDeletion({ uri, kind }: EntryReference): AsyncAppThunk {
  return async (dispatch, _getState, { files, historyStore }) => {
    if (kind === 'folder') {
      const nodes = await files.listDirectory(uri).catch(ignorePermanentError);
      for (const node of nodes?.filter(isVisibleEntry) ?? []) {
        await dispatch(recordDeletion(node));
      }
      return;
    }
    const bytes = await files
      .readFile(uri, MAX_DOCUMENT_BYTE_COUNT)
      .catch(ignorePermanentError);
    if (bytes) {
      await historyStore
        .addSnapshot(uri, 'delete', decodeUtf8(bytes) ?? bytes)
        .catch((error: unknown) => logFailure('addSnapshot', error));
    }
  };
}
