import fc from 'fast-check';
import { applyTextChanges } from '../../src/text/textChange';
import { diffTexts, findChangedRange } from '../../src/text/textDiff';

const text = fc.string({
  unit: fc.constantFrom('a', 'b', '\n', '😀', '😁'),
  maxLength: 30,
});

it('returns changes that turn one text into the other', () => {
  fc.assert(
    fc.property(
      text,
      text,
      (oldText, newText) =>
        applyTextChanges(oldText, diffTexts(oldText, newText)) === newText,
    ),
    { numRuns: 1000 },
  );
});

it('leaves the lines between two changes untouched', () => {
  expect(diffTexts('keep\nkeep too\n', 'top\nkeep\nkeep too\nend')).toEqual([
    { from: 0, to: 0, insert: 'top\n' },
    { from: 14, to: 14, insert: 'end' },
  ]);
});

it('returns one change for texts that differ in very many lines', () => {
  expect(diffTexts('a\n'.repeat(2000), 'b\n'.repeat(2000))).toHaveLength(1);
});

it('finds the smallest changed range', () => {
  expect(findChangedRange('the red boat', 'the blue boat')).toEqual({
    from: 4,
    to: 7,
    insert: 'blue',
  });
});
