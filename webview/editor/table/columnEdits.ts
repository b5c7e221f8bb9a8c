import { ChangeSet, type TransactionSpec } from '@codemirror/state';
import { deleteTable, getCaretOffset, listCellSources } from './rowEdits';
import {
  listRows,
  type CellLocation,
  type ColumnAlignment,
} from './tableModel';
import { DELIMITER_CELL, EMPTY_CELL, formatRow, type Row } from './tableRow';

/** Rewrites each row that reaches the column at `location`, and selects `newColumnIndex` in the caret's row. */
function rewriteRows(
  { table, row: caretRow, columnIndex }: CellLocation,
  newColumnIndex: number,
  getNewSources: (row: Row) => string[],
): TransactionSpec {
  const changes = ChangeSet.of(
    [table.delimiter, ...listRows(table)]
      .filter(row => columnIndex < row.cells.length)
      .map(row => ({
        from: row.from,
        to: row.to,
        insert: formatRow(getNewSources(row)),
      })),
    table.doc.length,
  );
  const caretOffset = getCaretOffset(
    formatRow(getNewSources(caretRow)),
    newColumnIndex,
  );
  return {
    changes,
    selection: { anchor: changes.mapPos(caretRow.from) + caretOffset },
  };
}

export function insertColumn(
  location: CellLocation,
  side: 'before' | 'after',
): TransactionSpec {
  const { table, columnIndex } = location;
  const newIndex = side === 'before' ? columnIndex : columnIndex + 1;
  return rewriteRows(location, newIndex, row => {
    const sources = listCellSources(table, row);
    const newSource = row === table.delimiter ? DELIMITER_CELL : EMPTY_CELL;
    return sources.toSpliced(newIndex, 0, newSource);
  });
}

export function deleteColumn(location: CellLocation): TransactionSpec {
  const { table, columnIndex } = location;
  if (columnIndex === 0 && table.alignments.length === 1) {
    return deleteTable(location);
  }
  return rewriteRows(location, columnIndex, row =>
    row.cells.length === 1
      ? [EMPTY_CELL]
      : listCellSources(table, row).toSpliced(columnIndex, 1),
  );
}

/** Changes one cell of the delimiter row, keeping its width where the colons fit. */
export function alignColumn(
  { table, columnIndex }: CellLocation,
  alignment: ColumnAlignment,
): TransactionSpec {
  const cell = table.delimiter.cells[columnIndex];
  if (!cell) {
    return {};
  }
  const start = alignment === 'right' ? '' : ':';
  const end = alignment === 'left' ? '' : ':';
  const dashCount = Math.max(cell.text.length - start.length - end.length, 1);
  return {
    changes: {
      from: cell.textFrom,
      to: cell.textTo,
      insert: start + '-'.repeat(dashCount) + end,
    },
  };
}
