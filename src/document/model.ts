import { nanoid } from '@reduxjs/toolkit';
import type { LineRange } from '../bridge/editorApi';
import type { DocumentVersion } from '../bridge/pageApi';
import type { FileErrorCode } from '../services/FileError';
import type { FormattedText } from '../text/textCodec';
import { BYTES_PER_MEGABYTE } from '../utils/format';

export const MAX_DOCUMENT_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

/** The edited text, and what the app knows about the file behind it. */
export interface TextBuffer extends FormattedText {
  /** What the file held when the app last read or wrote it. */
  base: FormattedText;
  /** The content of a write that started and is not known to have finished. */
  attemptedContent: string | null;
}

export interface OpenDocument extends TextBuffer, DocumentVersion {
  uri: string;
  isSaving: boolean;
  lastError: FileErrorCode | null;
  /** Whether the text came from the recovery cache and the user has not dismissed that notice. */
  isRecovered: boolean;
  /** The copy that receives the buffer until the editor accepts the reload of the original. */
  conflictCopy: { uri: string; content: string } | null;
}

export type SaveState = 'saved' | 'pending' | 'saving' | 'error' | 'conflict';

export interface LoadError {
  code: FileErrorCode | 'notUtf8' | 'recoveryUnreadable';
  /** The size of the file, if `code` is `sizeLimitExceeded` and the size is known. */
  byteCount?: number;
}

/** A conflict that the user has not dismissed. */
export interface ConflictNotice {
  uri: string;
  copyUri: string;
}

/** What to show first in a document that is being opened. */
export type OpenTarget =
  | { type: 'caret' }
  | { type: 'heading'; anchor: string }
  | { type: 'match'; range: LineRange };

export function createCleanBuffer(file: FormattedText): TextBuffer {
  return { ...file, base: file, attemptedContent: null };
}

export function createDocument(
  uri: string,
  buffer: TextBuffer,
  isRecovered: boolean,
): OpenDocument {
  return {
    ...buffer,
    uri,
    documentId: nanoid(),
    revision: 0,
    isSaving: false,
    lastError: null,
    isRecovered,
    conflictCopy: null,
  };
}

export function isDirty(buffer: TextBuffer): boolean {
  return buffer.text !== buffer.base.text || buffer.attemptedContent !== null;
}

export function isLoadError(
  value: FormattedText | LoadError,
): value is LoadError {
  return 'code' in value;
}
