import { parseBlockTokens } from '../markdown/markdownParser';
import {
  listFootnoteTokens,
  parseChunk,
  type Chunk,
  type ChunkVariant,
  type FootnoteMark,
} from './Chunk';
import type { Definitions } from './definitions';
import type { Block } from './parseBlocks';

type FootnoteVariant = Extract<ChunkVariant, { type: 'footnote' }>;
type FootnoteSource = Pick<Chunk, 'source' | 'definitionLine'>;
/** `label` is null for an inline footnote, `^[content]`. */
type FootnoteReference = { label: string | null; content: string };

const INLINE_LABEL = 'inline';
const FOOTNOTE_SYNTAX = /\[\^|\^\[/;

const referencesByChunk = new WeakMap<Chunk, FootnoteReference[]>();
const labelsByBlock = new WeakMap<Block, string[]>();

export function getFootnoteId(number: number): string {
  return `footnote:${number}`;
}

export function getMarkId({ number, occurrence }: FootnoteMark): string {
  return `footnote-mark:${number}:${occurrence}`;
}

function canHaveReferences({ source, variant }: Chunk): boolean {
  const text =
    variant.type === 'footnote'
      ? source.replace(`[^${variant.label}]:`, '')
      : source;
  return variant.type !== 'plainText' && FOOTNOTE_SYNTAX.test(text);
}

function listReferences(chunk: Chunk): FootnoteReference[] {
  let references = referencesByChunk.get(chunk);
  if (!references) {
    const tokens = canHaveReferences(chunk) ? parseChunk(chunk) : [];
    references = listFootnoteTokens(tokens).map(({ meta, content }) => ({
      label: typeof meta?.label === 'string' ? meta.label : null,
      content,
    }));
    referencesByChunk.set(chunk, references);
  }
  return references;
}

function listDefinedLabels(block: Block): string[] {
  const labels =
    labelsByBlock.get(block) ??
    parseBlockTokens(block.source, {})
      .filter(token => token.type === 'footnote_reference_open')
      .map(token => String(token.meta?.label));
  labelsByBlock.set(block, labels);
  return labels;
}

function indexSources(blocks: Block[]): Map<string | null, FootnoteSource> {
  const sourcesByLabel = new Map<string | null, FootnoteSource>();
  let definitionLine = 0;
  for (const block of blocks) {
    for (const label of block.hasDefinitions ? listDefinedLabels(block) : []) {
      if (!sourcesByLabel.has(label)) {
        sourcesByLabel.set(label, { source: block.source, definitionLine });
      }
    }
    definitionLine += block.lineCount;
  }
  return sourcesByLabel;
}

/**
 * Numbers the footnote references of `bodyChunks` in reading order, and appends one chunk for
 * each referenced footnote. Each counts as one line past the end, which gives it a scroll line.
 */
export function addFootnotes(
  bodyChunks: Chunk[],
  blocks: Block[],
  definitions: Definitions,
): Chunk[] {
  const chunks = [...bodyChunks];
  const sourcesByLabel = indexSources(blocks);
  const footnotesByLabel = new Map<string | null, FootnoteVariant>();

  function appendFootnote({ label, content }: FootnoteReference) {
    const variant: FootnoteVariant = {
      type: 'footnote',
      label: label ?? INLINE_LABEL,
      number: chunks.length - bodyChunks.length + 1,
      markCount: 0,
    };
    const source = sourcesByLabel.get(label) ?? {
      source: `[^${INLINE_LABEL}]: ${content}`,
    };
    chunks.push({ ...source, lineCount: 1, variant, definitions });
    if (label !== null) {
      footnotesByLabel.set(label, variant);
    }
    return variant;
  }

  function createMark(reference: FootnoteReference): FootnoteMark {
    const footnote =
      footnotesByLabel.get(reference.label) ?? appendFootnote(reference);
    footnote.markCount += 1;
    return { number: footnote.number, occurrence: footnote.markCount };
  }

  // The iterator also visits the appended footnotes, which can refer to further ones.
  for (const [index, chunk] of chunks.entries()) {
    const references = listReferences(chunk);
    if (references.length > 0) {
      chunks[index] = { ...chunk, footnoteMarks: references.map(createMark) };
    }
  }
  return chunks;
}
