import { syntaxTree } from '@codemirror/language';
import type { EditorState, Line } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';

export interface TextRange {
  from: number;
  to: number;
}

/** Blocks in which Markdown markers are ordinary text. */
const LITERAL_BLOCK_NAMES = [
  'FencedCode',
  'CodeBlock',
  'BlockMath',
  'FrontMatter',
  'HTMLBlock',
  'CommentBlock',
  'HorizontalRule',
  'LinkReference',
];

/**
 * Returns the innermost node around `position` whose name is in `names`. With
 * `side` -1 the node may end at `position`, and with 1 it may start there.
 */
export function findAncestor(
  state: EditorState,
  position: number,
  side: -1 | 0 | 1,
  names: readonly string[],
): SyntaxNode | null {
  let node: SyntaxNode | null = syntaxTree(state).resolve(position, side);
  while (node && !names.includes(node.name)) {
    node = node.parent;
  }
  return node;
}

/** Returns the innermost node with a name in `names` that contains or touches `position`. */
export function findTouchingNode(
  state: EditorState,
  position: number,
  names: readonly string[],
): SyntaxNode | null {
  return (
    findAncestor(state, position, -1, names) ??
    findAncestor(state, position, 1, names)
  );
}

/** Returns a node that covers `range`. An empty range at a node's edge is outside it. */
export function findEnclosingNode(
  state: EditorState,
  { from, to }: TextRange,
  names: readonly string[],
): SyntaxNode | null {
  const node = findAncestor(state, from, from === to ? 0 : 1, names);
  return node && node.to >= to ? node : null;
}

/** Returns the outermost nodes with a name in `names` that overlap or touch `range`. */
export function listTouchingNodes(
  state: EditorState,
  { from, to }: TextRange,
  names: readonly string[],
): SyntaxNode[] {
  const nodes: SyntaxNode[] = [];
  syntaxTree(state).iterate({
    from,
    to,
    enter: cursor => {
      const isListed = names.includes(cursor.name);
      if (isListed) {
        nodes.push(cursor.node);
      }
      return !isListed;
    },
  });
  return nodes;
}

/** Ignores the rule or code fence that an empty span at the caret, "****" or "~~~~", parses as. */
export function findLiteralBlock(
  state: EditorState,
  line: Line,
): SyntaxNode | null {
  const block = findAncestor(state, line.to, -1, LITERAL_BLOCK_NAMES);
  const { head } = state.selection.main;
  const isEmptySpan =
    block !== null &&
    line.from <= block.from &&
    block.from < head &&
    head < line.to &&
    ['****', '~~~~'].includes(state.sliceDoc(head - 2, head + 2));
  return isEmptySpan ? null : block;
}

export function isInLiteralBlock(state: EditorState): boolean {
  const { from, to } = state.selection.main;
  const block = findLiteralBlock(state, state.doc.lineAt(from));
  return block !== null && block.to >= to;
}

export function findTableNode(
  state: EditorState,
  line: Line,
): SyntaxNode | null {
  return findAncestor(state, line.to, -1, ['Table']);
}

/** Returns whether `line` can have a heading, list or quote marker of its own. */
export function isProseLine(state: EditorState, line: Line): boolean {
  return !findLiteralBlock(state, line) && !findTableNode(state, line);
}

/** Omits a last line of which nothing is selected. */
export function listSelectedLines({ doc, selection }: EditorState): Line[] {
  const { from, to } = selection.main;
  const firstNumber = doc.lineAt(from).number;
  const lastNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_line, index) =>
    doc.line(firstNumber + index),
  );
}
