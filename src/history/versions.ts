import { flushEditor } from '../document/editorSync';
import { selectActiveDocument, selectActiveUri } from '../document/selectors';
import { requestEditor } from '../editor/editorCalls';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import { parseContent } from '../text/textCodec';
import { diffTexts } from '../text/textDiff';
import type { FileSnapshot, Snapshot } from './model';
import { overwriteNoticeChanged } from './overwriteNoticeSlice';
import { recordSnapshot } from './recordSnapshots';

/** Lists the snapshots of the active document, newest first. */
export function listVersions(): AsyncAppThunk<FileSnapshot[]> {
  return async (_dispatch, getState, { historyStore }) => {
    const snapshots = await historyStore.listSnapshots();
    return snapshots.filter(({ uri }) => uri === selectActiveUri(getState()));
  };
}

export function readVersionText(snapshot: Snapshot): AsyncAppThunk<string> {
  return async (_dispatch, _getState, { historyStore }) => {
    const content = await historyStore.readContent(snapshot);
    return parseContent(
      typeof content === 'string' ? content : new TextDecoder().decode(content),
    ).text;
  };
}

/** Replaces the active document's text as one undoable edit. */
export function restoreVersion(text: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    await dispatch(flushEditor());
    const document = selectActiveDocument(getState());
    if (!document) {
      return;
    }
    const { documentId, revision } = document;
    await dispatch(recordSnapshot(document.uri, 'restore', document));
    const isAccepted = await dispatch(
      requestEditor('applyEdit', {
        documentId,
        revision,
        changes: diffTexts(document.text, text),
      }),
    );
    dispatch(
      snackbarShown({
        message: isAccepted
          ? 'Version restored'
          : "Couldn't restore: the text changed meanwhile. Try again",
      }),
    );
  };
}

export function clearHistory(): AsyncAppThunk {
  return async (dispatch, _getState, { historyStore }) => {
    try {
      await historyStore.deleteAllSnapshots();
      dispatch(overwriteNoticeChanged(null));
      dispatch(snackbarShown({ message: 'History cleared' }));
    } catch {
      dispatch(
        snackbarShown({
          message: "Couldn't clear all of the history. Try again",
        }),
      );
    }
  };
}
