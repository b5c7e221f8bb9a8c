import type { Row } from './tableRow';

/** In `ch`, without the cell's padding. */
export interface ColumnWidth {
  longestText: number;
  longestWord: number;
}

// All in `ch`.
const CELL_PADDING = 2.75;
const MIN_TEXT_WIDTH = 2.5;
const MIN_PREFERRED_WIDTH = 4;
/** Longer text wraps before the table scrolls. */
const WRAP_WIDTH = 9;
const GROWTH_STEP = 8;
const MAX_WORD_WIDTH = 20;
const MAX_PREFERRED_WIDTH = 40;
/** A column widens until its longest text takes about this many lines. */
const WRAPPED_LINE_COUNT = 4;

const hiddenMarkup = /\]\([^)]*\)|[*`~[\\]/g;
const wideCharacter =
  /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFF60\p{Emoji_Presentation}MW@]/gu;

function estimateWidth(text: string): number {
  return text.length + 0.6 * (text.match(wideCharacter)?.length ?? 0);
}

/**
 * Returns `knownWidths`, widened to fit `rows`. The widths come from the source because the DOM
 * holds only the visible rows.
 */
export function measureColumns(
  rows: Row[],
  knownWidths: ColumnWidth[] = [],
): ColumnWidth[] {
  const widths = knownWidths.map(width => ({ ...width }));
  for (const row of rows) {
    for (const [columnIndex, cell] of row.cells.entries()) {
      const width = (widths[columnIndex] ??= {
        longestText: 0,
        longestWord: 0,
      });
      const text = cell.text.replace(hiddenMarkup, '');
      width.longestText = Math.max(width.longestText, estimateWidth(text));
      for (const word of text.split(' ')) {
        width.longestWord = Math.max(width.longestWord, word.length);
      }
    }
  }
  return widths;
}

/** A wide column grows in steps, so that the grid does not shift with each keystroke. */
function roundUpWidth(width: number): number {
  const step = width > WRAP_WIDTH ? GROWTH_STEP : 1;
  return Math.ceil(width / step) * step;
}

/** Returns the inline style that lays out a row's cells. */
export function formatRowStyle(widths: ColumnWidth[]): string {
  let minRowWidth = 0;
  const tracks = widths.map(({ longestText, longestWord }) => {
    const textWidth = roundUpWidth(longestText);
    const minWidth = Math.max(
      MIN_TEXT_WIDTH,
      Math.min(textWidth, WRAP_WIDTH),
      Math.min(longestWord, MAX_WORD_WIDTH),
      Math.min(textWidth / WRAPPED_LINE_COUNT, MAX_WORD_WIDTH),
    );
    const preferredWidth = Math.max(
      MIN_PREFERRED_WIDTH,
      Math.min(textWidth, MAX_PREFERRED_WIDTH),
    );
    minRowWidth += minWidth + CELL_PADDING;
    return `minmax(${minWidth + CELL_PADDING}ch, ${preferredWidth + CELL_PADDING}fr)`;
  });
  return `grid-template-columns: ${tracks.join(' ')}; min-width: ${minRowWidth}ch`;
}
