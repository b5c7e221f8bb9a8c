import type { Token } from 'markdown-it';
import type { Boundary } from '../markdown/ParseEnvironment';

/** An element around more text than this is ignored, so that its content still renders in parts. */
const MAX_SPAN_LENGTH = 150_000;

const CONTAINER_TAG =
  /<(\/?)(a|article|aside|b|blockquote|center|del|details|div|dl|em|figure|h[1-6]|i|ol|s|section|small|span|strong|sub|summary|sup|table|ul)(?=[\s>])/gi;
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

  function scanTags(html: string, boundary: Boundary): void {
    for (const [, slash, name = ''] of html.matchAll(CONTAINER_TAG)) {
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
        scanTags(content.replace(COMMENT, ''), boundary);
      } else if (type === 'inline' && content.includes('<')) {
        scanTags(content.replace(CODE_SPAN, ''), boundary);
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
