import type { TransactionSpec } from '@codemirror/state';
import {
  getRow,
  getRowPrefix,
  type CellLocation,
  type Table,
} from './tableModel';
import {
  DELIMITER_CELL,
  EMPTY_CELL,
  formatRow,
  getLastCell,
  parseRow,
  repeatCell,
  type Row,
} from './tableRow';

/**
 * Returns each cell of `row` with its padding, followed by as many of `filler` as give `minimumCount` cells.
 * A cell that lacks an outer pipe gains a space on that side.
 */
export function listCellSources(
  { doc }: Table,
  row: Row,
  minimumCount = 0,
  filler = EMPTY_CELL,
): string[] {
  const sources = row.cells.map(
    cell =>
      (cell.hasPipeBefore ? '' : ' ') +
      doc.sliceString(cell.from, cell.to) +
      (cell.hasPipeAfter ? '' : ' '),
  );
  return [...sources, ...repeatCell(filler, minimumCount - sources.length)];
}

/** Returns the offset in `rowText` of the end of a cell's text, or of the last cell's if the row is shorter. */
export function getCaretOffset(rowText: string, columnIndex: number): number {
  const row = parseRow({ from: 0, text: rowText });
  return (row.cells[columnIndex] ?? getLastCell(row)).textTo;
}

function formatEmptyRow(table: Table): string {
  return formatRow(repeatCell(EMPTY_CELL, table.alignments.length));
}

export function insertRowBelow({
  table,
  rowIndex,
  columnIndex,
}: CellLocation): TransactionSpec {
  const { to } = rowIndex === 0 ? table.delimiter : getRow(table, rowIndex);
  const lineText = getRowPrefix(table) + formatEmptyRow(table);
  return {
    changes: { from: to, insert: `\n${lineText}` },
    selection: { anchor: to + 1 + getCaretOffset(lineText, columnIndex) },
  };
}

/** Above the header, the new row becomes the header. */
export function insertRowAbove(location: CellLocation): TransactionSpec {
  const { table, rowIndex, columnIndex } = location;
  if (rowIndex > 0) {
    return insertRowBelow({ ...location, rowIndex: rowIndex - 1 });
  }
  const { header, delimiter } = table;
  const newHeaderText = formatEmptyRow(table);
  const oldHeaderText = formatRow(listCellSources(table, header));
  return {
    changes: [
      { from: header.from, to: header.to, insert: newHeaderText },
      {
        from: delimiter.to,
        insert: `\n${getRowPrefix(table)}${oldHeaderText}`,
      },
    ],
    selection: {
      anchor: header.from + getCaretOffset(newHeaderText, columnIndex),
    },
  };
}

export function deleteTable({ table }: CellLocation): TransactionSpec {
  const { from } = table.header;
  return { changes: { from, to: table.to }, selection: { anchor: from } };
}

/** Makes the first body row the header, which must have as many cells as the delimiter row. */
function deleteHeader({ table, columnIndex }: CellLocation): TransactionSpec {
  const { header, delimiter, alignments } = table;
  const bodyRow = getRow(table, 1);
  const headerText = formatRow(
    listCellSources(table, bodyRow, alignments.length),
  );
  const delimiterText = formatRow(
    listCellSources(table, delimiter, bodyRow.cells.length, DELIMITER_CELL),
  );
  return {
    changes: {
      from: header.from,
      to: bodyRow.to,
      insert: `${headerText}\n${getRowPrefix(table)}${delimiterText}`,
    },
    selection: {
      anchor: header.from + getCaretOffset(headerText, columnIndex),
    },
  };
}

export function deleteRow(location: CellLocation): TransactionSpec {
  const { table, row, rowIndex, columnIndex } = location;
  if (rowIndex === 0) {
    return table.rowCount > 1 ? deleteHeader(location) : deleteTable(location);
  }
  const isLastRow = rowIndex === table.rowCount - 1;
  const adjacentRow = getRow(table, rowIndex + (isLastRow ? -1 : 1));
  const { textTo } = adjacentRow.cells[columnIndex] ?? getLastCell(adjacentRow);
  const from = row.lineFrom - 1;
  return {
    changes: { from, to: row.to },
    selection: { anchor: isLastRow ? textTo : textTo - (row.to - from) },
  };
}
