import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentEdit, DocumentVersion } from '../bridge/pageApi';
import { entryDeleted, entryRenamed } from '../library/librarySlice';
import { applyTextChanges } from '../text/textChange';
import { mapTextFormat, type FormattedText } from '../text/textCodec';
import { applyRename, isWithinUri } from '../utils/uri';
import type { FileViewPrefs } from '../view/model';
import {
  addDocument,
  closedState,
  findDocument,
  initialState,
  updateDocument,
  type DocumentAction,
} from './documentState';
import {
  createCleanBuffer,
  isDirty,
  isLoadError,
  type LoadError,
  type OpenDocument,
  type OpenTarget,
} from './model';
import { saveReducers } from './saveReducers';

export const documentSlice = createSlice({
  name: 'document',
  initialState,
  reducers: {
    documentRequested(
      state,
      {
        payload: { uri, target, backUris },
      }: PayloadAction<{
        uri: string;
        target: OpenTarget | null;
        backUris: string[];
      }>,
    ) {
      if (uri !== state.activeUri) {
        Object.assign(state, {
          activeUri: uri,
          activeDocumentId: null,
          backUris,
        });
      }
      state.loadError = null;
      state.target = target;
    },
    documentOpened(
      state,
      {
        payload: { document },
      }: PayloadAction<{ document: OpenDocument; prefs: FileViewPrefs }>,
    ) {
      addDocument(state, document);
      state.activeDocumentId = document.documentId;
      state.loadError = null;
    },
    documentRecovered(state, { payload }: PayloadAction<OpenDocument>) {
      addDocument(state, payload);
    },
    documentLoadFailed(state, { payload }: PayloadAction<LoadError>) {
      state.loadError = payload;
    },
    targetShown(state) {
      state.target = null;
    },
    documentClosed(state) {
      Object.assign(state, closedState);
    },
    /** Drops a document from memory, unless it is active or dirty. */
    documentReleased(state, { payload: { documentId } }: DocumentAction) {
      state.documents = state.documents.filter(
        document =>
          document.documentId !== documentId ||
          documentId === state.activeDocumentId ||
          isDirty(document),
      );
    },
    /** `revision` is the revision after the changes. */
    documentEdited(
      state,
      {
        payload: { documentId, revision, changes },
      }: PayloadAction<DocumentEdit>,
    ) {
      // Reading the line-ending exceptions through a draft would create a proxy for each.
      const previous = findDocument(original(state), documentId);
      if (previous) {
        const text = applyTextChanges(previous.text, changes);
        const edited =
          text === previous.base.text
            ? previous.base
            : { text, format: mapTextFormat(previous.format, changes) };
        updateDocument(state, documentId, { ...edited, revision });
      }
    },
    /** Replaces the buffer, which is at `revision`, with what is on disk. */
    documentReloaded(
      state,
      {
        payload,
      }: PayloadAction<DocumentVersion & { file: FormattedText | LoadError }>,
    ) {
      const { documentId, revision, file } = payload;
      if (!isLoadError(file)) {
        updateDocument(state, documentId, {
          ...createCleanBuffer(file),
          revision: revision + 1,
          conflictCopy: null,
          isRecovered: false,
        });
        return;
      }
      state.documents = state.documents.filter(
        document => document.documentId !== documentId,
      );
      if (state.activeDocumentId === documentId) {
        state.activeDocumentId = null;
        state.loadError = file;
      }
    },
    ...saveReducers,
    conflictDismissed(state, { payload: uri }: PayloadAction<string>) {
      state.conflicts = state.conflicts.filter(
        conflict => conflict.uri !== uri,
      );
    },
    recoveryNoticeDismissed(state, { payload }: DocumentAction) {
      updateDocument(state, payload.documentId, { isRecovered: false });
    },
    editsDiscarded(state, { payload: uri }: PayloadAction<string>) {
      if (state.activeUri === uri) {
        state.activeDocumentId = null;
      }
      state.documents = state.documents.filter(
        document => document.uri !== uri,
      );
      state.recoverableUris = state.recoverableUris.filter(
        recoverableUri => recoverableUri !== uri,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(entryRenamed, (state, { payload: rename }) => {
      const renameUri = (uri: string): string => applyRename(uri, rename);
      state.activeUri &&= renameUri(state.activeUri);
      state.backUris = state.backUris.map(renameUri);
      state.recoverableUris = state.recoverableUris.map(renameUri);
      state.conflicts = state.conflicts.map(({ uri, copyUri }) => ({
        uri: renameUri(uri),
        copyUri: renameUri(copyUri),
      }));
      for (const document of state.documents) {
        document.uri = renameUri(document.uri);
        if (document.conflictCopy) {
          document.conflictCopy.uri = renameUri(document.conflictCopy.uri);
        }
      }
    });
    builder.addCase(entryDeleted, (state, { payload: deletedUri }) => {
      const isKept = (uri: string): boolean => !isWithinUri(uri, deletedUri);
      if (state.activeUri !== null && !isKept(state.activeUri)) {
        Object.assign(state, closedState);
      }
      state.backUris = state.backUris.filter(isKept);
      state.recoverableUris = state.recoverableUris.filter(isKept);
      state.conflicts = state.conflicts.filter(
        ({ uri, copyUri }) => isKept(uri) && isKept(copyUri),
      );
      state.documents = state.documents.filter(({ uri }) => isKept(uri));
    });
  },
});

export const documentActions = documentSlice.actions;
