import type { Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { findCell, type CellLocation } from './tableModel';

/** The outline follows the table's rounded corners, which would otherwise clip it. */
function formatOutlineStyle({
  table,
  rowIndex,
  columnIndex,
}: CellLocation): string {
  const isTop = rowIndex === 0;
  const isBottom = rowIndex === table.rowCount - 1;
  const isLeft = columnIndex === 0;
  const isRight = columnIndex === table.alignments.length - 1;
  const radii = [
    isTop && isLeft,
    isTop && isRight,
    isBottom && isRight,
    isBottom && isLeft,
  ].map(isTableCorner =>
    isTableCorner ? 'var(--cornerRadius)' : 'var(--cellRadius)',
  );
  return `--activeColumn: ${columnIndex + 1}; --outlineRadius: ${radii.join(' ')}`;
}

/** The row draws the outline, so that no text node is replaced under a finger or an IME. */
const cellOutline = EditorView.decorations.compute(
  ['doc', 'selection'],
  state => {
    const location = findCell(state);
    const { from, to } = state.selection.main;
    if (!location || from < location.cell.from || to > location.cell.to) {
      return Decoration.none;
    }
    return Decoration.set(
      Decoration.line({
        class: 'cm-tableActiveRow',
        attributes: { style: formatOutlineStyle(location) },
      }).range(location.row.lineFrom),
    );
  },
);

/** Scrolls a wide table sideways to the whole cell. CodeMirror then scrolls to the caret as usual. */
const cellScrolling = EditorView.scrollHandler.of((view, { head }) => {
  const cell = view
    .domAtPos(head, -1)
    .node.parentElement?.closest('.cm-tableCell');
  const frame = cell?.closest('.cm-table');
  if (cell && frame && cell.clientWidth <= frame.clientWidth) {
    const { left, right } = cell.getBoundingClientRect();
    const frameLeft = frame.getBoundingClientRect().left + frame.clientLeft;
    frame.scrollLeft +=
      Math.min(left - frameLeft, 0) +
      Math.max(right - frameLeft - frame.clientWidth, 0);
  }
  return false;
});

export const activeCell: Extension = [cellOutline, cellScrolling];
