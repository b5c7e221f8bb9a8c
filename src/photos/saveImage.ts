import { format } from 'date-fns/format';
import { MAX_IMAGE_BYTE_COUNT } from '../bridge/pageApi';
import { selectDocument } from '../document/selectors';
import { createUniqueFile, ensureDirectory } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { reportFailure } from '../library/reportFailure';
import { describeOversizedImage } from '../links/readImage';
import type { EncodedImage } from '../services/PhotoPicker';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk, AsyncAppThunk } from '../store/types';
import { decodeBase64 } from '../text/base64';
import { getEntryName, getParentUri, joinUri } from '../utils/uri';

const IMAGE_DIRECTORY_NAME = 'img';

/** Saves a JPEG or PNG under "img/" beside a document, and resolves to its link target, or to null. */
export function saveImage(
  documentId: string,
  { mimeType, base64 }: EncodedImage,
): AsyncAppThunk<string | null> {
  return async (dispatch, getState, { files, fileIndex, fileQueue }) => {
    const document = selectDocument(getState(), documentId);
    if (!document) {
      return null;
    }
    const noteDirectoryUri = getParentUri(document.uri);
    const defaultDirectoryUri = joinUri(noteDirectoryUri, IMAGE_DIRECTORY_NAME);
    const name = {
      stem: `image-${format(new Date(), 'yyyyMMdd-HHmmss')}`,
      label: '',
      extension: mimeType === 'image/png' ? '.png' : '.jpg',
    };

    try {
      return await fileQueue.enqueueTask([defaultDirectoryUri], async () => {
        const directoryUri =
          (await fileIndex.findEntry(defaultDirectoryUri)) ??
          defaultDirectoryUri;
        await ensureDirectory(files, directoryUri);
        const uri = await createUniqueFile(files, {
          directoryUri,
          name,
          bytes: decodeBase64(base64),
        });
        void dispatch(refreshDirectory(noteDirectoryUri));
        return encodeURI(`${getEntryName(directoryUri)}/${getEntryName(uri)}`);
      });
    } catch (error) {
      dispatch(reportFailure('save the image', error, 'folder'));
      return null;
    }
  };
}

export function reportUnusableImage(byteCount: number): AppThunk {
  return dispatch => {
    const isOversized = byteCount > MAX_IMAGE_BYTE_COUNT;
    dispatch(
      snackbarShown({
        message: isOversized
          ? describeOversizedImage(byteCount)
          : "Couldn't read this image. Try a JPEG or PNG",
      }),
    );
  };
}
