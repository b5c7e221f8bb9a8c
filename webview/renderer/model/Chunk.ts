import type { Token } from 'markdown-it';
import { parseTokens } from '../markdown/markdownParser';
import type { ColumnSort } from '../tables/sortTableRows';
import { createEnvironment, type Definitions } from './definitions';

export type ChunkVariant =
  | { type: 'block'; hasFrontMatter: boolean }
  | { type: 'listPart'; start: number; digitCount: number; isLast: boolean }
  | { type: 'plainText'; isFirst: boolean; isLast: boolean }
  | { type: 'footnote'; label: string; number: number; markCount: number };

/** One reference to footnote `number`. `occurrence` counts that footnote's references from 1. */
export interface FootnoteMark {
  number: number;
  occurrence: number;
}

/** The unit of rendering: a block, a part of a long block, or a footnote. It determines its DOM. */
export interface Chunk {
  source: string;
  /** How many of the document's lines it stands for. A part of one long line has a fraction. */
  lineCount: number;
  variant: ChunkVariant;
  definitions: Definitions;
  footnoteMarks?: FootnoteMark[];
  /** One entry for each table. The rows of `source` are already in this order. */
  tableSorts?: (ColumnSort | null)[];
  /** For a footnote, the line where `source` starts. It does not affect the DOM. */
  definitionLine?: number;
}

export function areChunksEqual(first: Chunk, second: Chunk): boolean {
  return (
    first === second ||
    (first.source === second.source &&
      first.definitions.signature === second.definitions.signature &&
      JSON.stringify([first.variant, first.footnoteMarks, first.tableSorts]) ===
        JSON.stringify([
          second.variant,
          second.footnoteMarks,
          second.tableSorts,
        ]))
  );
}

/**
 * Returns the tokens that `chunk` displays: its definition for a footnote, and otherwise
 * those outside any. The `content` of an inline footnote's reference is the footnote's text.
 */
export function parseChunk({ source, variant, definitions }: Chunk): Token[] {
  const environment = createEnvironment(definitions);
  environment.allowsFrontMatter =
    variant.type === 'block' && variant.hasFrontMatter;
  const expectedLabel = variant.type === 'footnote' ? variant.label : undefined;

  const openLabels: unknown[] = [];
  const tokens: Token[] = [];
  for (const token of parseTokens(source, environment)) {
    if (token.type === 'footnote_reference_open') {
      openLabels.push(token.meta?.label);
    } else if (token.type === 'footnote_reference_close') {
      openLabels.pop();
    } else if (openLabels.at(-1) === expectedLabel) {
      tokens.push(token);
    }
  }
  for (const token of listFootnoteTokens(tokens)) {
    const footnote = environment.footnotes?.list?.[Number(token.meta?.id)];
    token.content = footnote?.content ?? '';
  }
  return tokens;
}

export function listFootnoteTokens(tokens: Token[]): Token[] {
  return tokens
    .flatMap(token => token.children ?? [])
    .filter(token => token.type === 'footnote_ref');
}
