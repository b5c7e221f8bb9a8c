import type { EditorState, TransactionSpec } from '@codemirror/state';
import { exitTable, selectCell } from './cellNavigation';
import { getCaretOffset, insertRowBelow } from './rowEdits';
import { markStructural } from './tableCommands';
import { findBlockNode, findCell, type CellLocation } from './tableModel';
import {
  DELIMITER_CELL,
  EMPTY_CELL,
  formatRow,
  getLinePrefix,
  isBlankLine,
  parseRow,
  repeatCell,
} from './tableRow';

/** Moves down the column. The last row gains a row below it or, if it is empty, gives way to a paragraph. */
function selectCellBelow(location: CellLocation): TransactionSpec {
  const { table, row, rowIndex, columnIndex } = location;
  const lastColumnIndex = table.alignments.length - 1;
  if (rowIndex + 1 < table.rowCount) {
    return selectCell(
      table,
      rowIndex + 1,
      Math.min(columnIndex, lastColumnIndex),
    );
  }
  if (rowIndex > 0 && row.cells.every(cell => cell.text === '')) {
    return exitTable(table, row.lineFrom - 1);
  }
  return insertRowBelow({
    ...location,
    columnIndex: columnIndex < lastColumnIndex ? columnIndex : 0,
  });
}

/** Completes a table if the caret ends a paragraph line such as "| Item | Cost |". */
function startTable(state: EditorState): TransactionSpec | null {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const paragraph =
    empty && head === line.to && findBlockNode(state, head, 'Paragraph');
  if (!paragraph) {
    return null;
  }
  const prefixLength = Math.max(
    paragraph.from - line.from,
    getLinePrefix(line.text).length,
  );
  const { cells } = parseRow(line, prefixLength);
  // Prose can hold a pipe, but does not start with one.
  if (!cells[0].hasPipeBefore || !cells[0].hasPipeAfter) {
    return null;
  }

  const prefix = line.text.slice(0, prefixLength).replace(/[^>\t]/g, ' ');
  const delimiter = formatRow(repeatCell(DELIMITER_CELL, cells.length));
  const emptyRow = formatRow(repeatCell(EMPTY_CELL, cells.length));
  const beforeRow = `\n${prefix}${delimiter}\n${prefix}`;
  const isTextBelow =
    head < state.doc.length && !isBlankLine(state.doc.lineAt(head + 1).text);
  const separator = isTextBelow ? `\n${prefix.trimEnd()}` : '';
  return {
    changes: { from: head, insert: beforeRow + emptyRow + separator },
    selection: {
      anchor: head + beforeRow.length + getCaretOffset(emptyRow, 0),
    },
  };
}

/** Returns what Enter does in a cell or after a typed header row, or null elsewhere. */
export function createEnterSpec(state: EditorState): TransactionSpec | null {
  const location = findCell(state);
  const { anchor } = state.selection.main;
  const isInTable =
    location && anchor >= location.row.lineFrom && anchor <= location.row.to;
  const spec = isInTable ? selectCellBelow(location) : startTable(state);
  return spec && markStructural(spec);
}
