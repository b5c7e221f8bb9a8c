import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PdfDestination } from '../export/model';
import type { EntryKind, EntryReference, Folder } from '../library/model';
import type { FileErrorCode } from '../services/FileError';

/** A point in window coordinates. */
export interface Anchor {
  x: number;
  y: number;
}

/** The menu, sheet or dialog on screen. iOS can present only one at a time. */
export type ModalRequest =
  | { type: 'entryMenu'; entry: EntryReference; anchor: Anchor }
  /** Without a `directoryUri`, the dialog lets the user choose a root. */
  | { type: 'createEntry'; kind: EntryKind; directoryUri?: string }
  | { type: 'renameEntry'; entry: EntryReference }
  | { type: 'deleteEntry'; entry: EntryReference }
  | { type: 'removeFolder'; folder: Folder }
  | { type: 'sortMenu'; anchor: Anchor }
  | { type: 'documentMenu'; uri: string; anchor: Anchor }
  | { type: 'unsavedChanges'; uri: string }
  | { type: 'headings' }
  | { type: 'export'; destination: PdfDestination; failureReason?: string }
  | { type: 'clearHistory' }
  | { type: 'missingNote'; uri: string }
  | { type: 'discardEdits'; uri: string }
  | {
      type: 'copyDestination';
      failedDirectoryUri: string;
      errorCode: FileErrorCode;
    };

export const modalSlice = createSlice({
  name: 'modal',
  initialState: null as ModalRequest | null,
  reducers: {
    modalOpened: (state, { payload }: PayloadAction<ModalRequest>) =>
      state ?? payload,
    modalClosed: () => null,
  },
});

export const { modalOpened, modalClosed } = modalSlice.actions;
