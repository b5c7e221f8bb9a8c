import { isAnyOf } from '@reduxjs/toolkit';
import { documentActions } from '../document/documentSlice';
import {
  selectActiveConflict,
  selectActiveDocument,
  selectActiveUri,
} from '../document/selectors';
import type { AsyncAppThunk, StartListening } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { overwriteNoticeChanged } from './overwriteNoticeSlice';
import { readVersionText } from './versions';

function hasDroppedLines(savedText: string, currentText: string): boolean {
  if (currentText.startsWith(savedText)) {
    return false;
  }
  const currentLines = new Set(currentText.split('\n'));
  return savedText
    .split('\n')
    .some(line => line.trim() !== '' && !currentLines.has(line));
}

/** When two devices save offline, the cloud drive keeps one version and no save ever sees a conflict. */
export function startOverwriteDetection(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      documentActions.documentOpened,
      documentActions.documentReloaded,
    ),
    effect: async (
      _action,
      { dispatch, getState, extra: { historyStore } },
    ) => {
      const document = selectActiveDocument(getState());
      if (!document || getState().overwriteNotice) {
        return;
      }
      const lastSave = await historyStore.findLastSave(document.uri);
      if (!lastSave || lastSave.isResolved) {
        return;
      }
      const savedText = await dispatch(readVersionText(lastSave));
      if (
        getState().document.activeDocumentId === document.documentId &&
        hasDroppedLines(savedText, document.base.text)
      ) {
        dispatch(overwriteNoticeChanged(lastSave));
        // The conflict banner has already said where those lines are.
        if (selectActiveConflict(getState())) {
          await dispatch(dismissOverwriteNotice());
        }
      }
    },
  });
}

/** Hides the notice, also for later launches. */
export function dismissOverwriteNotice(): AsyncAppThunk {
  return async (dispatch, getState, { historyStore }) => {
    const snapshot = getState().overwriteNotice;
    const uri = selectActiveUri(getState());
    dispatch(overwriteNoticeChanged(null));
    if (snapshot && uri) {
      await historyStore
        .resolveSnapshot({ ...snapshot, uri })
        .catch((error: unknown) => logFailure('resolveSnapshot', error));
    }
  };
}
