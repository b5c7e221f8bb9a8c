import { countColumn, type Line } from '@codemirror/state';

const MARKDOWN_TAB_SIZE = 4;
const PREFIX_PATTERN =
  /^((?:[ \t]*> ?)*)([ \t]*)(?:([-+*]|\d{1,9}[.)])([ \t]+)(\[[ xX]\](?:[ \t]|$))?)?(#{1,6}(?:[ \t]+|$))?/;

export type ListKind = 'bullet' | 'numbered' | 'task';

/** The block markers at the start of a line, in order. An absent one is "". */
export interface LinePrefix {
  line: Line;
  quote: string;
  indent: string;
  /** For example "-" or "12.". */
  listMarker: string;
  listGap: string;
  checkbox: string;
  heading: string;
  /** Document offsets of the parts above, also of absent ones. */
  indentFrom: number;
  listFrom: number;
  checkboxFrom: number;
  headingFrom: number;
  textFrom: number;
}

export function parseLinePrefix(line: Line): LinePrefix {
  const [
    prefix = '',
    quote = '',
    indent = '',
    listMarker = '',
    listGap = '',
    checkbox = '',
    heading = '',
  ] = PREFIX_PATTERN.exec(line.text) ?? [];
  const indentFrom = line.from + quote.length;
  const textFrom = line.from + prefix.length;
  return {
    line,
    quote,
    indent,
    listMarker,
    listGap,
    checkbox,
    heading,
    indentFrom,
    listFrom: indentFrom + indent.length,
    checkboxFrom: textFrom - heading.length - checkbox.length,
    headingFrom: textFrom - heading.length,
    textFrom,
  };
}

export function isNumbered({ listMarker }: LinePrefix): boolean {
  return /^\d/.test(listMarker);
}

export function getListKind(prefix: LinePrefix): ListKind | null {
  if (!prefix.listMarker) {
    return null;
  }
  if (prefix.checkbox) {
    return 'task';
  }
  return isNumbered(prefix) ? 'numbered' : 'bullet';
}

/** Returns whether the line has nothing but quote markers and whitespace. */
export function isBlankLine({ line, listFrom }: LinePrefix): boolean {
  return listFrom === line.to;
}

export function getIndentWidth({ indent }: { indent: string }): number {
  return countColumn(indent, MARKDOWN_TAB_SIZE);
}

/** Returns the indentation that puts a line inside the list item. */
export function getContentIndent(item: LinePrefix): string {
  return item.indent + ' '.repeat(item.listMarker.length) + item.listGap;
}

/** Returns the marker of the item after one with `listMarker`: "-" for "-", and "10." for "9.". */
export function getNextListMarker(listMarker: string): string {
  return listMarker.replace(/\d+/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Returns `quote` without its innermost marker. */
export function getOuterQuote(quote: string): string {
  return quote.replace(/> ?$/, '');
}
