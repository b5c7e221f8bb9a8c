import type { Range } from '@codemirror/state';
import { Decoration } from '@codemirror/view';
import type { ColumnAlignment, Table } from './tableModel';
import { getEditableEnd, getLastCell, type Cell, type Row } from './tableRow';
import { MissingCellWidget, PaddingWidget } from './tableWidgets';

function createCellMark(modifier: string, isFirst: boolean): Decoration {
  return Decoration.mark({
    class: `cm-tableCell cm-tableCell-${modifier}`,
    attributes: { dir: 'auto' },
    inclusiveStart: isFirst,
    inclusiveEnd: true,
  });
}

const hiddenMark = Decoration.mark({ class: 'cm-tableSyntax' });
const borderMark = Decoration.mark({ class: 'cm-tableSyntax cm-tableBorder' });
const padding = Decoration.widget({ widget: new PaddingWidget(), side: -1 });
const delimiterLine = Decoration.line({ class: 'cm-tableDelimiter' });

/** A cell beyond the header's columns is "excess": the preview omits it. */
function getCellModifier(
  { alignments }: Table,
  columnIndex: number,
): ColumnAlignment | 'start' | 'excess' {
  return columnIndex < alignments.length
    ? (alignments[columnIndex] ?? 'start')
    : 'excess';
}

/** The ranges of a row's cells cover its line, so that each child of the row element is a cell. */
function getMarkRange(row: Row, cell: Cell): [number, number] {
  return [
    cell === row.cells[0] ? row.lineFrom : cell.from - 1,
    cell === getLastCell(row) ? row.to : cell.to,
  ];
}

export function markCells(table: Table, row: Row): Range<Decoration>[] {
  return row.cells.map((cell, columnIndex) =>
    createCellMark(
      getCellModifier(table, columnIndex),
      columnIndex === 0,
    ).range(...getMarkRange(row, cell)),
  );
}

/**
 * Hides the pipes, padding and pipe escapes of `cell`, whose mark covers `from` to `to`. One space
 * before the text stays visible, because a browser types into the text node that precedes the caret.
 */
function hideCellSyntax(
  cell: Cell,
  [from, to]: [number, number],
  caret: number,
): Range<Decoration>[] {
  const decorations = [...cell.text.matchAll(/\\\|/g)].map(({ index }) =>
    hiddenMark.range(cell.textFrom + index, cell.textFrom + index + 1),
  );
  const visibleFrom = Math.max(cell.textFrom - 1, cell.from);
  if (from < visibleFrom) {
    decorations.push(borderMark.range(from, visibleFrom));
    if (visibleFrom === cell.textFrom) {
      decorations.push(padding.range(visibleFrom));
    }
  }
  const visibleTo = getEditableEnd(cell, caret);
  if (visibleTo < to) {
    decorations.push(hiddenMark.range(visibleTo, to));
  }
  return decorations;
}

/** Returns the decorations of `row` other than its cell marks. */
export function decorateRow(
  table: Table,
  row: Row,
  style: string,
  caret: number,
): Range<Decoration>[] {
  const isHeader = row === table.header;
  const decorations = [
    Decoration.line({
      class: isHeader ? 'cm-tableRow cm-tableHeader' : 'cm-tableRow',
      attributes: { style },
    }).range(row.lineFrom),
  ];
  for (const cell of row.cells) {
    decorations.push(...hideCellSyntax(cell, getMarkRange(row, cell), caret));
  }
  for (let index = row.cells.length; index < table.alignments.length; index++) {
    const widget = new MissingCellWidget(index);
    decorations.push(
      Decoration.widget({ widget, side: index + 1 }).range(row.to),
    );
  }
  return decorations;
}

export function hideDelimiterRow({ delimiter }: Table): Range<Decoration> {
  return delimiterLine.range(delimiter.lineFrom);
}
