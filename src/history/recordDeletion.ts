import { MAX_DOCUMENT_BYTE_COUNT } from '../document/model';
import { isMarkdownName } from '../library/entryNames';
import type { FileAccess } from '../library/fileAccess';
import type { EntryReference } from '../library/model';
import { FileIndex } from '../links/fileIndex';
import { getFileErrorCode, type FileErrorCode } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { decodeUtf8 } from '../text/utf8';
import { logFailure } from '../utils/logFailure';

/** What a cloud provider reports for a file that it cannot download right now. */
const TEMPORARY_ERROR_CODES: FileErrorCode[] = ['timeout', 'unknown'];

/** Resolves to null if trying again later would not help. */
async function readNoteBytes(
  files: FileAccess,
  uri: string,
): Promise<Uint8Array | null> {
  try {
    return await files.readFile(uri, MAX_DOCUMENT_BYTE_COUNT);
  } catch (error) {
    if (TEMPORARY_ERROR_CODES.includes(getFileErrorCode(error))) {
      throw error;
    }
    return null;
  }
}

/**
 * Records each Markdown file in an entry that is about to be deleted. Rejects if one is temporarily
 * unreadable, but not on a history failure, because deleting is how the user frees a full disk.
 */
export function recordDeletion({
  uri: entryUri,
  kind,
}: EntryReference): AsyncAppThunk {
  return async (_dispatch, _getState, { files, historyStore }) => {
    // A new index, because a cached listing can lack a file that was just created.
    const uris =
      kind === 'file'
        ? [entryUri]
        : (await new FileIndex(files).listFiles(entryUri)).map(
            ({ uri }) => uri,
          );
    for (const uri of uris.filter(isMarkdownName)) {
      const bytes = await readNoteBytes(files, uri);
      if (bytes) {
        await historyStore
          .addSnapshot(uri, 'delete', decodeUtf8(bytes) ?? bytes)
          .catch((error: unknown) => logFailure('addSnapshot', error));
      }
    }
  };
}
