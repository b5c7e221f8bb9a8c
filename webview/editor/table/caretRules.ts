import {
  EditorSelection,
  EditorState,
  type Extension,
  type Transaction,
} from '@codemirror/state';
import { isComposition } from './compositionRepair';
import { findCell, getRow, type CellLocation, type Table } from './tableModel';
import { getEditableEnd, getLastCell } from './tableRow';

/** Returns the start of the row after `rowIndex`, or of the line after the table. */
function getNextRowStart(table: Table, rowIndex: number): number | undefined {
  if (rowIndex + 1 < table.rowCount) {
    return getRow(table, rowIndex + 1).cells[0].textFrom;
  }
  return table.to < table.doc.length ? table.to + 1 : undefined;
}

/** Returns the end of the row before `rowIndex`, or of the line before the table. */
function getPreviousRowEnd(table: Table, rowIndex: number): number | undefined {
  if (rowIndex > 0) {
    return getLastCell(getRow(table, rowIndex - 1)).textTo;
  }
  return table.from > 0 ? table.from - 1 : undefined;
}

/** Returns the position for a caret that `transaction` puts at `head`, in or beside the cell at `location`. */
function placeCaret(
  transaction: Transaction,
  { table, row, rowIndex, cell, columnIndex }: CellLocation,
  head: number,
): number {
  const oldHead = transaction.startState.selection.main.head;
  // A pointer or a native selection handle does not ask to scroll.
  const isKeyMove =
    transaction.isUserEvent('select') && transaction.scrollIntoView;

  if (row === table.delimiter) {
    const below = head > oldHead ? getNextRowStart(table, 0) : undefined;
    return below ?? getLastCell(table.header).textTo;
  }
  if (head < cell.textFrom) {
    const previous =
      row.cells[columnIndex - 1]?.textTo ?? getPreviousRowEnd(table, rowIndex);
    const isLeaving = isKeyMove && oldHead === cell.textFrom;
    return isLeaving ? (previous ?? cell.textFrom) : cell.textFrom;
  }
  if (head > cell.textTo) {
    if (transaction.docChanged) {
      return getEditableEnd(cell, head);
    }
    const next =
      row.cells[columnIndex + 1]?.textFrom ?? getNextRowStart(table, rowIndex);
    const isLeaving = isKeyMove && oldHead >= cell.textTo && oldHead < head;
    return isLeaving ? (next ?? cell.textTo) : cell.textTo;
  }
  if (table.doc.sliceString(head - 1, head + 1) === '\\|') {
    return head > oldHead ? head + 1 : head - 1;
  }
  return head;
}

/** Keeps the caret in the text of a cell, off the pipes, the padding and the delimiter row. */
export const caretRules: Extension = EditorState.transactionFilter.of(
  transaction => {
    const { head, empty, assoc } = transaction.newSelection.main;
    if (!transaction.selection || !empty || isComposition(transaction)) {
      return transaction;
    }
    const location = findCell(
      transaction.docChanged ? transaction.state : transaction.startState,
      head,
    );
    if (!location) {
      return transaction;
    }
    const position = placeCaret(transaction, location, head);
    // Directly before a pipe, a caret that leans forward is drawn in the next cell.
    const isInNextCell = head === location.cell.to && assoc >= 0;
    if (position === head && !isInNextCell) {
      return transaction;
    }
    const selection = EditorSelection.create([
      EditorSelection.cursor(position, -1),
    ]);
    return [transaction, { selection, sequential: true }];
  },
);
