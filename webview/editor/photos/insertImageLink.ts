import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { findEnclosingNode } from '../markdown/findEnclosingNode';

const SINGLE_LINE_CONTEXTS = ['Table', 'ListItem', 'Blockquote'];

/** Links `target` after the selection: on its own line, unless a line break would end the enclosing block. */
export function insertImageLink(
  state: EditorState,
  target: string,
): TransactionSpec {
  const { to: offset } = state.selection.main;
  const line = state.doc.lineAt(offset);
  const link = `![](${target})`;
  const insert = findEnclosingNode(state, offset, SINGLE_LINE_CONTEXTS)
    ? link
    : `${offset > line.from ? '\n\n' : ''}${link}${offset < line.to ? '\n\n' : '\n'}`;
  return {
    changes: { from: offset, insert },
    selection: { anchor: offset + insert.length },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}
