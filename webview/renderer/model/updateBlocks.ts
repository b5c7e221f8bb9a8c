import { findChangedRange } from '../../../src/text/textDiff';
import { parseBlocks, type Block } from './parseBlocks';

/** Where a closed block ends depends on at most the next two lines, and so on the next two blocks. */
const LOOKAHEAD_BLOCK_COUNT = 2;

function listEndOffsets(blocks: Block[], startOffset: number): number[] {
  let offset = startOffset;
  return blocks.map(({ source }) => (offset += source.length));
}

/** A plain slice would keep each revision's whole text in memory for as long as its block lives. */
function copySlice(text: string, from: number, to: number): string {
  return JSON.parse(JSON.stringify(text.slice(from, to))) as string;
}

/**
 * Returns what `parseBlocks` would for `newText`, given the `blocks` of `oldText`. It parses
 * from just before the change until a block ends where an old one did, and reuses the rest.
 */
export function updateBlocks(
  blocks: Block[],
  oldText: string,
  newText: string,
): Block[] {
  if (blocks.length === 0) {
    return parseBlocks(newText, true);
  }
  const change = findChangedRange(oldText, newText);
  const oldEnds = listEndOffsets(blocks, 0);
  const getNewEnd = (index: number) =>
    (oldEnds[index] ?? oldText.length) + newText.length - oldText.length;

  const firstAffectedIndex = oldEnds.findIndex(
    (end, index) => end >= change.from || blocks[index]?.isUnclosed,
  );
  const startIndex = Math.max(0, firstAffectedIndex - LOOKAHEAD_BLOCK_COUNT);
  const from = oldEnds[startIndex - 1] ?? 0;
  const leadingBlocks = blocks.slice(0, startIndex);

  let lastIndex = oldEnds.findLastIndex(end => end <= change.to) + 1;
  for (; ; lastIndex += 4 * (lastIndex - startIndex + 1)) {
    const to = getNewEnd(lastIndex + LOOKAHEAD_BLOCK_COUNT);
    const parsedBlocks = parseBlocks(copySlice(newText, from, to), from === 0);
    if (to === newText.length) {
      return leadingBlocks.concat(parsedBlocks);
    }
    const changedCount =
      listEndOffsets(parsedBlocks, from).indexOf(getNewEnd(lastIndex)) + 1;
    const changedBlocks = parsedBlocks.slice(0, changedCount);
    if (changedCount > 0 && !changedBlocks.some(block => block.isUnclosed)) {
      return leadingBlocks.concat(changedBlocks, blocks.slice(lastIndex + 1));
    }
  }
}
