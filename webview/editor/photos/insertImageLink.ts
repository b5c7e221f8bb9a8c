import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { findTouchingNode } from '../markdown/syntaxContext';

const SINGLE_LINE_CONTEXTS = ['Table', 'ListItem', 'Blockquote'];
const RAW_BLOCKS = ['FencedCode', 'CodeBlock', 'BlockMath', 'FrontMatter'];

function planInsertion(
  state: EditorState,
  link: string,
): { from: number; insert: string } {
  const { to: caret } = state.selection.main;
  const line = state.doc.lineAt(caret);
  const rawBlock = findTouchingNode(state, caret, RAW_BLOCKS);
  if (!rawBlock && findTouchingNode(state, caret, SINGLE_LINE_CONTEXTS)) {
    return { from: caret, insert: link };
  }
  if (!rawBlock && caret === line.from) {
    return {
      from: caret,
      insert: line.length > 0 ? `${link}\n\n` : `${link}\n`,
    };
  }
  return { from: (rawBlock ?? line).to, insert: `\n\n${link}\n` };
}

/** Links `target` on a line of its own, unless a line break would end the block at the caret. */
export function insertImageLink(
  state: EditorState,
  target: string,
): TransactionSpec {
  const changes = planInsertion(state, `![](${target})`);
  return {
    changes,
    selection: { anchor: changes.from + changes.insert.length },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}
