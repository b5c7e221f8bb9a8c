import { getCellOrder } from '../../../../webview/renderer/tables/cellOrder';

it.each([
  ['integers', ['9', '10', '100']],
  ['signs', ['(30)', '−20', '-3', '0', '+2']],
  ['decimals', ['.05', '0.25', '0.3', '1e3']],
  [
    'thousands separators',
    ['999.5', '1,200', '12 000', '1,00,000', "2'000'000"],
  ],
  ['decimal commas', ['0,25', '0,3', '950', '1.200', '1.200,50']],
  ['currencies', ['-$5', '$-2', '€3.50', '40 kr', 'USD 500', '£1,000']],
  ['percentages', ['-4%', '2.25%', '2.5 %', '10%']],
  ['text', ['apple', 'Éclair', 'file 2', 'file 10', 'Zebra']],
  ['dates', ['2026-12-31', '2027-01-02', '2027-01-10']],
])('sorts %s', (_name, expectedTexts) => {
  const texts = [...expectedTexts].reverse();

  expect(getCellOrder(texts, 'asc').map(index => texts[index])).toEqual(
    expectedTexts,
  );
});

it.each([
  ['asc', [2, 1, 0]],
  ['desc', [1, 2, 0]],
])('keeps empty cells last in %s order', (direction, expectedOrder) => {
  expect(getCellOrder([' ', '2', '1'], direction)).toEqual(expectedOrder);
});

it.each(['asc', 'desc'])(
  'keeps equal cells in source order in %s order',
  direction => {
    expect(getCellOrder(['1', '1.0', '$1'], direction)).toEqual([0, 1, 2]);
  },
);
