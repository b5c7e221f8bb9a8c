import { findCharacterEnd, type TextRange } from './textFolding';

const PREFIX_LENGTH = 30;
const SUFFIX_LENGTH = 40;
// Indentation, and the markers of headings, lists and quotes.
const BLOCK_MARKERS = /^\s*(?:(?:#+|[-*+>]|\d+[.)])\s+)*/;

// Emphasis and code markers, and the brackets and destination of a link.
const INLINE_MARKERS =
  /\*\*|~~|`|\[\[|\]\]|!?\[([^\]]*)\]\([^)]*\)|\*(\w[^*]*\w)\*/g;

function removeInlineMarkers(text: string): string {
  return text.replace(INLINE_MARKERS, '$1$2');
}

function getPrefix(line: string, matchStart: number): string {
  if (matchStart <= PREFIX_LENGTH) {
    return line.slice(0, matchStart).replace(BLOCK_MARKERS, '');
  }
  const start = findCharacterEnd(line, matchStart - PREFIX_LENGTH - 1);
  return `…${line.slice(start, matchStart).replace(/^\S{0,20}\s+/, '')}`;
}

function getSuffix(line: string, matchEnd: number): string {
  const end = findCharacterEnd(line, matchEnd + SUFFIX_LENGTH - 1);
  const suffix = line.slice(matchEnd, end);
  return end === line.length
    ? suffix.trimEnd()
    : `${suffix.replace(/\s+\S{0,20}$/, '')}…`;
}

/** Returns the match at `range` with some of `line` around it, cut between words where there are any. */
export function createSnippet(line: string, { from, to }: TextRange): string {
  return (
    removeInlineMarkers(getPrefix(line, from)) +
    line.slice(from, to) +
    removeInlineMarkers(getSuffix(line, to))
  );
}
