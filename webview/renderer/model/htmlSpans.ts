import type { Token } from 'markdown-it';
import type { Boundary } from '../markdown/ParseEnvironment';

/** An element around more text than this is ignored, so that its content still renders in parts. */
const MAX_SPAN_LENGTH = 150_000;

const BLOCK_TAG_NAMES =
  'article|aside|blockquote|center|details|div|dl|figure|h[1-6]|ol|section|summary|table|ul';
const INLINE_TAG_NAMES = 'a|b|del|em|i|s|small|span|strong|sub|sup';
const BLOCK_TAG = new RegExp(`<(/?)(${BLOCK_TAG_NAMES})(?=[\\s>])`, 'gi');
const ANY_TAG = new RegExp(
  `<(/?)(${BLOCK_TAG_NAMES}|${INLINE_TAG_NAMES})(?=[\\s>])`,
  'gi',
);
const COMMENT = /<!--[^]*?(?:-->|$)/g;
const CODE_SPAN = /`[^`]*`/g;

/** Removes the boundaries inside raw HTML elements, such as a `<details>` around several paragraphs. */
export function joinHtmlSpans(
  boundaries: Boundary[],
  tokens: Token[],
): Boundary[] {
  const joinedBoundaries: Boundary[] = [];
  const openersByTag = new Map<string, Boundary[]>();
  const unclosedOpeners: Boundary[] = [];

  function closeSpan(opener: Boundary, closer: Boundary): void {
    if (closer.offset - opener.offset > MAX_SPAN_LENGTH) {
      unclosedOpeners.push(opener);
      return;
    }
    joinedBoundaries.length =
      joinedBoundaries.findLastIndex(({ line }) => line <= opener.line) + 1;
  }

  function scanTags(html: string, pattern: RegExp, boundary: Boundary): void {
    for (const [, slash, name = ''] of html.matchAll(pattern)) {
      const openers = openersByTag.get(name.toLowerCase()) ?? [];
      openersByTag.set(name.toLowerCase(), openers);
      if (slash) {
        closeSpan(openers.pop() ?? boundary, boundary);
      } else {
        openers.push(boundary);
      }
    }
  }

  boundaries.forEach((boundary, index) => {
    joinedBoundaries.push(boundary);
    if (boundary.isUnclosed) {
      unclosedOpeners.push(boundary);
    }
    for (const { type, content } of tokens.slice(
      boundary.tokenIndex,
      boundaries[index + 1]?.tokenIndex,
    )) {
      if (type === 'html_block') {
        scanTags(content.replace(COMMENT, ''), ANY_TAG, boundary);
      } else if (type === 'inline' && content.includes('<')) {
        scanTags(content.replace(CODE_SPAN, ''), BLOCK_TAG, boundary);
      }
    }
  });

  const unclosedLines = new Set(
    unclosedOpeners.concat(...openersByTag.values()).map(({ line }) => line),
  );
  let joinedIndex = -1;
  for (const { line } of boundaries) {
    joinedIndex += joinedBoundaries[joinedIndex + 1]?.line === line ? 1 : 0;
    const enclosingBoundary = joinedBoundaries[joinedIndex];
    if (enclosingBoundary && unclosedLines.has(line)) {
      enclosingBoundary.isUnclosed = true;
    }
  }
  return joinedBoundaries;
}
