import type { AsyncAppThunk } from '../store/types';
import { serializeContent } from '../text/textCodec';
import { reloadDocument } from './editorSync';
import { loadActiveDocument } from './loadDocument';
import { isDirty, isLoadError, type LoadError } from './model';
import { readDocumentFile } from './readDocumentFile';
import { selectActiveDocument, selectDocument } from './selectors';

/** The failures that describe the file itself. After any other, the text stays on screen. */
const FILE_STATE_CODES: LoadError['code'][] = [
  'notFound',
  'notUtf8',
  'sizeLimitExceeded',
];

/**
 * Reloads the active document if it is clean and its file has changed. A dirty
 * one is left to its next save, which applies the conflict rule.
 */
export function checkExternalChanges(): AsyncAppThunk {
  return async (dispatch, getState, { files, fileQueue }) => {
    const activeDocument = selectActiveDocument(getState());
    if (!activeDocument) {
      return getState().document.loadError
        ? dispatch(loadActiveDocument())
        : undefined;
    }

    await fileQueue.enqueueTask([activeDocument.uri], async () => {
      const document = selectDocument(getState(), activeDocument.documentId);
      if (!document || isDirty(document)) {
        return;
      }
      const file = await readDocumentFile(files, document.uri);
      const hasChanged = isLoadError(file)
        ? FILE_STATE_CODES.includes(file.code)
        : serializeContent(file) !== serializeContent(document.base);
      if (hasChanged) {
        await dispatch(reloadDocument(document, file));
      }
    });
  };
}
