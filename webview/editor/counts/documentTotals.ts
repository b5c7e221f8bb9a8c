import type { ChangeDesc, Text } from '@codemirror/state';
import { countGraphemes, countWords, isCertainBoundary } from './countText';

export interface DocumentTotals {
  doc: Text;
  wordCount: number;
  characterCount: number;
}

export function countDocument(doc: Text): DocumentTotals {
  const text = doc.toString();
  return {
    doc,
    wordCount: countWords(text),
    characterCount: countGraphemes(text),
  };
}

/** Returns the nearest certain cluster boundary at least one character away from `offset`. */
function findBoundary(doc: Text, offset: number, direction: 1 | -1): number {
  let position = offset + direction;
  while (
    position > 0 &&
    position < doc.length &&
    !isCertainBoundary(doc.sliceString(position - 1, position + 1))
  ) {
    position += direction;
  }
  return Math.max(0, Math.min(position, doc.length));
}

/** Recounts only the text around `changes`, which turn `previous.doc` into `doc`. */
export function updateTotals(
  previous: DocumentTotals,
  changes: ChangeDesc,
  doc: Text,
): DocumentTotals {
  if (changes.empty) {
    return previous;
  }
  let changedFrom = previous.doc.length;
  let changedTo = 0;
  changes.iterChangedRanges((from, to) => {
    changedFrom = Math.min(changedFrom, from);
    changedTo = to;
  });

  const from = findBoundary(previous.doc, changedFrom, -1);
  const to = findBoundary(previous.doc, changedTo, 1);
  const oldText = previous.doc.sliceString(from, to);
  const newText = doc.sliceString(from, to + doc.length - previous.doc.length);
  return {
    doc,
    wordCount: previous.wordCount + countWords(newText) - countWords(oldText),
    characterCount:
      previous.characterCount +
      countGraphemes(newText) -
      countGraphemes(oldText),
  };
}
