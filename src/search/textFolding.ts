import type { SearchableText } from './model';

// One code point, with the marks and Hangul vowel and final jamo that can compose with it.
const CHARACTER = /[^][\p{M}\u1160-\u11FF]*/uy;

/** UTF-16 offsets. `to` is exclusive. */
export interface TextRange {
  from: number;
  to: number;
}

/** Returns a form that is equal for texts that differ only in letter case or Unicode normalization. */
export function foldText(text: string): string {
  // Lowercasing depends on context (Greek final sigma), and uppercasing does not.
  // It leaves two capitals unequal to the uppercase form of their own lowercase letter.
  return text
    .toUpperCase()
    .normalize('NFC')
    .replaceAll('İ', 'I')
    .replaceAll('ẞ', 'SS');
}

export function createSearchableText(text: string): SearchableText {
  return { text, foldedText: foldText(text) };
}

/** Returns the offset after the character at `offset`, including its combining marks. */
export function findCharacterEnd(text: string, offset: number): number {
  CHARACTER.lastIndex = offset;
  return CHARACTER.test(text) ? CHARACTER.lastIndex : text.length;
}

/** Returns the start of the character of `text` whose folded form covers `foldedOffset`. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let offset = 0;
  let remainingLength = foldedOffset;
  // Folding seldom changes a length, so the first step is usually the only one.
  let stepLength = remainingLength;
  while (stepLength > 0 && offset < text.length) {
    const stepEnd = findCharacterEnd(text, offset + stepLength - 1);
    const foldedLength = foldText(text.slice(offset, stepEnd)).length;
    if (foldedLength > remainingLength) {
      stepLength = Math.floor(stepLength / 2);
    } else {
      offset = stepEnd;
      remainingLength -= foldedLength;
      stepLength = Math.min(stepLength, remainingLength);
    }
  }
  return offset;
}

/** Maps a non-empty range of `foldText(text)` to the whole characters of `text` that produced it. */
export function findSourceRange(
  text: string,
  { from, to }: TextRange,
): TextRange {
  return {
    from: findSourceOffset(text, from),
    to: findCharacterEnd(text, findSourceOffset(text, to - 1)),
  };
}
