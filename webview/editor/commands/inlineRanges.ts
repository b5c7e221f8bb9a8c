import type { EditorState, Line } from '@codemirror/state';
import {
  findAncestor,
  findEnclosingNode,
  findLiteralBlock,
  findTableNode,
  listSelectedLines,
  listTouchingNodes,
  type TextRange,
} from '../markdown/syntaxContext';
import { parseLinePrefix } from './linePrefix';

/** Inline nodes that a marker cannot go into. */
export const ATOMIC_NODE_NAMES = [
  'InlineCode',
  'InlineMath',
  'Image',
  'Autolink',
  'URL',
  'WikiLink',
  'WikiEmbed',
  'FootnoteReference',
  'HTMLTag',
  'Escape',
  'Entity',
];

export const INLINE_NODE_NAMES = [
  ...ATOMIC_NODE_NAMES,
  'StrongEmphasis',
  'Emphasis',
  'Strikethrough',
  'Link',
];

/** Excludes outer whitespace, and the quote markers after an outer line break. */
export function trimRange(
  state: EditorState,
  { from, to }: TextRange,
): TextRange {
  const text = state
    .sliceDoc(from, to)
    .replace(/^\s*\n[\s>]*/, '')
    .trimStart();
  const trimmedFrom = to - text.length;
  const { length } = text.replace(/\n[\s>]*$/, '').trimEnd();
  return { from: trimmedFrom, to: trimmedFrom + length };
}

/** Grows `range` until markers at its ends would cut through no other construct. */
export function expandOverNodes(
  state: EditorState,
  range: TextRange,
): TextRange {
  for (const position of [range.from, range.to]) {
    const node = findAncestor(state, position, 0, INLINE_NODE_NAMES);
    if (!node) {
      continue;
    }
    const opener = node.firstChild;
    const closer = node.getChildren('LinkMark')[1] ?? node.lastChild;
    const isInContent =
      opener && closer && range.from >= opener.to && range.to <= closer.from;
    if (!isInContent || ATOMIC_NODE_NAMES.includes(node.name)) {
      return expandOverNodes(state, {
        from: Math.min(range.from, node.from),
        to: Math.max(range.to, node.to),
      });
    }
  }
  return range;
}

/** Returns the selected text of `line`, cell by cell in a table, without block markers and outer spaces. */
export function listLineSegments(state: EditorState, line: Line): TextRange[] {
  if (findLiteralBlock(state, line)) {
    return [];
  }
  const selection = state.selection.main;
  const closingMark = findAncestor(state, line.to, -1, ['HeaderMark']);
  const textRanges = findTableNode(state, line)
    ? listTouchingNodes(state, line, ['TableCell'])
    : [
        {
          from: parseLinePrefix(line).textFrom,
          to: closingMark?.from ?? line.to,
        },
      ];
  return textRanges
    .map(({ from, to }) =>
      trimRange(state, {
        from: Math.max(from, selection.from),
        to: Math.min(to, selection.to),
      }),
    )
    .filter(({ from, to }) => from < to);
}

/** Returns the text that an inline command applies to: the selection, or the word that the caret is inside. */
export function listTargetRanges(state: EditorState): TextRange[] {
  const selection = state.selection.main;
  if (!selection.empty) {
    return listSelectedLines(state).flatMap(line =>
      listLineSegments(state, line),
    );
  }
  const { head } = selection;
  const word =
    findEnclosingNode(state, selection, ATOMIC_NODE_NAMES) ??
    state.wordAt(head);
  return word && word.from < head && head < word.to ? [word] : [];
}
