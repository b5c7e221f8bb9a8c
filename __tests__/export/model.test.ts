import { DEFAULT_EXPORT_OPTIONS, parseMargin } from '../../src/export/model';

it('defaults to A4, 15 mm, 11 pt and page numbers', () => {
  expect(DEFAULT_EXPORT_OPTIONS).toEqual({
    paper: 'A4',
    margins: { top: 15, right: 15, bottom: 15, left: 15 },
    fontSize: 11,
    pageNumbers: true,
  });
});

it.each([
  ['0', 0],
  ['50', 50],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['12,', 12],
  [' .5 ', 0.5],
])('parses the margin "%s" as %d', (text, expectedMargin) => {
  expect(parseMargin(text)).toBe(expectedMargin);
});

it.each(['', '.', '-1', '50.1', '1e1', '0x10', '1,2,3', '1.2.3', 'ten'])(
  'rejects the margin "%s"',
  text => {
    expect(parseMargin(text)).toBeNull();
  },
);
