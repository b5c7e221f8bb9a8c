import type { Tree } from '@lezer/common';
import {
  Table,
  type BlockContext,
  type Element,
  type LeafBlock,
  type LeafBlockParser,
  type Line,
  type MarkdownConfig,
  type MarkdownParser,
} from '@lezer/markdown';
import { parseRow } from './tableRow';

/** A row's text, without the prefix of its quote or list item. */
interface RowSource {
  from: number;
  text: string;
}

const MIN_CACHED_ROW_COUNT = 50;

/** The body rows of the last large table that was parsed, by their text. */
let rowTreeCache = new Map<string, Tree>();

function isTableStart(headerText: string, nextLineText: string): boolean {
  if (!headerText.includes('|') || !nextLineText.includes('|')) {
    return false;
  }
  const { cells } = parseRow({ from: 0, text: nextLineText });
  return (
    cells.every(cell => /^:?-+:?$/.test(cell.text)) &&
    cells.length === parseRow({ from: 0, text: headerText }).cells.length
  );
}

function createRowElement(
  context: BlockContext,
  nodeName: 'TableHeader' | 'TableRow',
  source: RowSource,
): Element {
  const { cells, from, to } = parseRow(source, 0);
  const children: Element[] = [];
  function addPipe(offset: number): void {
    children.push(context.elt('TableDelimiter', offset, offset + 1));
  }

  if (cells[0].hasPipeBefore) {
    addPipe(cells[0].from - 1);
  }
  for (const cell of cells) {
    const { text, textFrom, textTo } = cell;
    if (text !== '') {
      const content = context.parser.parseInline(text, textFrom);
      children.push(context.elt('TableCell', textFrom, textTo, content));
    }
    if (cell.hasPipeAfter) {
      addPipe(cell.to);
    }
  }
  return context.elt(nodeName, from, to, children);
}

/** Returns a parser that reads each line as a body row, which is how Lezer yields a reusable `Tree`. */
function createRowParser(parser: MarkdownParser): MarkdownParser {
  function parseLine(context: BlockContext, { text }: Line): boolean {
    const source = { from: context.lineStart, text };
    context.addElement(createRowElement(context, 'TableRow', source));
    context.nextLine();
    return true;
  }
  return parser.configure({
    parseBlock: [
      { name: 'TableRow', before: 'LinkReference', parse: parseLine },
    ],
  });
}

function createBodyElements(
  context: BlockContext,
  rows: RowSource[],
): Element[] {
  if (rows.length < MIN_CACHED_ROW_COUNT) {
    return rows.map(row => createRowElement(context, 'TableRow', row));
  }
  const rowParser = createRowParser(context.parser);
  const oldCache = rowTreeCache;
  rowTreeCache = new Map();
  return rows.map(({ from, text }) => {
    const tree =
      oldCache.get(text) ?? (rowParser.parse(text).children[0] as Tree);
    rowTreeCache.set(text, tree);
    return context.elt(tree, from);
  });
}

class TableLeafParser implements LeafBlockParser {
  /** The header, and once the leaf has proved to be a table, the delimiter row and the body. */
  private readonly rows: RowSource[];

  constructor(private readonly header: RowSource) {
    this.rows = [header];
  }

  acceptsLine(line: Line, leaf: LeafBlock): boolean {
    return (
      this.rows.length > 1 ||
      (leaf.content === this.header.text &&
        isTableStart(this.header.text, line.text))
    );
  }

  nextLine(context: BlockContext, line: Line, leaf: LeafBlock): boolean {
    const text = line.text.slice(line.pos);
    // Left to the other parsers, an underline would make the whole table a heading.
    if (/^[-=]+\s*$/.test(text)) {
      return this.finish(context, leaf);
    }
    if (this.acceptsLine(line, leaf)) {
      this.rows.push({ from: context.lineStart + line.pos, text });
    }
    return false;
  }

  finish(context: BlockContext, leaf: LeafBlock): boolean {
    const delimiter = this.rows[1];
    if (!delimiter) {
      return false;
    }
    const delimiterEnd = delimiter.from + delimiter.text.length;
    const children = [
      createRowElement(context, 'TableHeader', this.header),
      context.elt('TableDelimiter', delimiter.from, delimiterEnd),
      ...createBodyElements(context, this.rows.slice(2)),
    ];
    const end = leaf.start + leaf.content.length;
    context.addLeafElement(
      leaf,
      context.elt('Table', leaf.start, end, children),
    );
    return true;
  }
}

/**
 * Replaces Lezer's table parser and emits the same nodes. That one parses every cell again on each
 * keystroke, and differs from the preview on "\\|" and on a delimiter row with trailing spaces.
 */
export const tableSyntax: MarkdownConfig = {
  defineNodes: Table.defineNodes,
  parseBlock: [
    {
      name: 'Table',
      before: 'SetextHeading',
      leaf: (_context, { start, content }) =>
        content.includes('|')
          ? new TableLeafParser({ from: start, text: content })
          : null,
      endLeaf: (context, line, leaf) =>
        line.text.includes('|') &&
        !leaf.parsers.some(
          parser =>
            parser instanceof TableLeafParser && parser.acceptsLine(line, leaf),
        ) &&
        isTableStart(line.text, context.peekLine()),
    },
  ],
};
