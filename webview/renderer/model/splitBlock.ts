import type { Chunk } from './Chunk';
import type { Block } from './parseBlocks';

const MAX_UNSPLIT_ROW_COUNT = 500;
const ROWS_PER_PART = 200;
const ITEMS_PER_PART = 100;
const MAX_FORMATTED_LENGTH = 200_000;
/** About 8,000 characters, up to a line break or a space where there is one. */
const PLAIN_TEXT_PART =
  /[^]{1,8000}$|[^]{4000,8000}\n|[^]{4000,8000} |[^]{1,8000}/gu;
const BASE64_DATA = /;base64,[\w+/=]+/g;

type Part = Pick<Chunk, 'source' | 'lineCount' | 'variant'>;

/** Each part repeats the header, and so is a table of its own. */
function splitTable(whole: Part, tableLineCount: number): Part[] {
  const lines = whole.source.split('\n');
  const header = lines.slice(0, 2);
  const parts: Part[] = [];
  for (let line = 2; line < tableLineCount; line += ROWS_PER_PART) {
    const isLast = line + ROWS_PER_PART >= tableLineCount;
    parts.push({
      source: header.concat(lines.slice(line, line + ROWS_PER_PART)).join('\n'),
      lineCount: isLast ? whole.lineCount - line + 2 : ROWS_PER_PART,
      variant: whole.variant,
    });
  }
  return parts;
}

function splitList({ source, lineCount }: Part, itemLines: number[]): Part[] {
  const lines = source.split('\n');
  const firstNumber = Number.parseInt(source, 10) || 0;
  const parts: Part[] = [];
  for (let index = 0; index < itemLines.length; index += ITEMS_PER_PART) {
    const startLine = itemLines[index] ?? 0;
    const endLine = itemLines[index + ITEMS_PER_PART] ?? lineCount;
    parts.push({
      source: lines.slice(startLine, endLine).join('\n'),
      lineCount: endLine - startLine,
      variant: {
        type: 'listPart',
        start: firstNumber + index,
        digitCount: String(firstNumber + itemLines.length - 1).length,
        isLast: endLine === lineCount,
      },
    });
  }
  return parts;
}

function splitOversizedPart(part: Part): Part[] {
  // An embedded image is long, but quick to parse and lay out.
  if (
    part.source.length <= MAX_FORMATTED_LENGTH ||
    part.source.replace(BASE64_DATA, '').length <= MAX_FORMATTED_LENGTH
  ) {
    return [part];
  }
  const sources = part.source.trimEnd().match(PLAIN_TEXT_PART) ?? [''];
  return sources.map((source, index) => ({
    source,
    lineCount: part.lineCount / sources.length,
    variant: {
      type: 'plainText',
      isFirst: index === 0,
      isLast: index === sources.length - 1,
    },
  }));
}

/** Splits `block` into parts that are each quick to render. Most blocks are one part. */
export function splitBlock(block: Block): Part[] {
  const { source, lineCount, type, hasFrontMatter, itemLines = [] } = block;
  const tableLineCount = block.tables?.[0]?.lineCount ?? 0;
  const whole: Part = {
    source,
    lineCount,
    variant: { type: 'block', hasFrontMatter },
  };

  let parts = [whole];
  if (type === 'table_open' && tableLineCount - 2 > MAX_UNSPLIT_ROW_COUNT) {
    parts = splitTable(whole, tableLineCount);
  } else if (
    type === 'ordered_list_open' ||
    (type === 'bullet_list_open' && itemLines.length > ITEMS_PER_PART)
  ) {
    parts = splitList(whole, itemLines);
  }
  return parts.flatMap(splitOversizedPart);
}
