import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentEdit, DocumentVersion } from '../bridge/pageApi';
import { entryDeleted, entryRenamed } from '../library/librarySlice';
import type { FileErrorCode } from '../services/FileError';
import { applyTextChanges } from '../text/textChange';
import { mapTextFormat, type FormattedText } from '../text/textCodec';
import { applyRename, isWithinUri } from '../utils/uri';
import type { FileViewPrefs } from '../view/model';
import {
  createCleanBuffer,
  isDirty,
  isLoadError,
  type ConflictNotice,
  type LoadError,
  type OpenDocument,
  type OpenTarget,
} from './model';

interface DocumentState {
  /** The file that the Document screen is for. Null while that screen is closed. */
  activeUri: string | null;
  /** Null while `activeUri` is loading or has a `loadError`. */
  activeDocumentId: string | null;
  loadError: LoadError | null;
  target: OpenTarget | null;
  /** The files that Back returns to after following links, oldest first. */
  backUris: string[];
  /** The active document, and closed ones whose edits are not in a file yet. */
  documents: OpenDocument[];
  conflicts: ConflictNotice[];
  /** Files with a recovery record from an earlier launch, until they are opened. */
  recoverableUris: string[];
}

const closedState = {
  activeUri: null,
  activeDocumentId: null,
  loadError: null,
  target: null,
  backUris: [],
};

const initialState: DocumentState = {
  ...closedState,
  documents: [],
  conflicts: [],
  recoverableUris: [],
};

type DocumentAction<Fields = unknown> = PayloadAction<
  { documentId: string } & Fields
>;

function findDocument(
  state: DocumentState,
  documentId: string,
): OpenDocument | undefined {
  return state.documents.find(document => document.documentId === documentId);
}

function addDocument(state: DocumentState, document: OpenDocument): void {
  if (!findDocument(state, document.documentId)) {
    state.documents.push(document);
  }
  state.recoverableUris = state.recoverableUris.filter(
    uri => uri !== document.uri,
  );
}

function updateDocument(
  state: DocumentState,
  documentId: string,
  fields: Partial<OpenDocument>,
): void {
  const document = findDocument(state, documentId);
  if (document) {
    Object.assign(document, fields);
  }
}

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
    saveFailed(
      state,
      { payload }: DocumentAction<{ lastError: FileErrorCode }>,
    ) {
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
