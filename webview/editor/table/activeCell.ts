import type { Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { findCell } from './tableModel';

/** The row draws the outline, so that no text node is replaced under a finger or an IME. */
export const activeCell: Extension = EditorView.decorations.compute(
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
        attributes: { style: `--activeColumn: ${location.columnIndex + 1}` },
      }).range(location.row.lineFrom),
    );
  },
);
