// Characters that never join a neighbor from this same set into one grapheme cluster:
// Latin, Greek, Cyrillic, punctuation, kana, CJK ideographs and Hangul syllables.
const STANDALONE =
  '\\0-\\u02FF\\u0370-\\u0482\\u048A-\\u052F\\u1E00-\\u1FFF\\u2010-\\u2027' +
  '\\u3000-\\u3029\\u3041-\\u3096\\u30A0-\\u30FF\\u4E00-\\u9FFF\\uAC00-\\uD7A3\\uFF01-\\uFF60';

const standalonePair = new RegExp(`^[${STANDALONE}]{2}$`);
const joinableRun = new RegExp(
  `[^${STANDALONE}]+(?:[${STANDALONE}][^${STANDALONE}]+)*`,
  'g',
);
const segmenter = new Intl.Segmenter();

/** Returns true only if a cluster boundary lies between the two characters of `pair`, in any context. */
export function isCertainBoundary(pair: string): boolean {
  return pair.includes('\n') || standalonePair.test(pair);
}

/** `text` has no CR. Only the runs that can hold a longer cluster go through the slow segmenter. */
export function countGraphemes(text: string): number {
  let count = text.length;
  for (const match of text.matchAll(joinableRun)) {
    const run = text.slice(
      Math.max(match.index - 1, 0),
      match.index + match[0].length + 1,
    );
    count += [...segmenter.segment(run)].length - run.length;
  }
  return count;
}

/** Counts the runs of non-whitespace. */
export function countWords(text: string): number {
  const word = /\S+/g;
  let count = 0;
  while (word.test(text)) {
    count += 1;
  }
  return count;
}
