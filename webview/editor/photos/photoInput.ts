import type { Extension } from '@codemirror/state';
import { dropCursor, EditorView } from '@codemirror/view';
import type { EditorHostApi } from '../../../src/bridge/editorApi';
import { MAX_IMAGE_BYTE_COUNT } from '../../../src/bridge/pageApi';
import type { EncodedImage } from '../../../src/services/PhotoPicker';
import { decodeBase64 } from '../../../src/text/base64';
import { getDocumentId } from '../documentSync';
import { encodePhoto } from './encodePhoto';
import { insertImageLink } from './insertImageLink';

interface PhotoInput {
  /** Handles pasted and dropped images. */
  extension: Extension;
  insertPhoto: (image: EncodedImage) => void;
}

function listImageFiles(data: DataTransfer | null): File[] {
  // Office apps add a picture of the copied text.
  const isRichText = data?.getData('text/html') && data.getData('text/plain');
  return data && !isRichText
    ? [...data.files].filter(file => file.type.startsWith('image/'))
    : [];
}

export function createPhotoInput(
  view: EditorView,
  {
    saveImage,
    reportUnusableImage,
  }: Pick<EditorHostApi, 'saveImage' | 'reportUnusableImage'>,
): PhotoInput {
  async function insertImages(files: Blob[]): Promise<void> {
    const documentId = getDocumentId(view.state);
    for (const file of files) {
      const image =
        file.size > MAX_IMAGE_BYTE_COUNT
          ? null
          : await encodePhoto(file).catch(() => null);
      if (!image) {
        reportUnusableImage(file.size);
        continue;
      }
      const target = await saveImage(documentId, image);
      if (target !== null && getDocumentId(view.state) === documentId) {
        view.dispatch(insertImageLink(view.state, target));
      }
    }
  }

  const eventHandlers = EditorView.domEventHandlers({
    paste({ clipboardData }) {
      const files = listImageFiles(clipboardData);
      void insertImages(files);
      return files.length > 0;
    },
    drop({ dataTransfer, clientX: x, clientY: y }) {
      const files = listImageFiles(dataTransfer);
      if (files.length === 0) {
        return false;
      }
      view.dispatch({
        selection: { anchor: view.posAtCoords({ x, y }, false) },
      });
      void insertImages(files);
      return true;
    },
  });

  return {
    extension: [eventHandlers, dropCursor()],
    insertPhoto: ({ mimeType, base64 }) =>
      void insertImages([
        new Blob([new Uint8Array(decodeBase64(base64))], { type: mimeType }),
      ]),
  };
}
