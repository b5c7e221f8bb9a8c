import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';

/** Returns the innermost node with one of `nodeNames` that contains or touches `offset`. */
export function findEnclosingNode(
  state: EditorState,
  offset: number,
  nodeNames: readonly string[],
): SyntaxNode | null {
  for (const side of [-1, 1] as const) {
    let node: SyntaxNode | null = syntaxTree(state).resolveInner(offset, side);
    while (node && !nodeNames.includes(node.name)) {
      node = node.parent;
    }
    if (node) {
      return node;
    }
  }
  return null;
}
