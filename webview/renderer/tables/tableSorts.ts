import type { TableSortState } from '../../../src/bridge/rendererApi';
import type { TextChange } from '../../../src/text/textChange';
import type { DocumentModel } from '../model/documentModel';
import type { LineMapper } from '../../shared/lineMapping';
import { getLineOffset } from '../../shared/lines';
import { listColumnTitles, sortTableRows, type Table } from './sortTableRows';

// A list of sorts is in the order of the user's taps, so its last entry is the one to offer for saving.

interface DocumentTable extends Table {
  /** The lines of the header and of the last row in the document. */
  firstLine: number;
  lastLine: number;
}

function listTables({ blocks, definitions }: DocumentModel): DocumentTable[] {
  const tables: DocumentTable[] = [];
  let blockLine = 0;
  for (const block of blocks) {
    for (const range of block.tables ?? []) {
      const firstLine = blockLine + range.line;
      const lastLine = firstLine + range.lineCount - 1;
      tables.push({ block, range, definitions, firstLine, lastLine });
    }
    blockLine += block.lineCount;
  }
  return tables;
}

function sliceTable(blockSource: string, { range }: Table): string {
  return blockSource
    .split('\n', range.line + range.lineCount)
    .slice(range.line)
    .join('\n');
}

/** Advances a column of the table at `line` from none to ascending, descending and none again. */
export function cycleSort(
  sorts: TableSortState[],
  model: DocumentModel,
  line: number,
  column: number,
): TableSortState[] {
  const tableIndex = listTables(model).findIndex(
    table => line <= table.lastLine,
  );
  const current = sorts.find(sort => sort.tableIndex === tableIndex);
  const otherSorts = sorts.filter(sort => sort !== current);
  if (current?.column !== column) {
    return [...otherSorts, { tableIndex, column, direction: 'asc' }];
  }
  return current.direction === 'asc'
    ? [...otherSorts, { ...current, direction: 'desc' }]
    : otherSorts;
}

function findMappedTable(
  oldTable: DocumentTable,
  newTables: DocumentTable[],
  mapLine: LineMapper,
): DocumentTable | undefined {
  // The lines of a deleted table map to the start of what follows, so a header does not count.
  const findTable = (line: number) =>
    newTables.find(table => table.firstLine < line && line <= table.lastLine);

  // A body row comes first, because a diff can confuse the delimiter rows of two tables.
  const delimiterLine = oldTable.firstLine + 1;
  const middleLine = Math.ceil((delimiterLine + 1 + oldTable.lastLine) / 2);
  return findTable(mapLine(middleLine)) ?? findTable(mapLine(delimiterLine));
}

/** Keeps each sort on its table and column after an edit, and drops it if either is gone. */
export function mapSorts(
  sorts: TableSortState[],
  oldModel: DocumentModel,
  newModel: DocumentModel,
  mapLine: LineMapper,
): TableSortState[] {
  if (sorts.length === 0) {
    return sorts;
  }
  const oldTables = listTables(oldModel);
  const newTables = listTables(newModel);
  const sortsByTable = new Map<Table, TableSortState>();
  for (const sort of sorts) {
    const oldTable = oldTables[sort.tableIndex];
    const table = oldTable && findMappedTable(oldTable, newTables, mapLine);
    if (!table) {
      continue;
    }
    const oldTitles = listColumnTitles(oldTable);
    const titles = listColumnTitles(table);
    const title = oldTitles[sort.column] ?? '';
    const isRenamed =
      titles.length === oldTitles.length && !titles.includes(title);
    const column =
      isRenamed || titles[sort.column] === title
        ? sort.column
        : titles.indexOf(title);
    if (column >= 0) {
      sortsByTable.set(table, {
        ...sort,
        tableIndex: newTables.indexOf(table),
        column,
      });
    }
  }
  return [...sortsByTable.values()];
}

export function getSortedColumnTitle(
  model: DocumentModel,
  sort: TableSortState,
): string {
  const table = listTables(model)[sort.tableIndex];
  return (table && listColumnTitles(table)[sort.column]) ?? '';
}

/** Returns the change that writes `sort` to the source, or null if the rows are in that order. */
export function createSortChange(
  model: DocumentModel,
  sort: TableSortState,
): TextChange | null {
  const table = listTables(model)[sort.tableIndex];
  if (!table) {
    return null;
  }
  const insert = sliceTable(sortTableRows(table, sort), table);
  const from = getLineOffset(model.text, table.firstLine);
  return model.text.startsWith(insert, from)
    ? null
    : { from, to: from + insert.length, insert };
}
