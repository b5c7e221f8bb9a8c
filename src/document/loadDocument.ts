import {
  recentFileAdded,
  recentFileRemoved,
} from '../library/recentFilesSlice';
import type {
  AppThunk,
  AsyncAppThunk,
  RootState,
  StoreContext,
} from '../store/types';
import { logFailure } from '../utils/logFailure';
import {
  DEFAULT_VIEW_PREFS,
  fileViewPrefsSchema,
  PREFS_KEY_PREFIX,
  type FileViewPrefs,
} from '../view/model';
import { documentActions } from './documentSlice';
import { unloadDocument } from './editorSync';
import {
  createCleanBuffer,
  createDocument,
  isDirty,
  isLoadError,
  type LoadError,
  type OpenDocument,
} from './model';
import { readDocumentFile } from './readDocumentFile';
import { saveDocument } from './saveDocument';
import {
  selectActiveUri,
  selectDocumentByUri,
  selectHasPreviousFile,
  selectIsDocumentReady,
} from './selectors';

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

function selectIsAwaited(state: RootState, uri: string): boolean {
  return selectActiveUri(state) === uri && !selectIsDocumentReady(state);
}

function showLoadResult(
  uri: string,
  result: OpenDocument | LoadError,
  prefs: FileViewPrefs | null,
): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsAwaited(getState(), uri)) {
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
    const { layout } = selectHasPreviousFile(getState())
      ? getState().view.prefs
      : DEFAULT_VIEW_PREFS;
    dispatch(
      documentActions.documentOpened({
        document: result,
        prefs: prefs ?? { ...DEFAULT_VIEW_PREFS, layout },
      }),
    );
    dispatch(recentFileAdded({ uri, openedAt: Date.now() }));
    if (isDirty(result)) {
      void dispatch(saveDocument(result.documentId));
    }
  };
}

/** Loads the file that the Document screen is for, unless it is loaded already. */
export function loadActiveDocument(): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const uri = selectActiveUri(getState());
    if (uri === null || !selectIsAwaited(getState(), uri)) {
      return;
    }
    const closedDocument = selectDocumentByUri(getState(), uri);
    if (closedDocument) {
      await dispatch(unloadDocument(closedDocument.documentId));
    }
    const prefs = await context.storage.readValue(
      PREFS_KEY_PREFIX + uri,
      fileViewPrefsSchema,
    );

    const unsavedDocument = selectDocumentByUri(getState(), uri);
    if (unsavedDocument && isDirty(unsavedDocument)) {
      // Outside the queue, which a stalled write can be holding.
      dispatch(showLoadResult(uri, unsavedDocument, prefs));
      return;
    }

    await context.fileQueue.enqueueTask([uri], async () => {
      const result =
        selectDocumentByUri(getState(), uri) ??
        (await readDocument(context, uri));
      dispatch(showLoadResult(uri, result, prefs));
    });
  };
}
