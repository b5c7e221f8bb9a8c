import type { TableSortState } from '../../../src/bridge/rendererApi';
import { sortTableRows, type ColumnSort } from '../tables/sortTableRows';
import type { Chunk } from './Chunk';
import {
  collectDefinitions,
  NO_DEFINITIONS,
  type Definitions,
} from './definitions';
import { addFootnotes } from './footnotes';
import type { Block } from './parseBlocks';
import { splitBlock } from './splitBlock';
import { updateBlocks } from './updateBlocks';

export interface DocumentModel {
  text: string;
  blocks: Block[];
  definitions: Definitions;
}

export const EMPTY_MODEL: DocumentModel = {
  text: '',
  blocks: [],
  definitions: NO_DEFINITIONS,
};

const chunkCache = new WeakMap<
  Block,
  { signature: string; sortKey: string; chunks: Chunk[] }
>();

/** Parses only the part of `text` that differs from `previous`. */
export function updateModel(
  previous: DocumentModel,
  text: string,
): DocumentModel {
  const blocks = updateBlocks(previous.blocks, previous.text, text);
  const definitions = collectDefinitions(blocks, previous.definitions);
  return { text, blocks, definitions };
}

/** `sorts` has one entry for each table of `block`. */
function getBlockChunks(
  block: Block,
  definitions: Definitions,
  sorts: (ColumnSort | null)[] | undefined,
): Chunk[] {
  const { signature } = definitions;
  const sortKey =
    sorts?.map(sort => sort && `${sort.column}${sort.direction}`).join() ?? '';
  const cached = chunkCache.get(block);
  if (cached?.signature === signature && cached.sortKey === sortKey) {
    return cached.chunks;
  }

  let sortedBlock = block;
  block.tables?.forEach((range, index) => {
    const sort = sorts?.[index];
    if (sort) {
      const table = { block: sortedBlock, range, definitions };
      sortedBlock = { ...block, source: sortTableRows(table, sort) };
    }
  });
  const chunks = splitBlock(sortedBlock).map(part => ({
    ...part,
    definitions: part.source.includes('[') ? definitions : NO_DEFINITIONS,
    tableSorts: sorts,
  }));
  chunkCache.set(block, { signature, sortKey, chunks });
  return chunks;
}

/** Returns everything that the document displays, in order. */
export function listChunks(
  { text, blocks, definitions }: DocumentModel,
  tableSorts: TableSortState[],
): Chunk[] {
  const sortsByTable = new Map(
    tableSorts.map(({ tableIndex, column, direction }) => [
      tableIndex,
      { column, direction },
    ]),
  );
  const chunks: Chunk[] = [];
  let tableCount = 0;
  for (const block of blocks) {
    const sorts = block.tables?.map(
      (_range, index) => sortsByTable.get(tableCount + index) ?? null,
    );
    tableCount += sorts?.length ?? 0;
    chunks.push(...getBlockChunks(block, definitions, sorts));
  }
  return text.includes('^')
    ? addFootnotes(chunks, blocks, definitions)
    : chunks;
}
