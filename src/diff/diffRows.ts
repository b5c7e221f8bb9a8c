import { diffArrays } from 'diff';
import { findChangedRange } from '../text/textDiff';

const MAX_EDIT_LENGTH = 600;
const DIFF_TIMEOUT_MS = 300;
const CONTEXT_LINE_COUNT = 2;
// A native text view lays out all of its text at once, so a very long line becomes several rows.
const ROW_TEXT = /[^]{1,2000}/gu;

export interface LineRow {
  type: 'unchanged' | 'added' | 'removed';
  text: string;
  /** The part that differs from the line that this one replaces or is replaced by. */
  changedRange?: { from: number; to: number };
}

type DiffRow = LineRow | { type: 'gap'; lineCount: number };

interface TextComparison {
  /** With `tooDifferent`, `rows` is the whole of the new text. */
  outcome: 'equal' | 'different' | 'tooDifferent';
  rows: DiffRow[];
}

function createRows(type: LineRow['type'], lines: string[]): LineRow[] {
  return lines
    .flatMap(line => line.match(ROW_TEXT) ?? [''])
    .map(text => ({ type, text }));
}

function collapseUnchangedLines(
  lines: string[],
  isFirst: boolean,
  isLast: boolean,
): DiffRow[] {
  const gapStart = isFirst ? 0 : CONTEXT_LINE_COUNT;
  const gapEnd = lines.length - (isLast ? 0 : CONTEXT_LINE_COUNT);
  if (gapEnd - gapStart <= CONTEXT_LINE_COUNT) {
    return createRows('unchanged', lines);
  }
  return [
    ...createRows('unchanged', lines.slice(0, gapStart)),
    { type: 'gap', lineCount: gapEnd - gapStart },
    ...createRows('unchanged', lines.slice(gapEnd)),
  ];
}

/** A paragraph is one long line, in which a changed word is otherwise hard to find. */
function markChangedRanges(removedRows: LineRow[], addedRows: LineRow[]): void {
  removedRows.forEach((removedRow, index) => {
    const addedRow = addedRows[index];
    if (!addedRow) {
      return;
    }
    const { from, to, insert } = findChangedRange(
      removedRow.text,
      addedRow.text,
    );
    const isMostlyShared = to - from < removedRow.text.length / 2;
    if (isMostlyShared) {
      removedRow.changedRange = extendToWords(removedRow.text, from, to);
      addedRow.changedRange = extendToWords(
        addedRow.text,
        from,
        from + insert.length,
      );
    }
  });
}

function extendToWords(
  text: string,
  from: number,
  to: number,
): { from: number; to: number } {
  return {
    from: text.slice(0, from).lastIndexOf(' ') + 1,
    to: `${text} `.indexOf(' ', to),
  };
}

/** Compares by line, in bounded time. */
export function compareTexts(oldText: string, newText: string): TextComparison {
  if (oldText === newText) {
    return { outcome: 'equal', rows: [] };
  }
  const newLines = newText.split('\n');
  const parts = diffArrays(oldText.split('\n'), newLines, {
    maxEditLength: MAX_EDIT_LENGTH,
    timeout: DIFF_TIMEOUT_MS,
  });
  if (!parts) {
    return { outcome: 'tooDifferent', rows: createRows('unchanged', newLines) };
  }

  let precedingRemovedRows: LineRow[] = [];
  const rows = parts.flatMap(({ added, removed, value: lines }, index) => {
    if (!added && !removed) {
      precedingRemovedRows = [];
      return collapseUnchangedLines(
        lines,
        index === 0,
        index === parts.length - 1,
      );
    }
    const changedRows = createRows(added ? 'added' : 'removed', lines);
    if (added) {
      markChangedRanges(precedingRemovedRows, changedRows);
    } else {
      precedingRemovedRows = changedRows;
    }
    return changedRows;
  });
  return { outcome: 'different', rows };
}
