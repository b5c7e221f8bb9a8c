import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';
import {
  countGraphemes,
  countWords,
} from '../../../../webview/editor/counts/countText';
import {
  countDocument,
  updateTotals,
} from '../../../../webview/editor/counts/documentTotals';

const text = fc.string({
  unit: fc.constantFrom(
    ...'ab \n漢한',
    '\u0301',
    '\u200D',
    '\uFE0F',
    '👩',
    '🏽',
    '🇳',
    '🇴',
    '\u1100',
    '\u1161',
    '\u11A8',
    'क',
    '\u094D',
    '\u0600',
  ),
  maxLength: 30,
});

it('counts runs of non-whitespace as words', () => {
  expect(countWords(' # one\ttwo-part\n\nthree\u00A0four ')).toBe(5);
});

it('counts the same clusters as Intl.Segmenter', () => {
  const segmenter = new Intl.Segmenter();

  fc.assert(
    fc.property(
      text,
      value => countGraphemes(value) === [...segmenter.segment(value)].length,
    ),
    { numRuns: 2000 },
  );
});

it('updates the totals to what a full count gives', () => {
  fc.assert(
    fc.property(text, text, text, text, (prefix, removed, suffix, insert) => {
      const doc = Text.of((prefix + removed + suffix).split('\n'));
      const changes = ChangeSet.of(
        { from: prefix.length, to: prefix.length + removed.length, insert },
        doc.length,
      );
      const editedDoc = changes.apply(doc);
      const { wordCount, characterCount } = countDocument(editedDoc);

      expect(
        updateTotals(countDocument(doc), changes, editedDoc),
      ).toMatchObject({ wordCount, characterCount });
    }),
    { numRuns: 2000 },
  );
});
