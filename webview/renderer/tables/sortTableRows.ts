import type { TableSortState } from '../../../src/bridge/rendererApi';
import { getDisplayedText, parseBlockTokens } from '../markdown/markdownParser';
import { createEnvironment, type Definitions } from '../model/definitions';
import type { Block, LineRange } from '../model/parseBlocks';
import { getCellOrder } from './cellOrder';

/** The header row and the delimiter row. */
const HEADER_LINE_COUNT = 2;

export type ColumnSort = Omit<TableSortState, 'tableIndex'>;

export interface Table {
  block: Block;
  /** The table's lines within `block`. */
  range: LineRange;
  definitions: Definitions;
}

/** Returns the Markdown of each cell in the table's first `lineCount` lines, header first. */
function readRows({ block, range }: Table, lineCount: number): string[][] {
  const source = block.source.split('\n', range.line + lineCount).join('\n');
  const rows: string[][] = [];
  for (const { type, map, content } of parseBlockTokens(source, {})) {
    if (type === 'tr_open' && map && map[0] >= range.line) {
      rows.push([]);
    } else if (type === 'inline') {
      rows.at(-1)?.push(content);
    }
  }
  return rows;
}

function getCellText({ definitions }: Table, source = ''): string {
  return getDisplayedText(source, createEnvironment(definitions));
}

export function listColumnTitles(table: Table): string[] {
  const [header = []] = readRows(table, HEADER_LINE_COUNT);
  return header.map(source => getCellText(table, source).trim());
}

/** Returns the source of the table's block with whole body lines moved, and nothing else changed. */
export function sortTableRows(
  table: Table,
  { column, direction }: ColumnSort,
): string {
  const cellTexts = readRows(table, table.range.lineCount)
    .slice(1)
    .map(row => getCellText(table, row[column]));
  const order = getCellOrder(cellTexts, direction);
  const bodyLine = table.range.line + HEADER_LINE_COUNT;
  return table.block.source
    .split('\n')
    .map((text, line, lines) => {
      const rowIndex = order[line - bodyLine];
      return rowIndex === undefined ? text : lines[bodyLine + rowIndex];
    })
    .join('\n');
}
