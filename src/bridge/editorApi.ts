import type { EncodedImage } from '../services/PhotoPicker';
import type { FindApi, FindHostApi } from './findApi';
import type { FormattingApi, FormattingHostApi } from './formattingApi';
import type {
  DocumentEdit,
  DocumentSnapshot,
  DocumentVersion,
  PageApi,
  PageHostApi,
  ScrollApi,
} from './pageApi';

export type EditorMode = 'rich' | 'plain';

export interface TextCounts {
  wordCount: number;
  characterCount: number;
  selectedCount: number;
}

export interface Heading {
  level: number;
  /** The displayed text, without Markdown syntax. */
  text: string;
  line: number;
}

/** UTF-16 offsets within the 1-based `line`. */
export interface LineRange {
  line: number;
  from: number;
  to: number;
}

export interface NoteSuggestion {
  /** What goes between the double brackets. */
  target: string;
  /** The note's directory, as the user knows it. */
  location: string;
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
export interface EditorPageApi
  extends PageApi, ScrollApi, DocumentSyncApi, FormattingApi, FindApi {
  setFocus: (isFocused: boolean) => void;
  /** Applies to the loaded document and to those loaded later. */
  setMode: (mode: EditorMode) => void;
  /** Returns the headings of the whole document, also where it is not parsed yet. */
  getHeadings: () => Heading[];
  /** Scrolls to a search match and marks it, without taking focus. The range can be out of date. */
  markRange: (range: LineRange) => void;
  /** Re-encodes a picked photo, saves it through `saveImage` and links it at the caret. */
  insertPhoto: (image: EncodedImage) => void;
}

/** What the editor page can call on the app. */
export interface EditorHostApi
  extends PageHostApi, FormattingHostApi, FindHostApi {
  reportEdit: (edit: DocumentEdit) => void;
  reportCounts: (counts: TextCounts) => void;
  reportFocus: (isFocused: boolean) => void;
  /** Lists the notes in the active document's root. */
  listNoteSuggestions: () => Promise<NoteSuggestion[]>;
  /** Resolves to a link target that needs no escaping, or to null after telling the user why not. */
  saveImage: (
    documentId: string,
    image: EncodedImage,
  ) => Promise<string | null>;
  /** Reports an image that is above `MAX_IMAGE_BYTE_COUNT` or cannot be decoded. */
  reportUnusableImage: (byteCount: number) => void;
}
