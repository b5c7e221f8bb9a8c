import { Prec, type Extension } from '@codemirror/state';
import { keymap, type EditorView, type KeyBinding } from '@codemirror/view';
import { selectPreviousCell } from './cellNavigation';
import { createEnterSpec } from './enterKey';
import { createCellCommand, tableCommands } from './tableCommands';
import { findCell, getRow, type CellLocation } from './tableModel';
import { getLastCell, type Cell } from './tableRow';

function runEnter(view: EditorView): boolean {
  const spec = createEnterSpec(view.state);
  if (spec) {
    view.dispatch(spec);
  }
  return spec !== null;
}

/** Returns the position one visual line from the caret, if `cell` wraps onto such a line. */
function findWrappedPosition(
  view: EditorView,
  cell: Cell,
  direction: 1 | -1,
): number | null {
  const { head, assoc } = view.state.selection.main;
  const caret = view.coordsAtPos(head, head >= cell.textTo ? -1 : assoc || 1);
  const edge =
    direction > 0
      ? view.coordsAtPos(cell.textTo, -1)
      : view.coordsAtPos(cell.textFrom, 1);
  if (!caret || !edge) {
    return null;
  }
  const hasLine =
    direction > 0 ? edge.top >= caret.bottom : edge.bottom <= caret.top;
  const y = (caret.top + caret.bottom) / 2 + direction * view.defaultLineHeight;
  return hasLine ? view.posAtCoords({ x: caret.left, y }) : null;
}

/** Returns the position in the same column of the adjacent row, or on the line beside the table. */
function findAdjacentRowPosition(
  { table, rowIndex, columnIndex }: CellLocation,
  direction: 1 | -1,
): number | null {
  const adjacentIndex = rowIndex + direction;
  if (adjacentIndex < 0) {
    return table.from > 0 ? table.from - 1 : null;
  }
  if (adjacentIndex === table.rowCount) {
    return table.to < table.doc.length ? table.to + 1 : null;
  }
  const row = getRow(table, adjacentIndex);
  return (row.cells[columnIndex] ?? getLastCell(row)).textTo;
}

/** CodeMirror's own motion assumes that a line's text flows top to bottom, not in columns. */
function moveVertically(view: EditorView, direction: 1 | -1): boolean {
  const location = view.state.selection.main.empty && findCell(view.state);
  if (!location) {
    return false;
  }
  const anchor =
    findWrappedPosition(view, location.cell, direction) ??
    findAdjacentRowPosition(location, direction);
  if (anchor !== null) {
    view.dispatch({ selection: { anchor }, scrollIntoView: true });
  }
  return true;
}

function bindCellEdge(key: string, edge: 'textFrom' | 'textTo'): KeyBinding {
  function moveHead(view: EditorView, anchor?: number): boolean {
    const head = findCell(view.state)?.cell[edge];
    if (head !== undefined) {
      view.dispatch({
        selection: { anchor: anchor ?? head, head },
        scrollIntoView: true,
      });
    }
    return head !== undefined;
  }
  return {
    key,
    run: view => moveHead(view),
    shift: view => moveHead(view, view.state.selection.main.anchor),
  };
}

export const tableKeymap: Extension = Prec.highest(
  keymap.of([
    {
      key: 'Tab',
      run: tableCommands.selectNextCell,
      shift: createCellCommand(selectPreviousCell),
    },
    { key: 'Enter', run: runEnter, shift: runEnter },
    { key: 'Mod-Enter', run: tableCommands.exitTable },
    { key: 'ArrowUp', run: view => moveVertically(view, -1) },
    { key: 'ArrowDown', run: view => moveVertically(view, 1) },
    bindCellEdge('Home', 'textFrom'),
    bindCellEdge('End', 'textTo'),
  ]),
);
