import type { RootState } from '../store/types';
import { isWithinUri } from '../utils/uri';
import {
  isDirty,
  type ConflictNotice,
  type OpenDocument,
  type SaveState,
} from './model';

export const selectActiveUri = (state: RootState): string | null =>
  state.document.activeUri;

export function selectDocument(
  state: RootState,
  documentId: string | null,
): OpenDocument | undefined {
  return state.document.documents.find(
    document => document.documentId === documentId,
  );
}

export function selectDocumentByUri(
  state: RootState,
  uri: string,
): OpenDocument | undefined {
  return state.document.documents.find(document => document.uri === uri);
}

export function selectActiveDocument(
  state: RootState,
): OpenDocument | undefined {
  return selectDocument(state, state.document.activeDocumentId);
}

export function selectActiveText(state: RootState): string {
  return selectActiveDocument(state)?.text ?? '';
}

export function selectIsActiveDocumentDirty(state: RootState): boolean {
  const document = selectActiveDocument(state);
  return document !== undefined && isDirty(document);
}

export function selectIsDocumentReady(state: RootState): boolean {
  return state.document.activeDocumentId !== null;
}

/** Returns whether the active file was opened by a link, so that Back returns to another file. */
export function selectHasPreviousFile(state: RootState): boolean {
  return state.document.backUris.length > 0;
}

export function selectActiveConflict(
  state: RootState,
): ConflictNotice | undefined {
  return state.document.conflicts.find(
    ({ uri }) => uri === state.document.activeUri,
  );
}

export function selectSaveState(state: RootState): SaveState | null {
  const document = selectActiveDocument(state);
  if (!document) {
    return null;
  }
  if (document.isSaving) {
    return 'saving';
  }
  if (document.lastError) {
    return 'error';
  }
  if (isDirty(document)) {
    return 'pending';
  }
  return selectActiveConflict(state) ? 'conflict' : 'saved';
}

/** Returns the closed files whose edits wait for the user, because no save is about to write them. */
export function selectUnsavedUris(state: RootState): string[] {
  const { documents, recoverableUris, activeDocumentId } = state.document;
  const unsavedDocuments = documents.filter(
    document =>
      document.documentId !== activeDocumentId &&
      (state.settings.autosave
        ? document.lastError !== null
        : isDirty(document)),
  );
  return [...unsavedDocuments.map(({ uri }) => uri), ...recoverableUris];
}

/** Returns whether the file at `entryUri`, or any file below it, has edits that are not on disk. */
export function selectHasUnsavedEdits(
  state: RootState,
  entryUri: string,
): boolean {
  const { documents, recoverableUris } = state.document;
  const dirtyUris = documents.filter(isDirty).map(({ uri }) => uri);
  return [...dirtyUris, ...recoverableUris].some(uri =>
    isWithinUri(uri, entryUri),
  );
}

/** Returns the names in a directory that buffers use. Their files can be missing from disk. */
export function selectReservedNames(
  state: RootState,
  directoryUri: string,
): string[] {
  const { documents, recoverableUris } = state.document;
  const prefix = `${directoryUri}/`;
  return [...documents.map(({ uri }) => uri), ...recoverableUris]
    .filter(uri => uri.startsWith(prefix))
    .map(uri => uri.slice(prefix.length).replace(/\/.*/, ''));
}
