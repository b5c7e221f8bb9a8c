import { nanoid } from '@reduxjs/toolkit';
import {
  recentFileAdded,
  recentFileRemoved,
} from '../library/recentFilesSlice';
import type { AsyncAppThunk, StoreContext } from '../store/types';
import { logFailure } from '../utils/logFailure';
import {
  DEFAULT_VIEW_PREFS,
  fileViewPrefsSchema,
  PREFS_KEY_PREFIX,
} from '../view/model';
import { documentActions } from './documentSlice';
import {
  createCleanBuffer,
  isLoadError,
  type LoadError,
  type OpenDocument,
  type TextBuffer,
} from './model';
import { readDocumentFile } from './readDocumentFile';
import { saveDocument } from './saveDocument';
import { selectActiveUri, selectIsDocumentReady } from './selectors';

function createDocument(
  uri: string,
  buffer: TextBuffer,
  isRecovered: boolean,
): OpenDocument {
  return {
    ...buffer,
    uri,
    documentId: nanoid(),
    revision: 0,
    isSaving: false,
    lastError: null,
    isRecovered,
    conflictCopy: null,
  };
}

/** Recovered edits come first, so that they open also when the file or its root is gone. */
async function readDocument(
  { files, recoveryStore }: StoreContext,
  uri: string,
): Promise<OpenDocument | LoadError> {
  try {
    const recoveredBuffer = await recoveryStore.readBuffer(uri);
    if (recoveredBuffer) {
      return createDocument(uri, recoveredBuffer, true);
    }
  } catch (error) {
    logFailure('readBuffer', error);
    return { code: 'recoveryUnreadable' };
  }
  const file = await readDocumentFile(files, uri);
  return isLoadError(file)
    ? file
    : createDocument(uri, createCleanBuffer(file), false);
}

/** Loads the file that the Document screen is for, unless it is loaded already. */
export function loadActiveDocument(): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const uri = selectActiveUri(getState());
    const isAwaited = (): boolean =>
      selectActiveUri(getState()) === uri && !selectIsDocumentReady(getState());
    if (uri === null || !isAwaited()) {
      return;
    }

    await context.fileQueue.enqueueTask([uri], async () => {
      const unsavedDocument = getState().document.documents.find(
        document => document.uri === uri,
      );
      const result = unsavedDocument ?? (await readDocument(context, uri));
      const prefs = await context.storage.readValue(
        PREFS_KEY_PREFIX + uri,
        fileViewPrefsSchema,
      );
      if (!isAwaited()) {
        return;
      }
      if (isLoadError(result)) {
        dispatch(documentActions.documentLoadFailed(result));
        if (result.code === 'notFound') {
          dispatch(recentFileRemoved(uri));
        }
        return;
      }
      // A reader who follows a link to a file without saved preferences stays in the same layout.
      const { layout } =
        getState().document.backUris.length > 0
          ? getState().view.prefs
          : DEFAULT_VIEW_PREFS;
      dispatch(
        documentActions.documentOpened({
          document: result,
          prefs: prefs ?? { ...DEFAULT_VIEW_PREFS, layout },
        }),
      );
      dispatch(recentFileAdded({ uri, openedAt: Date.now() }));
      if (unsavedDocument || result.isRecovered) {
        void dispatch(saveDocument(result.documentId));
      }
    });
  };
}
