import type { PayloadAction } from '@reduxjs/toolkit';
import type {
  ConflictNotice,
  LoadError,
  OpenDocument,
  OpenTarget,
} from './model';

export interface DocumentState {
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

export const closedState = {
  activeUri: null,
  activeDocumentId: null,
  loadError: null,
  target: null,
  backUris: [],
};

export const initialState: DocumentState = {
  ...closedState,
  documents: [],
  conflicts: [],
  recoverableUris: [],
};

export type DocumentAction<Fields = unknown> = PayloadAction<
  { documentId: string } & Fields
>;

export function findDocument(
  state: DocumentState,
  documentId: string,
): OpenDocument | undefined {
  return state.documents.find(document => document.documentId === documentId);
}

export function addDocument(
  state: DocumentState,
  document: OpenDocument,
): void {
  if (!findDocument(state, document.documentId)) {
    state.documents.push(document);
  }
  state.recoverableUris = state.recoverableUris.filter(
    uri => uri !== document.uri,
  );
}

export function updateDocument(
  state: DocumentState,
  documentId: string,
  fields: Partial<OpenDocument>,
): void {
  const document = findDocument(state, documentId);
  if (document) {
    Object.assign(document, fields);
  }
}
