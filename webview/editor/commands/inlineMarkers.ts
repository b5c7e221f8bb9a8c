import type { ChangeSpec, EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { listTouchingNodes, type TextRange } from '../markdown/syntaxContext';
import { expandOverNodes, trimRange } from './inlineRanges';

export interface InlineStyle {
  nodeName: string;
  marker: string;
}

function isLetterAt(state: EditorState, position: number): boolean {
  return /[\p{L}\p{N}]/u.test(state.sliceDoc(position, position + 1));
}

/** Returns the range between the opening and the closing marker of `node`. */
export function getContentRange(node: SyntaxNode): TextRange {
  return {
    from: node.firstChild?.to ?? node.from,
    to: node.lastChild?.from ?? node.to,
  };
}

/** Returns a run of backticks that is longer than any in `code`. */
export function createCodeFence(code: string, minLength: number): string {
  let fence = '`'.repeat(minLength);
  while (code.includes(fence)) {
    fence += '`';
  }
  return fence;
}

/** CommonMark ignores an emphasis marker that has a letter outside it and punctuation inside. */
export function excludeEdgePunctuation(
  state: EditorState,
  range: TextRange,
): TextRange {
  let { from, to } = range;
  const isPunctuationAt = (position: number) =>
    /[\p{P}\p{S}\s]/u.test(state.sliceDoc(position, position + 1));
  if (isLetterAt(state, from - 1)) {
    while (from < to && isPunctuationAt(from)) {
      from += 1;
    }
  }
  if (isLetterAt(state, to)) {
    while (from < to && isPunctuationAt(to - 1)) {
      to -= 1;
    }
  }
  return { from, to };
}

/** Wraps `target` in markers, and joins it with spans of the same style that it touches. */
export function addMarkers(
  state: EditorState,
  target: TextRange,
  { nodeName, marker }: InlineStyle,
): ChangeSpec {
  const isCode = nodeName === 'InlineCode';
  const range = expandOverNodes(state, target);
  const nodes = listTouchingNodes(state, range, [nodeName]);
  const from = Math.min(range.from, nodes[0]?.from ?? range.from);
  const to = Math.max(range.to, nodes.at(-1)?.to ?? range.to);
  const delimiter =
    isCode && nodes.length === 0
      ? createCodeFence(state.sliceDoc(from, to), 1)
      : marker;
  const padding = delimiter === marker ? '' : ' ';
  return [
    { from, insert: delimiter + padding },
    nodes.map(node => removeMarkers(state, node, node)),
    { from: to, insert: padding + delimiter },
  ];
}

function fitKeptRange(state: EditorState, range: TextRange): TextRange {
  const text = excludeEdgePunctuation(state, trimRange(state, range));
  return text.from < text.to ? expandOverNodes(state, text) : text;
}

/** Removes the style of `node` from `target`. The text of `node` on each side of `target` keeps it. */
export function removeMarkers(
  state: EditorState,
  target: TextRange,
  node: SyntaxNode,
): ChangeSpec {
  const content = getContentRange(node);
  // A marker cannot go inside a nested construct.
  const from = node.enter(target.from, 0)?.from ?? target.from;
  const to = node.enter(target.to, 0)?.to ?? target.to;
  const before = fitKeptRange(state, { from: content.from, to: from });
  const after = fitKeptRange(state, { from: to, to: content.to });
  const text = trimRange(state, content);
  const opener = { from: node.from, to: text.from };
  const closer = { from: text.to, to: node.to };
  const marker = state.sliceDoc(node.from, content.from);

  function splitSpan(position: number, keptMarker: TextRange): ChangeSpec {
    const isInWord =
      isLetterAt(state, position - 1) && isLetterAt(state, position);
    if (!isInWord || !marker.includes('_')) {
      return { from: position, insert: marker };
    }
    // An underscore inside a word is not a marker.
    const insert = '*'.repeat(marker.length);
    return [
      { from: position, insert },
      { ...keptMarker, insert },
    ];
  }

  return [
    before.from < before.to ? splitSpan(before.to, opener) : opener,
    after.from < after.to ? splitSpan(after.from, closer) : closer,
  ];
}
