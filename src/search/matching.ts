import type { SearchableText, TextMatch } from './model';
import { createSnippet } from './snippet';
import { findSourceRange, foldText } from './textFolding';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function findLineEnd(text: string, lineStart: number): number {
  const offset = text.indexOf('\n', lineStart);
  return offset === -1 ? text.length : offset;
}

/** Returns a match for each of the first `maxCount` lines that contain the single-line `foldedQuery`. */
export function findTextMatches(
  { text, foldedText }: SearchableText,
  foldedQuery: string,
  maxCount: number,
): TextMatch[] {
  const matches: TextMatch[] = [];
  let lineNumber = 1;
  let lineStart = 0;
  let foldedLineStart = 0;
  let matchOffset = foldedText.indexOf(foldedQuery);

  while (matchOffset !== -1 && matches.length < maxCount) {
    const lineEnd = findLineEnd(text, lineStart);
    const foldedLineEnd = findLineEnd(foldedText, foldedLineStart);
    if (matchOffset <= foldedLineEnd) {
      const line = text.slice(lineStart, lineEnd);
      const foldedColumn = matchOffset - foldedLineStart;
      const range = findSourceRange(line, {
        from: foldedColumn,
        to: foldedColumn + foldedQuery.length,
      });
      matches.push({
        range: { line: lineNumber, ...range },
        snippet: createSnippet(line, range),
      });
      matchOffset = foldedText.indexOf(foldedQuery, foldedLineEnd + 1);
    }
    lineNumber += 1;
    lineStart = lineEnd + 1;
    foldedLineStart = foldedLineEnd + 1;
  }
  return matches;
}

/** Splits a name or a snippet at every occurrence of the non-empty `query`. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const foldedQuery = foldText(query);
  const matchOffset = foldText(text).indexOf(foldedQuery);
  if (matchOffset === -1) {
    return [{ text, isMatch: false }];
  }
  const { from, to } = findSourceRange(text, {
    from: matchOffset,
    to: matchOffset + foldedQuery.length,
  });
  return [
    { text: text.slice(0, from), isMatch: false },
    { text: text.slice(from, to), isMatch: true },
    ...splitAtMatches(text.slice(to), query),
  ];
}
