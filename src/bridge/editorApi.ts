import type { TextChange } from '../text/textChange';
import type { PageApi } from './pageApi';

/** One state of one open document. Each transaction increments `revision` by 1. */
export interface DocumentVersion {
  documentId: string;
  revision: number;
}

export interface DocumentSnapshot extends DocumentVersion {
  text: string;
}

/** Changes to the text as it was at `revision`. */
export interface DocumentEdit extends DocumentVersion {
  changes: TextChange[];
}

export interface TextCounts {
  wordCount: number;
  characterCount: number;
  selectedCount: number;
}

/** The calls that keep the editor's text and the store's text equal. */
export interface DocumentSyncApi {
  /** Shows a document, with an empty undo history. */
  loadDocument: (snapshot: DocumentSnapshot) => void;
  /** Stops accepting input for the document, if it is still the loaded one. */
  unloadDocument: (documentId: string) => void;
  /** Returns null unless the editor holds a later revision of that document. */
  getNewerSnapshot: (version: DocumentVersion) => DocumentSnapshot | null;
  /** Applies one undoable edit. Returns false if its revision is stale. */
  applyEdit: (edit: DocumentEdit) => boolean;
  /**
   * Replaces the text, clears the undo history and increments the revision,
   * without reporting an edit. A null `text` unloads the document. Returns false
   * if `version` is stale.
   */
  reloadDocument: (version: DocumentVersion, text: string | null) => boolean;
}

/** What the app can call on the editor page. */
export interface EditorPageApi extends PageApi, DocumentSyncApi {
  setFocus: (isFocused: boolean) => void;
}

/** What the editor page can call on the app. */
export interface EditorHostApi {
  reportEdit: (edit: DocumentEdit) => void;
  reportCounts: (counts: TextCounts) => void;
  reportFocus: (isFocused: boolean) => void;
}
