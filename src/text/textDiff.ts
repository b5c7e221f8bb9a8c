import { diffLines } from 'diff';
import type { TextChange } from './textChange';

const MAX_EDITED_LINE_COUNT = 500;

/** Returns the largest length up to `maxLength` for which `isShared` holds. */
function findSharedLength(
  maxLength: number,
  isShared: (from: number, to: number) => boolean,
): number {
  // A binary search compares slices in the engine; Hermes runs a per-character loop slowly.
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isShared(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the single smallest change that turns `oldText` into `newText`. */
export function findChangedRange(oldText: string, newText: string): TextChange {
  const minLength = Math.min(oldText.length, newText.length);
  const prefixLength = findSharedLength(
    minLength,
    (from, to) => oldText.slice(from, to) === newText.slice(from, to),
  );
  const suffixLength = findSharedLength(
    minLength - prefixLength,
    (from, to) =>
      oldText.slice(-to, oldText.length - from) ===
      newText.slice(-to, newText.length - from),
  );
  return {
    from: prefixLength,
    to: oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}

/**
 * Returns changes that turn `oldText` into `newText` and leave equal lines
 * untouched. Above `MAX_EDITED_LINE_COUNT` it returns one enclosing change.
 */
export function diffTexts(oldText: string, newText: string): TextChange[] {
  const range = findChangedRange(oldText, newText);
  const parts = diffLines(oldText.slice(range.from, range.to), range.insert, {
    maxEditLength: MAX_EDITED_LINE_COUNT,
  });
  if (!parts) {
    return [range];
  }

  const changes: TextChange[] = [];
  let offset = range.from;
  for (const { added, removed, value } of parts) {
    if (added) {
      changes.push({ from: offset, to: offset, insert: value });
      continue;
    }
    if (removed) {
      changes.push({ from: offset, to: offset + value.length, insert: '' });
    }
    offset += value.length;
  }
  return changes;
}
