import type { EditorSelection, EditorState, Text } from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';
import { clampNumber } from '../../../src/utils/clampNumber';
import type { EditedCell } from './cellRepair';
import { findTable, getRowPrefix, listRows, type Table } from './tableModel';
import {
  getCellAt,
  getEditableEnd,
  getLinePrefix,
  isBlankLine,
  type Cell,
} from './tableRow';

/** A change that lies inside `cell`, or outside every table if `cell` is absent. */
export interface SafeChange extends TextChange {
  cell?: EditedCell;
}

function joinLines(text: string): string {
  return text.replace(/^\n+|\n+$/g, '').replace(/\n+/g, ' ');
}

function isInsideEscapedPipe(doc: Text, offset: number): boolean {
  return doc.sliceString(offset - 1, offset + 1) === '\\|';
}

function listAffectedCells(
  { main }: EditorSelection,
  table: Table,
  { from, to }: TextChange,
): Cell[] {
  const cells = listRows(table, from, to).flatMap(row =>
    row.cells.slice(
      row.cells.indexOf(getCellAt(row, from)),
      row.cells.indexOf(getCellAt(row, to)) + 1,
    ),
  );
  // A deletion by word or by line reaches from the caret to its cell's edge at most.
  const caretCell = cells.find(
    cell => main.empty && cell.from <= main.head && main.head <= cell.to,
  );
  return caretCell ? [caretCell] : cells;
}

/** Returns the part of `change` that lies in each cell's text. The first cell takes the inserted text. */
function splitByCell(
  { doc, selection }: EditorState,
  table: Table,
  change: TextChange,
): SafeChange[] {
  return listAffectedCells(selection, table, change).map((cell, index) => {
    const end = getEditableEnd(cell, selection.main.head);
    let from = clampNumber(change.from, cell.textFrom, end);
    let to = clampNumber(change.to, cell.textFrom, end);
    if (from < to) {
      from -= isInsideEscapedPipe(doc, from) ? 1 : 0;
      to += isInsideEscapedPipe(doc, to) ? 1 : 0;
    }
    const insert = index === 0 ? joinLines(change.insert) : '';
    return { from, to, insert, cell };
  });
}

/** Returns the part of `change` above `table`, without the line break that starts the header. */
function restrictAbove({ doc, from }: Table, change: TextChange): SafeChange {
  const lineStart = doc.sliceString(doc.lineAt(change.from).from, change.from);
  const isLineEmpty = /(?:^|\n)$/.test(lineStart + change.insert);
  return { ...change, to: isLineEmpty ? from : from - 1 };
}

/** Returns the part of `change` below `table`. Text on the line directly below would become a row. */
function restrictBelow(table: Table, change: TextChange): SafeChange {
  const { doc } = table;
  const { to, insert } = change;
  const separator = doc.lineAt(table.to + 1);
  if (insert !== '') {
    const isText = /^[^\n|]/.test(insert.slice(getLinePrefix(insert).length));
    const lineStart = doc.sliceString(separator.from, change.from);
    const prefix = lineStart === '' ? '' : getRowPrefix(table);
    return { ...change, insert: isText ? `\n${prefix}${insert}` : insert };
  }
  const nextLineNumber = Math.min(doc.lineAt(to).number + 1, doc.lines);
  const followingText = doc.sliceString(to, doc.line(nextLineNumber).to);
  const separatorEnd = isBlankLine(separator.text) ? separator.to : table.to;
  const start = /[^\s>]/.test(followingText) ? separatorEnd + 1 : table.to;
  return { from: clampNumber(start, change.from, to), to, insert };
}

/** Returns the table at `position` unless `change` replaces it whole, or requotes or indents it whole. */
function findProtectedTable(
  state: EditorState,
  position: number,
  { from, to }: TextChange,
): Table | null {
  const table = findTable(state, position);
  if (!table || (from <= table.header.from && to >= table.to)) {
    return null;
  }
  const line = state.doc.lineAt(from);
  const prefixEnd = Math.max(
    line.from + getLinePrefix(line.text).length,
    table.header.from,
  );
  const { main } = state.selection;
  const isSelectionOutside =
    main.from > table.to ||
    main.from < table.from ||
    (main.from === table.from && main.to >= table.to);
  return isSelectionOutside && from >= table.from && to <= prefixEnd
    ? null
    : table;
}

/** Returns the table directly above the blank line at `position`. */
export function findTableAbove(
  state: EditorState,
  position: number,
): Table | null {
  const line = state.doc.lineAt(position);
  return line.number > 1 && isBlankLine(line.text)
    ? findTable(state, line.from - 1)
    : null;
}

/** Splits `change` into changes that leave every cell border in place. The first one takes the inserted text. */
export function protectBorders(
  state: EditorState,
  change: TextChange,
): SafeChange[] {
  const startTable = findProtectedTable(state, change.from, change);
  if (startTable && change.to <= startTable.to) {
    return splitByCell(state, startTable, change);
  }

  const deletion = { ...change, insert: '' };
  const tableAbove = startTable ?? findTableAbove(state, change.from);
  const endTable = findProtectedTable(state, change.to, change);
  let outerChange = startTable ? deletion : change;
  if (tableAbove) {
    outerChange = restrictBelow(tableAbove, outerChange);
  }
  if (endTable) {
    outerChange = restrictAbove(endTable, outerChange);
  }
  return [
    ...(startTable ? splitByCell(state, startTable, change) : []),
    outerChange,
    ...(endTable ? splitByCell(state, endTable, deletion) : []),
  ];
}
