/** All positions are document offsets. */
export interface Cell {
  /** `from` and `to` enclose everything between the cell's pipes, padding included. */
  from: number;
  to: number;
  /** `textFrom` and `textTo` exclude the padding. In an empty cell, both follow the first space. */
  textFrom: number;
  textTo: number;
  text: string;
  hasPipeBefore: boolean;
  hasPipeAfter: boolean;
}

export interface Row {
  /** The line's quote markers, list marker and indentation lie between `lineFrom` and `from`. */
  lineFrom: number;
  from: number;
  to: number;
  cells: [Cell, ...Cell[]];
}

/** As in GitHub Flavored Markdown, any backslash before a pipe escapes it, also in code. */
export const unescapedPipes = /(?<!\\)\|/g;

/** Returns the quote markers and indentation that start `lineText`. */
export function getLinePrefix(lineText: string): string {
  return lineText.slice(0, lineText.search(/[^ \t>]|$/));
}

export function isBlankLine(lineText: string): boolean {
  return getLinePrefix(lineText) === lineText;
}

function parseCell(
  source: string,
  from: number,
  hasPipeBefore: boolean,
  hasPipeAfter: boolean,
): Cell {
  // `trim` would also take an ideographic or no-break space for padding.
  const match = /[^ \t](?:.*[^ \t])?/s.exec(source);
  const text = match?.[0] ?? '';
  const textFrom = from + (match?.index ?? Math.min(source.length, 1));
  return {
    from,
    to: from + source.length,
    textFrom,
    textTo: textFrom + text.length,
    text,
    hasPipeBefore,
    hasPipeAfter,
  };
}

/** Splits `line` at its pipes, because the syntax tree has no node for an empty cell. */
export function parseRow(
  line: { from: number; text: string },
  prefixLength = getLinePrefix(line.text).length,
): Row {
  const from = line.from + prefixLength;
  const to = line.from + line.text.length;
  const sources = line.text.slice(prefixLength).split(unescapedPipes);
  const cells: Cell[] = [];
  let cellFrom = from;
  for (const [index, source] of sources.entries()) {
    const hasPipeAfter = index < sources.length - 1;
    const cell = parseCell(source, cellFrom, index > 0, hasPipeAfter);
    if (cell.text !== '' || (cell.hasPipeBefore && cell.hasPipeAfter)) {
      cells.push(cell);
    }
    cellFrom = cell.to + 1;
  }
  // A lone pipe is a row with one empty cell.
  const [firstCell = parseCell('', to, true, false), ...otherCells] = cells;
  return { lineFrom: line.from, from, to, cells: [firstCell, ...otherCells] };
}

export function getLastCell(row: Row): Cell {
  return row.cells.at(-1) ?? row.cells[0];
}

/** Returns the cell of `row` that is nearest to `position`. */
export function getCellAt(row: Row, position: number): Cell {
  return row.cells.find(cell => position <= cell.to) ?? getLastCell(row);
}

export const EMPTY_CELL = '  ';
export const DELIMITER_CELL = ' --- ';

/** Each of `cellSources` includes its padding. */
export function formatRow(cellSources: string[]): string {
  return `|${cellSources.join('|')}|`;
}

export function repeatCell(cellSource: string, count: number): string[] {
  return Array.from({ length: count }, () => cellSource);
}

/** Returns the end of the cell's text, or `caret` where it follows spaces that were just typed. */
export function getEditableEnd(cell: Cell, caret: number): number {
  return caret > cell.textTo && caret <= cell.to ? caret : cell.textTo;
}
