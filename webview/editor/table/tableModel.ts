import { ensureSyntaxTree, syntaxTree } from '@codemirror/language';
import type { EditorState, Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { getCellAt, parseRow, type Cell, type Row } from './tableRow';

export type ColumnAlignment = 'left' | 'center' | 'right';

export interface Table {
  doc: Text;
  /** `from` and `to` enclose whole lines. */
  from: number;
  to: number;
  header: Row;
  headerLineNumber: number;
  delimiter: Row;
  /** Counts the header, which is row 0, and not the delimiter row. */
  rowCount: number;
  /** One entry per column; null where the delimiter row sets no alignment. */
  alignments: (ColumnAlignment | null)[];
}

export interface CellLocation {
  table: Table;
  row: Row;
  rowIndex: number;
  cell: Cell;
  columnIndex: number;
  alignment: ColumnAlignment | null;
}

function parseAlignment({ text }: Cell): ColumnAlignment | null {
  if (text.endsWith(':')) {
    return text.startsWith(':') ? 'center' : 'right';
  }
  return text.startsWith(':') ? 'left' : null;
}

/** `range` is that of a Table node, which starts after the header line's prefix. */
export function readTable(
  doc: Text,
  range: { from: number; to: number },
): Table {
  const headerLine = doc.lineAt(range.from);
  const lastLine = doc.lineAt(range.to);
  const delimiter = parseRow(doc.line(headerLine.number + 1));
  return {
    doc,
    from: headerLine.from,
    to: lastLine.to,
    header: parseRow(headerLine, range.from - headerLine.from),
    headerLineNumber: headerLine.number,
    delimiter,
    rowCount: lastLine.number - headerLine.number,
    alignments: delimiter.cells.map(parseAlignment),
  };
}

/** Returns the block named `nodeName` that holds the end of the line at `position`. */
export function findBlockNode(
  state: EditorState,
  position: number,
  nodeName: string,
): SyntaxNode | null {
  const line = state.doc.lineAt(position);
  // Far into a large file, only a likely row is worth waiting for the parser.
  const ensuredTree = line.text.includes('|')
    ? ensureSyntaxTree(state, line.to)
    : null;
  const tree = ensuredTree ?? syntaxTree(state);
  let node: SyntaxNode | null = tree.resolve(line.to, -1);
  while (node && node.name !== nodeName) {
    node = node.parent;
  }
  return node;
}

export function findTable(state: EditorState, position: number): Table | null {
  const node = findBlockNode(state, position, 'Table');
  return node && readTable(state.doc, node);
}

export function getRow(table: Table, rowIndex: number): Row {
  return rowIndex === 0
    ? table.header
    : parseRow(table.doc.line(table.headerLineNumber + rowIndex + 1));
}

/** The delimiter row counts as part of the header. */
function getRowIndexAt(table: Table, position: number): number {
  const lineNumber = table.doc.lineAt(position).number;
  return Math.max(lineNumber - table.headerLineNumber - 1, 0);
}

/** Returns the rows on the lines from `from` to `to`, by default all of them. */
export function listRows(
  table: Table,
  from = table.from,
  to = table.to,
): Row[] {
  const firstIndex = getRowIndexAt(table, from);
  const lastIndex = getRowIndexAt(table, Math.min(to, table.to));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    getRow(table, firstIndex + offset),
  );
}

/** Returns the prefix that keeps a new line in the table's quote or list item. */
export function getRowPrefix({ doc, delimiter }: Table): string {
  return doc.sliceString(delimiter.lineFrom, delimiter.from);
}

/** Returns the cell nearest to `position`, by default the caret, or null outside a table. */
export function findCell(
  state: EditorState,
  position = state.selection.main.head,
): CellLocation | null {
  const table = findTable(state, position);
  if (!table) {
    return null;
  }
  const { delimiter, alignments } = table;
  const rowIndex = getRowIndexAt(table, position);
  const isInDelimiter = rowIndex === 0 && position >= delimiter.lineFrom;
  const row = isInDelimiter ? delimiter : getRow(table, rowIndex);
  const cell = getCellAt(row, position);
  const columnIndex = row.cells.indexOf(cell);
  const alignment = alignments[columnIndex] ?? null;
  return { table, row, rowIndex, cell, columnIndex, alignment };
}
