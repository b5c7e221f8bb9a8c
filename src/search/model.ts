import type { LineRange } from '../bridge/editorApi';
import type { FileErrorCode } from '../services/FileError';
import { BYTES_PER_MEGABYTE } from '../utils/format';

export const MIN_QUERY_LENGTH = 2;
export const MAX_RESULT_COUNT = 500;
export const MAX_SEARCHED_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;

export interface SearchableText {
  /** What the editor sees: LF line endings and no byte order mark. */
  text: string;
  /** The result of `foldText`. It has the same lines as `text`, at other offsets. */
  foldedText: string;
}

/** The first match on a line. */
export interface TextMatch {
  range: LineRange;
  snippet: string;
}

export interface FileMatches {
  uri: string;
  matches: TextMatch[];
}

export type SkipReason = 'tooLarge' | 'unreadable' | 'timeout';

export interface SkippedDirectory {
  uri: string;
  errorCode: FileErrorCode;
}

export interface SearchResults {
  query: string;
  nameMatchUris: string[];
  textMatches: FileMatches[];
  /** Whether there are more matches than `MAX_RESULT_COUNT`. */
  isTruncated: boolean;
  skippedFileCounts: Record<SkipReason, number>;
  skippedDirectories: SkippedDirectory[];
  searchedFileCount: number;
  /** Grows while directories are still being listed. */
  listedFileCount: number;
  isComplete: boolean;
}

/** Counts code points after composition, so an accented letter is one character in either form. */
export function isSearchableQuery(query: string): boolean {
  return (
    query.trim() !== '' &&
    [...query.normalize('NFC')].length >= MIN_QUERY_LENGTH
  );
}
