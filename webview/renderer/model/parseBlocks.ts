import type { Token } from 'markdown-it';
import { parseBlockTokens } from '../markdown/markdownParser';
import type { Boundary } from '../markdown/ParseEnvironment';
import { joinHtmlSpans } from './htmlSpans';
import { countLineBreaks } from '../../shared/lines';

export interface LineRange {
  line: number;
  lineCount: number;
}

/**
 * A top-level construct with the blank lines after it. It keeps no tokens and no
 * position: its lines count from its own start, so an edit elsewhere leaves it valid.
 */
export interface Block {
  source: string;
  lineCount: number;
  /** The markdown-it token type, or "mixed" for several constructs in one HTML element. */
  type: string;
  isUnclosed: boolean;
  hasFrontMatter: boolean;
  hasDefinitions: boolean;
  hasHeading: boolean;
  tables?: LineRange[];
  /** The first line of each item of a top-level list. */
  itemLines?: number[];
}

function createBlock(source: string, start: Boundary, tokens: Token[]): Block {
  const block: Block = {
    source,
    lineCount: countLineBreaks(source) + (source.endsWith('\n') ? 0 : 1),
    type: '',
    isUnclosed: start.isUnclosed,
    hasFrontMatter: tokens[0]?.type === 'front_matter',
    hasDefinitions: false,
    hasHeading: false,
  };
  for (const { type, level, nesting, map } of tokens) {
    if (level === 0 && nesting >= 0) {
      block.type = block.type ? 'mixed' : type;
    }
    if (type === 'heading_open') {
      block.hasHeading = true;
    } else if (
      type === 'reference_definition' ||
      type === 'footnote_reference_open'
    ) {
      block.hasDefinitions = true;
    } else if (type === 'table_open' && map) {
      const table = { line: map[0] - start.line, lineCount: map[1] - map[0] };
      (block.tables ??= []).push(table);
    } else if (type === 'list_item_open' && level === 1 && map) {
      (block.itemLines ??= []).push(map[0] - start.line);
    }
  }
  return block;
}

/** Splits `text` into blocks whose sources add up to it. */
export function parseBlocks(text: string, isDocumentStart: boolean): Block[] {
  const boundaries: Boundary[] = [];
  const tokens = parseBlockTokens(text, {
    boundaries,
    allowsFrontMatter: isDocumentStart,
  });
  if (text && boundaries[0]?.offset !== 0) {
    // Leading blank lines are a block of their own.
    boundaries.unshift({
      line: 0,
      offset: 0,
      tokenIndex: 0,
      isUnclosed: false,
    });
  }
  return joinHtmlSpans(boundaries, tokens).map((start, index, starts) => {
    const end = starts[index + 1];
    return createBlock(
      text.slice(start.offset, end?.offset),
      start,
      tokens.slice(start.tokenIndex, end?.tokenIndex),
    );
  });
}
