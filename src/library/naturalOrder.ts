import { removeMarkdownExtension } from './entryNames';

const MAX_DIGIT_COUNT = 20;

/**
 * Returns a key that orders numbers by value and ignores letter case and accents.
 * `Intl.Collator` would cost one JNI call per comparison on Android.
 */
function getSortKey(name: string): string {
  return removeMarkdownExtension(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(MAX_DIGIT_COUNT, '0'));
}

function compareKeys(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareNames(first: string, second: string): number {
  return compareKeys(getSortKey(first), getSortKey(second));
}

export function sortByName<Entry extends { name: string }>(
  entries: Entry[],
): Entry[] {
  return entries
    .map(entry => ({ entry, key: getSortKey(entry.name) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ entry }) => entry);
}
