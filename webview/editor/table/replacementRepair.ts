import { ensureSyntaxTree } from '@codemirror/language';
import { Facet, type ChangeSet, type EditorState } from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';
import { listEditRepairs } from './cellRepair';
import { findCell } from './tableModel';

export const isGridEnabled = Facet.define<boolean, boolean>({
  combine: values => values.includes(true),
});

/**
 * Returns the insertions that keep the grid's cells intact after `changes` has replaced `matches`.
 * A match that includes a cell border is a deliberate edit of the row, and gets none.
 */
export function listReplacementRepairs(
  state: EditorState,
  matches: { from: number; to: number }[],
  replacement: string,
  changes: ChangeSet,
): TextChange[] {
  const lastMatch = matches.at(-1);
  if (
    !lastMatch ||
    !state.facet(isGridEnabled) ||
    !/\||\\$/.test(replacement)
  ) {
    return [];
  }
  // With a time limit, a table beyond the parsed range would be missed.
  ensureSyntaxTree(state, state.doc.lineAt(lastMatch.to).to, Infinity);
  const cells = matches.flatMap(({ from, to }) => {
    const cell = findCell(state, from)?.cell;
    return cell && cell.from <= from && to <= cell.to ? [cell] : [];
  });
  return listEditRepairs(state, changes, cells);
}
