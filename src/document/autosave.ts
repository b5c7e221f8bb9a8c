import { AppState } from 'react-native';
import type { StartListening } from '../store/types';
import { documentActions } from './documentSlice';
import { saveAllDocuments, saveDocument } from './saveDocument';

export const AUTOSAVE_DELAY_MS = 1000;
export const MAX_AUTOSAVE_DELAY_MS = 5000;

type Timer = ReturnType<typeof setTimeout>;

/** Saves `AUTOSAVE_DELAY_MS` after the last edit, and at most `MAX_AUTOSAVE_DELAY_MS` after the first. */
export function startAutosave(startListening: StartListening): void {
  const timersByDocumentId = new Map<
    string,
    { idleTimer: Timer; deadlineTimer: Timer }
  >();

  startListening({
    predicate: (_action, state, previous) =>
      state.settings.autosave && !previous.settings.autosave,
    effect: (_action, { dispatch }) => dispatch(saveAllDocuments()),
  });

  startListening({
    actionCreator: documentActions.documentEdited,
    effect: ({ payload: { documentId } }, { dispatch }) => {
      function saveNow(): void {
        const pending = timersByDocumentId.get(documentId);
        clearTimeout(pending?.idleTimer);
        clearTimeout(pending?.deadlineTimer);
        timersByDocumentId.delete(documentId);
        void dispatch(saveDocument(documentId));
      }

      // Android stops timers in the background.
      if (AppState.currentState === 'background') {
        saveNow();
        return;
      }
      const timers = timersByDocumentId.get(documentId);
      clearTimeout(timers?.idleTimer);
      timersByDocumentId.set(documentId, {
        idleTimer: setTimeout(saveNow, AUTOSAVE_DELAY_MS),
        deadlineTimer:
          timers?.deadlineTimer ?? setTimeout(saveNow, MAX_AUTOSAVE_DELAY_MS),
      });
    },
  });
}
