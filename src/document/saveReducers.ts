import type { SliceCaseReducers } from '@reduxjs/toolkit';
import type { FileErrorCode } from '../services/FileError';
import type { FormattedText } from '../text/textCodec';
import {
  updateDocument,
  type DocumentAction,
  type DocumentState,
} from './documentState';
import type { ConflictNotice } from './model';

/** The part of `documentSlice` that records the progress and the outcome of a save. */
export const saveReducers = {
  saveStarted(state, { payload }: DocumentAction) {
    updateDocument(state, payload.documentId, { isSaving: true });
  },
  writeAttemptChanged(
    state,
    { payload }: DocumentAction<{ attemptedContent: string | null }>,
  ) {
    updateDocument(state, payload.documentId, payload);
  },
  /** `uri` differs from the document's own after Save as copy. */
  saveSucceeded(
    state,
    { payload }: DocumentAction<{ uri: string; base: FormattedText }>,
  ) {
    updateDocument(state, payload.documentId, {
      ...payload,
      attemptedContent: null,
      conflictCopy: null,
      isSaving: false,
      lastError: null,
    });
    if (state.activeDocumentId === payload.documentId) {
      state.activeUri = payload.uri;
    }
  },
  saveFailed(state, { payload }: DocumentAction<{ lastError: FileErrorCode }>) {
    updateDocument(state, payload.documentId, {
      ...payload,
      isSaving: false,
    });
  },
  conflictCopySaved(
    state,
    { payload }: DocumentAction<ConflictNotice & { content: string }>,
  ) {
    const { documentId, uri, copyUri, content } = payload;
    updateDocument(state, documentId, {
      conflictCopy: { uri: copyUri, content },
      isSaving: false,
      lastError: null,
    });
    state.conflicts = [
      ...state.conflicts.filter(conflict => conflict.uri !== uri),
      { uri, copyUri },
    ];
  },
} satisfies SliceCaseReducers<DocumentState>;
