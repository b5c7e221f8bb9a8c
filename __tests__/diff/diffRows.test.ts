import { compareTexts } from '../../src/diff/diffRows';

const createLines = (prefix, lineCount) =>
  Array.from({ length: lineCount }, (_line, index) => `${prefix} ${index}`);

it('collapses the unchanged lines that are far from a change', () => {
  const text = createLines('line', 10).join('\n');

  expect(compareTexts(text, `${text}\nnew`).rows).toEqual([
    { type: 'gap', lineCount: 8 },
    { type: 'unchanged', text: 'line 8' },
    { type: 'unchanged', text: 'line 9' },
    { type: 'added', text: 'new' },
  ]);
});

it('marks the changed word of an edited line', () => {
  const { rows } = compareTexts(
    'We leave on Tuesday at noon',
    'We leave on Thursday at noon',
  );

  expect(
    rows.map(({ text, changedRange }) =>
      text.slice(changedRange.from, changedRange.to),
    ),
  ).toEqual(['Tuesday', 'Thursday']);
});

it('returns the new text whole when too many lines differ', () => {
  const newLines = createLines('new', 1000);

  const { outcome, rows } = compareTexts(
    createLines('old', 1000).join('\n'),
    newLines.join('\n'),
  );

  expect([outcome, rows.map(row => row.text)]).toEqual([
    'tooDifferent',
    newLines,
  ]);
});

it('splits a very long line into several rows', () => {
  const { rows } = compareTexts('', `\n${'x'.repeat(5000)}`);

  expect(rows.map(row => row.text.length)).toEqual([0, 2000, 2000, 1000]);
});
