import type { TableSortState } from '../../../src/bridge/rendererApi';

const CURRENCY = `[A-Z]{0,2}\\p{Sc}|${Intl.supportedValuesOf('currency').join('|')}|[Kk]r\\.?|zł|Kč|Ft|Rs\\.?|元|円|원`;
const NUMBER = new RegExp(
  `^([+-]?)(?:${CURRENCY})?([+-]?)([\\d.,]*\\d)([eE][+-]?\\d+)?(?:${CURRENCY}|[%‰])?$`,
  'u',
);

interface Notation {
  pattern: RegExp;
  groupSeparator: string;
}

// Two-digit groups are Indian, as in 1,00,000.
const NOTATIONS: Notation[] = [
  {
    pattern: /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/,
    groupSeparator: ',',
  },
  { pattern: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/, groupSeparator: '.' },
];

function parseNumber(text: string, notations: Notation[]): number | null {
  const compactText = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/g, '-')
    // Accountants write a negative amount in parentheses.
    .replace(/^\((.*)\)$/, '-$1');
  const [, outerSign, innerSign, digits, exponent = ''] =
    NUMBER.exec(compactText) ?? [];
  const notation =
    digits && notations.find(({ pattern }) => pattern.test(digits));
  if (!notation) {
    return null;
  }
  const decimal = digits
    .replaceAll(notation.groupSeparator, '')
    .replace(',', '.');
  return Number(`${outerSign || innerSign}${decimal}${exponent}`);
}

/** "1.200" is ambiguous, so a notation that fits the whole column wins over one chosen per cell. */
function parseColumn(texts: string[]): number[] | null {
  for (const notations of [
    ...NOTATIONS.map(notation => [notation]),
    NOTATIONS,
  ]) {
    const numbers: number[] = [];
    for (const text of texts) {
      const number = text ? parseNumber(text, notations) : 0;
      if (number === null) {
        break;
      }
      numbers.push(number);
    }
    if (numbers.length === texts.length) {
      return numbers;
    }
  }
  return null;
}

/** Returns the indexes of `cellTexts` in sorted order. The sort is stable, and empty cells come last. */
export function getCellOrder(
  cellTexts: string[],
  direction: TableSortState['direction'],
): number[] {
  const texts = cellTexts.map(text => text.trim());
  const numbers = parseColumn(texts);
  const collator = new Intl.Collator(undefined, { numeric: true });
  const sign = direction === 'asc' ? 1 : -1;
  return texts
    .map((text, index) => ({ text, index, number: numbers?.[index] ?? 0 }))
    .sort(
      (first, second) =>
        Number(!first.text) - Number(!second.text) ||
        sign *
          (numbers
            ? first.number - second.number
            : collator.compare(first.text, second.text)),
    )
    .map(cell => cell.index);
}
