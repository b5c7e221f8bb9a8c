import { extname } from 'pathe';
import {
  MAX_IMAGE_BYTE_COUNT,
  type ImageResult,
  type LinkReference,
} from '../bridge/pageApi';
import { selectActiveUri } from '../document/selectors';
import { describeFileError } from '../library/errorMessages';
import type { FileAccess } from '../library/fileAccess';
import { getFileErrorCode } from '../services/FileError';
import type { AsyncAppThunk } from '../store/types';
import { encodeBase64 } from '../text/base64';
import { formatMegabytes } from '../utils/format';
import { getParentUri } from '../utils/uri';
import { findLinkedFile } from './findLinkedFile';
import { parseLocalTarget, resolvePath } from './linkTarget';

const mimeTypesByExtension: Record<string, string> = {
  '.apng': 'image/apng',
  '.avif': 'image/avif',
  '.bmp': 'image/bmp',
  '.gif': 'image/gif',
  '.heic': 'image/heic',
  '.ico': 'image/x-icon',
  '.jfif': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webp': 'image/webp',
};

export function describeOversizedImage(byteCount: number): string {
  return `This image is ${formatMegabytes(byteCount)}. The limit is ${formatMegabytes(MAX_IMAGE_BYTE_COUNT)}`;
}

async function readImageFile(
  files: FileAccess,
  uri: string,
): Promise<ImageResult> {
  const mimeType = mimeTypesByExtension[extname(uri).toLowerCase()];
  if (!mimeType) {
    return { failure: 'Not an image file' };
  }
  const { size } = await files.statEntry(uri);
  if (size !== null && size > MAX_IMAGE_BYTE_COUNT) {
    return { failure: describeOversizedImage(size) };
  }
  return {
    mimeType,
    base64: encodeBase64(await files.readFile(uri, MAX_IMAGE_BYTE_COUNT)),
  };
}

/** Reads an image that the active document names, from inside its granted root only. */
export function readImage(
  reference: LinkReference,
): AsyncAppThunk<ImageResult> {
  return async (_dispatch, getState, { files, fileIndex }) => {
    const documentUri = selectActiveUri(getState());
    const target = parseLocalTarget(reference);
    if (!target) {
      return { failure: "Remote images aren't loaded" };
    }
    if (
      documentUri &&
      target.paths.some(path => !resolvePath(getParentUri(documentUri), path))
    ) {
      return { failure: 'Outside this folder' };
    }
    try {
      const uri =
        documentUri &&
        (await findLinkedFile(
          fileIndex,
          documentUri,
          reference.syntax,
          target.paths,
        ));
      return uri
        ? await readImageFile(files, uri)
        : { failure: 'Image not found' };
    } catch (error) {
      return {
        failure: `Couldn't load: ${describeFileError(getFileErrorCode(error))}`,
      };
    }
  };
}
