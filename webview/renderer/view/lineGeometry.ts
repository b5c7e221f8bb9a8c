import { clampNumber } from '../../../src/utils/clampNumber';
import { countLineBreaks } from '../../shared/lines';
import type { ChunkGroup } from './ChunkGroup';

/** A source line and its distance from the top of the viewport. */
interface LinePoint {
  line: number;
  top: number;
}

/** Returns points that increase strictly in both values, so that converting is reversible. */
function listLinePoints(group: ChunkGroup): LinePoint[] {
  const bounds = group.element.getBoundingClientRect();
  const end = { line: group.endLine, top: bounds.bottom };
  let last = { line: group.startLine, top: bounds.top };
  const points = [last];

  function addPoint(line: number, top: number): void {
    if (
      line > last.line &&
      top > last.top &&
      line < end.line &&
      top < end.top
    ) {
      last = { line, top };
      points.push(last);
    }
  }

  for (const { chunk, element, line } of group.listRenderedChunks()) {
    const { top, bottom } = element.getBoundingClientRect();
    addPoint(line, top);
    for (const marker of element.querySelectorAll<HTMLElement>('[data-line]')) {
      const markerLine = Number(marker.dataset.line);
      if (
        markerLine < chunk.lineCount &&
        !marker.closest('details:not([open])')
      ) {
        addPoint(line + markerLine, marker.getBoundingClientRect().top);
      }
    }
    // The blank lines after a block correspond to its margin.
    const textLineCount = countLineBreaks(chunk.source.trimEnd()) + 1;
    if (textLineCount < chunk.lineCount) {
      addPoint(line + textLineCount, bottom);
    }
  }
  return [...points, end];
}

/** Returns the point of `group` whose `key` is `value`, interpolated between its elements. */
export function findLinePoint(
  group: ChunkGroup,
  key: keyof LinePoint,
  value: number,
): LinePoint {
  const points = listLinePoints(group);
  const index = points.findLastIndex(point => point[key] <= value);
  const startIndex = clampNumber(index, 0, points.length - 2);
  const [start, end] = points.slice(startIndex) as [LinePoint, LinePoint];
  const fraction = clampNumber(
    (value - start[key]) / (end[key] - start[key] || 1),
    0,
    1,
  );
  return {
    line: start.line + fraction * (end.line - start.line),
    top: start.top + fraction * (end.top - start.top),
  };
}
