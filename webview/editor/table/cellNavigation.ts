import type { TransactionSpec } from '@codemirror/state';
import { getCaretOffset, insertRowBelow, listCellSources } from './rowEdits';
import {
  getRow,
  getRowPrefix,
  type CellLocation,
  type Table,
} from './tableModel';
import { formatRow, getLastCell, isBlankLine } from './tableRow';

/** The header text of a table from the Insert menu. */
const PLACEHOLDER = /^Column \d$/;

/** Puts the caret after a cell's text, or selects a placeholder. A row that is too short gains the missing cells. */
export function selectCell(
  table: Table,
  rowIndex: number,
  columnIndex: number,
): TransactionSpec {
  const row = getRow(table, rowIndex);
  const cell = row.cells[columnIndex];
  if (cell) {
    const isPlaceholder = rowIndex === 0 && PLACEHOLDER.test(cell.text);
    const anchor = isPlaceholder ? cell.textFrom : cell.textTo;
    return { selection: { anchor, head: cell.textTo } };
  }
  const rowText = formatRow(listCellSources(table, row, columnIndex + 1));
  return {
    changes: { from: row.from, to: row.to, insert: rowText },
    selection: { anchor: row.from + getCaretOffset(rowText, columnIndex) },
  };
}

/** After the last cell, adds a row. */
export function selectNextCell(location: CellLocation): TransactionSpec {
  const { table, row, rowIndex, columnIndex } = location;
  if (columnIndex + 1 < Math.max(row.cells.length, table.alignments.length)) {
    return selectCell(table, rowIndex, columnIndex + 1);
  }
  return rowIndex + 1 < table.rowCount
    ? selectCell(table, rowIndex + 1, 0)
    : insertRowBelow({ ...location, columnIndex: 0 });
}

export function selectPreviousCell({
  table,
  rowIndex,
  columnIndex,
}: CellLocation): TransactionSpec {
  if (columnIndex === 0 && rowIndex > 0) {
    const { textTo } = getLastCell(getRow(table, rowIndex - 1));
    return { selection: { anchor: textTo } };
  }
  return selectCell(table, rowIndex, Math.max(columnIndex - 1, 0));
}

/**
 * Puts the caret on an empty paragraph below the table, adding only the lines that are missing.
 * Markdown reads text directly below a table as a row, so a blank line comes first.
 * Rows after the offset `from` are deleted.
 */
export function exitTable(table: Table, from = table.to): TransactionSpec {
  const { doc } = table;
  const prefix = getRowPrefix(table);
  const separator = `\n${prefix.trimEnd()}`;
  const lastLineNumber = doc.lineAt(table.to).number;
  // The separator, the paragraph, and the separator before the next block.
  const lastReusableNumber = Math.min(lastLineNumber + 3, doc.lines);
  let lineNumber = lastLineNumber;
  while (
    lineNumber < lastReusableNumber &&
    doc.line(lineNumber + 1).text.trimEnd() === prefix.trimEnd()
  ) {
    lineNumber += 1;
  }
  const { to } = doc.line(lineNumber);
  const paragraph = `${separator}\n${prefix}`;
  const hasClosingSeparator =
    lineNumber === lastLineNumber + 3 ||
    (to < doc.length && !isBlankLine(doc.line(lineNumber + 1).text));
  const insert = paragraph + (hasClosingSeparator ? separator : '');
  const isUnchanged = doc.sliceString(from, to) === insert;
  return {
    changes: isUnchanged ? [] : { from, to, insert },
    selection: { anchor: from + paragraph.length },
  };
}
