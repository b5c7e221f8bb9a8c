import type { Range } from '@codemirror/state';
import { Decoration } from '@codemirror/view';
import type { ColumnAlignment, Table } from './tableModel';
import { getEditableEnd, type Cell, type Row } from './tableRow';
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

/** Returns one mark per cell. Together they cover the line, so that each child of the row is a cell. */
export function markCells(table: Table, row: Row): Range<Decoration>[] {
  return row.cells.map((cell, columnIndex) =>
    createCellMark(
      getCellModifier(table, columnIndex),
      columnIndex === 0,
    ).range(
      columnIndex === 0 ? row.lineFrom : cell.from - 1,
      columnIndex === row.cells.length - 1 ? row.to : cell.to,
    ),
  );
}

/**
 * Returns the ranges of `cell` to hide, from `from` to `to`. One space before the text stays
 * visible, because a browser types into the text node that precedes the caret.
 */
function listHiddenRanges(
  cell: Cell,
  from: number,
  to: number,
  caret: number,
): [number, number][] {
  const backslashes = [...cell.text.matchAll(/\\\|/g)].map(
    ({ index }): [number, number] => [
      cell.textFrom + index,
      cell.textFrom + index + 1,
    ],
  );
  return [
    [from, Math.max(cell.textFrom - 1, cell.from)],
    ...backslashes,
    [getEditableEnd(cell, caret), to],
  ];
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
  for (const [columnIndex, cell] of row.cells.entries()) {
    const start = columnIndex === 0 ? row.lineFrom : cell.from - 1;
    const end = columnIndex === row.cells.length - 1 ? row.to : cell.to;
    for (const [from, to] of listHiddenRanges(cell, start, end, caret)) {
      if (from < to) {
        decorations.push(hiddenMark.range(from, to));
      }
    }
    if (cell.textFrom === cell.from && start < cell.from) {
      decorations.push(padding.range(cell.from));
    }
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
