import type { TextChange } from '../../src/text/textChange';
import { diffTexts } from '../../src/text/textDiff';
import { countLineBreaks } from './lines';

/** Maps a line of an old text, with or without a fraction, to the same line in a new text. */
export type LineMapper = (line: number) => number;

const CONTEXT_LINE_COUNT = 5;

function joinAdjacentChanges(changes: TextChange[]): TextChange[] {
  const joinedChanges: TextChange[] = [];
  for (const change of changes) {
    const previous = joinedChanges.at(-1);
    if (previous?.to === change.from) {
      previous.to = change.to;
      previous.insert += change.insert;
    } else {
      joinedChanges.push({ ...change });
    }
  }
  return joinedChanges;
}

/**
 * Maps the lines inside one change. A change that was too large to diff still contains
 * unchanged lines, so this looks for a line's context before it keeps the line's index.
 */
function createInnerMapper(removed: string, inserted: string): LineMapper {
  const oldLines = removed.split('\n');
  const newLines = inserted.split('\n');
  const uniqueIndexes = new Map<string | undefined, number | null>();
  newLines.forEach((text, index) =>
    uniqueIndexes.set(text, uniqueIndexes.has(text) || !text ? null : index),
  );
  return line => {
    for (let distance = 0; distance < CONTEXT_LINE_COUNT; distance += 1) {
      const oldIndex = Math.floor(line) + distance;
      const newIndex = uniqueIndexes.get(oldLines[oldIndex]);
      if (typeof newIndex === 'number') {
        return Math.max(0, line + newIndex - oldIndex);
      }
    }
    return line < newLines.length ? line : newLines.length - 1;
  };
}

export function createLineMapper(oldText: string, newText: string): LineMapper {
  let offset = 0;
  let line = 0;
  let shift = 0;
  const changes = joinAdjacentChanges(diffTexts(oldText, newText)).map(
    ({ from, to, insert }) => {
      const removed = oldText.slice(from, to);
      const startLine = line + countLineBreaks(oldText.slice(offset, from));
      const newStartLine = startLine + shift;
      offset = to;
      line = startLine + countLineBreaks(removed);
      shift += countLineBreaks(insert) - (line - startLine);
      return {
        startLine,
        newStartLine,
        endLine: to === 0 || oldText[to - 1] === '\n' ? line : line + 1,
        shift,
        mapInnerLine: createInnerMapper(removed, insert),
      };
    },
  );

  return oldLine => {
    const change = changes.findLast(({ startLine }) => startLine <= oldLine);
    return change && oldLine < change.endLine
      ? change.newStartLine + change.mapInnerLine(oldLine - change.startLine)
      : oldLine + (change?.shift ?? 0);
  };
}
