import type { Chunk } from '../model/Chunk';
import type { LineMapper } from '../../shared/lineMapping';
import { ChunkGroup } from './ChunkGroup';

/** The cost of rendering a chunk is about that of this many more characters. */
const CHUNK_COST = 150;
const NEW_GROUP_COST = 6000;
/** An existing group may grow, because a chunk that changes its group is rendered again. */
const MAX_GROUP_COST = 8 * NEW_GROUP_COST;

/** Distributes `chunks` over groups. Each of `oldGroups` keeps the part of the text that it had. */
export function assignGroups(
  oldGroups: ChunkGroup[],
  chunks: Chunk[],
  mapLine: LineMapper,
): ChunkGroup[] {
  const oldStartLines = oldGroups.map(({ startLine }, index) =>
    index === 0 ? 0 : mapLine(startLine),
  );
  const starts: { group: ChunkGroup; index: number; line: number }[] = [];
  let oldIndex = 0;
  let line = 0;
  let remainingCost = 0;

  chunks.forEach(({ source, lineCount }, index) => {
    let oldGroup: ChunkGroup | undefined;
    while ((oldStartLines[oldIndex] ?? Infinity) <= line) {
      oldGroup = oldGroups[oldIndex];
      oldIndex += 1;
    }
    if (oldGroup || remainingCost <= 0) {
      starts.push({ group: oldGroup ?? new ChunkGroup(), index, line });
      remainingCost = oldGroup ? MAX_GROUP_COST : NEW_GROUP_COST;
    }
    remainingCost -= CHUNK_COST + source.length;
    line += lineCount;
  });

  return starts.map((start, index) => {
    const end = starts[index + 1];
    start.group.assignChunks(
      chunks.slice(start.index, end?.index),
      start.line,
      end?.line ?? line,
    );
    return start.group;
  });
}
