import { getDirectoryLabel } from '../library/directoryLabel';
import { describeFileError } from '../library/errorMessages';
import type { Folder } from '../library/model';
import { formatCount, formatMegabytes, formatNumber } from '../utils/format';
import { MAX_SEARCHED_BYTE_COUNT, type SearchResults } from './model';
import { countTextMatches } from './resultRows';

export function describeProgress({
  searchedFileCount,
  listedFileCount,
}: SearchResults): string {
  return searchedFileCount === listedFileCount
    ? 'Waiting for a folder to respond'
    : `Searched ${formatNumber(searchedFileCount)} of ${formatCount(listedFileCount, 'file')}`;
}

function describeSkippedFiles({ skippedFileCounts }: SearchResults): string {
  const { tooLarge, unreadable, timeout } = skippedFileCounts;
  const phrases = [
    {
      count: tooLarge,
      reason: `over ${formatMegabytes(MAX_SEARCHED_BYTE_COUNT)}`,
    },
    { count: unreadable, reason: "that couldn't be read" },
    { count: timeout, reason: 'that timed out' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, reason }) => `${formatCount(count, 'file')} ${reason}`);
  const lastPhrase = phrases.pop();
  if (!lastPhrase) {
    return '';
  }
  return phrases.length > 0
    ? `Skipped ${phrases.join(', ')} and ${lastPhrase}.`
    : `Skipped ${lastPhrase}.`;
}

function describeSkippedDirectories(
  { skippedDirectories }: SearchResults,
  folders: Folder[],
): string {
  const [directory, ...otherDirectories] = skippedDirectories;
  if (!directory) {
    return '';
  }
  const label = getDirectoryLabel(folders, directory.uri);
  return otherDirectories.length > 0
    ? `Couldn't search ${label} and ${formatCount(otherDirectories.length, 'other folder')}.`
    : `Couldn't search ${label}: ${describeFileError(directory.errorCode, 'folder')}.`;
}

/** Returns "" if every file and directory was searched. */
export function describeSkippedEntries(
  results: SearchResults,
  folders: Folder[],
): string {
  return `${describeSkippedDirectories(results, folders)} ${describeSkippedFiles(results)}`.trim();
}

export function describeResultCount(results: SearchResults): string {
  const count = results.nameMatchUris.length + countTextMatches(results);
  return count === 0 ? 'No results' : formatCount(count, 'result');
}
