import type { Text } from '@codemirror/state';
import {
  getIndentWidth,
  isBlankLine,
  parseLinePrefix,
  type LinePrefix,
} from './linePrefix';

// Nesting is read from indentation, because the parser takes an empty nested item for a heading's underline.

export type NestedLine = Pick<LinePrefix, 'line' | 'indent' | 'indentFrom'>;

function getQuoteDepth({ quote }: LinePrefix): number {
  return quote.split('>').length - 1;
}

/** Returns the nearest item above `start`, in the same list, that is indented by at most `maxWidth`. */
function findItemAbove(
  doc: Text,
  start: LinePrefix,
  maxWidth: number,
): LinePrefix | null {
  for (let number = start.line.number - 1; number >= 1; number -= 1) {
    const prefix = parseLinePrefix(doc.line(number));
    if (getQuoteDepth(prefix) !== getQuoteDepth(start)) {
      return null;
    }
    if (prefix.listMarker && getIndentWidth(prefix) <= maxWidth) {
      return prefix;
    }
    if (!prefix.indent && !isBlankLine(prefix)) {
      return null;
    }
  }
  return null;
}

export function findParentItem(
  doc: Text,
  child: LinePrefix,
): LinePrefix | null {
  return child.indent
    ? findItemAbove(doc, child, getIndentWidth(child) - 1)
    : null;
}

export function findPreviousSibling(
  doc: Text,
  item: LinePrefix,
): LinePrefix | null {
  const width = getIndentWidth(item);
  const itemAbove = findItemAbove(doc, item, width);
  return itemAbove && getIndentWidth(itemAbove) === width ? itemAbove : null;
}

/** Returns the non-blank lines after the first line of `item` that belong to it. */
export function listNestedLines(doc: Text, item: LinePrefix): NestedLine[] {
  const pattern = new RegExp(`^((?:\\s*> ?){${getQuoteDepth(item)}})([ \\t]*)`);
  const nestedLines: NestedLine[] = [];
  for (let number = item.line.number + 1; number <= doc.lines; number += 1) {
    const line = doc.line(number);
    const [prefix, quote = '', indent = ''] = pattern.exec(line.text) ?? [];
    if (prefix === line.text) {
      continue;
    }
    if (getIndentWidth({ indent }) <= getIndentWidth(item)) {
      break;
    }
    nestedLines.push({ line, indent, indentFrom: line.from + quote.length });
  }
  return nestedLines;
}

export function findLastChild(
  doc: Text,
  parent: LinePrefix,
): LinePrefix | null {
  let child: LinePrefix | null = null;
  for (const { line } of listNestedLines(doc, parent)) {
    const prefix = parseLinePrefix(line);
    if (
      prefix.listMarker &&
      prefix.quote === parent.quote &&
      getIndentWidth(prefix) <= getIndentWidth(child ?? prefix)
    ) {
      child = prefix;
    }
  }
  return child;
}
