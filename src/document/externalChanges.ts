import type { AsyncAppThunk } from '../store/types';
import { serializeContent, type FormattedText } from '../text/textCodec';
import { reloadDocument } from './editorSync';
import { loadActiveDocument } from './loadDocument';
import { isDirty, isLoadError, type LoadError } from './model';
import { readDocumentFile } from './readDocumentFile';
import { saveDocument } from './saveDocument';
import { selectActiveDocument, selectActiveUri } from './selectors';

/** The failures that describe the file itself. After any other, the text stays on screen. */
const FILE_STATE_CODES: LoadError['code'][] = [
  'notFound',
  'notUtf8',
  'sizeLimitExceeded',
];

/** Returns false to ignore a file that another program may still be writing. */
type IsFileSettled = (
  file: FormattedText | LoadError,
  base: FormattedText,
) => boolean;

/**
 * If the active document's file has changed, reloads a clean buffer and saves a
 * dirty one, which applies the conflict rule. Retries a document that failed to load.
 */
export function checkExternalChanges(
  isFileSettled: IsFileSettled = () => true,
): AsyncAppThunk {
  return async (dispatch, getState, { files, fileQueue }) => {
    const uri = selectActiveUri(getState());
    if (uri === null) {
      return;
    }

    // Behind any load or save of the file, so that the app's own write equals the base.
    await fileQueue.enqueueTask([uri], async () => {
      const document = selectActiveDocument(getState());
      if (document?.uri !== uri) {
        return;
      }
      const file = await readDocumentFile(files, uri);
      const hasChanged = isLoadError(file)
        ? FILE_STATE_CODES.includes(file.code)
        : serializeContent(file) !== serializeContent(document.base);
      if (!hasChanged || !isFileSettled(file, document.base)) {
        return;
      }
      if (isDirty(document)) {
        // Not awaited, because the save queues behind this task.
        void dispatch(saveDocument(document.documentId));
      } else {
        await dispatch(reloadDocument(document, file));
      }
    });

    if (getState().document.loadError) {
      await dispatch(loadActiveDocument());
    }
  };
}
