import type { FileAccess } from '../library/fileAccess';
import { getFileErrorCode } from '../services/FileError';
import { parseContent, type FormattedText } from '../text/textCodec';
import { decodeUtf8, isEncodingOf } from '../text/utf8';
import { MAX_DOCUMENT_BYTE_COUNT, type LoadError } from './model';

export function decodeDocumentFile(
  bytes: Uint8Array,
): FormattedText | LoadError {
  const content = decodeUtf8(bytes);
  return content === null ? { code: 'notUtf8' } : parseContent(content);
}

/** Resolves to the text of a file, or to the reason why it cannot be opened. */
export async function readDocumentFile(
  files: FileAccess,
  uri: string,
): Promise<FormattedText | LoadError> {
  try {
    return decodeDocumentFile(
      await files.readFile(uri, MAX_DOCUMENT_BYTE_COUNT),
    );
  } catch (error) {
    const code = getFileErrorCode(error);
    if (code !== 'sizeLimitExceeded') {
      return { code };
    }
    const entry = await files.statEntry(uri).catch(() => null);
    return { code, byteCount: entry?.size ?? undefined };
  }
}

export function readBytesOrNull(
  files: FileAccess,
  uri: string,
): Promise<Uint8Array | null> {
  return files.readFile(uri, MAX_DOCUMENT_BYTE_COUNT).catch(() => null);
}

/** Resolves to false also if the file cannot be read. */
export async function hasContent(
  files: FileAccess,
  uri: string,
  content: string,
): Promise<boolean> {
  const bytes = await readBytesOrNull(files, uri);
  return bytes !== null && isEncodingOf(bytes, content);
}
