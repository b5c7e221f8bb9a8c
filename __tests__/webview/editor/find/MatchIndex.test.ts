import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { MatchIndex } from '../../../../webview/editor/find/MatchIndex';
import { createMatcher } from '../../../../webview/editor/find/matchPattern';

const QUERY = { text: '12', isCaseSensitive: false, isWholeWord: false };
// Enough lines for a text tree of three levels.
const ORIGINAL_DOC = Text.of(
  Array.from({ length: 3000 }, (_line, index) => String(index)),
);
const offset = fc.nat(ORIGINAL_DOC.length);

/** Checks an index that was filled before a random edit against a search of the whole edited text. */
function checkAfterEdits(checkIndex) {
  const index = new MatchIndex(QUERY);
  index.countMatches(ORIGINAL_DOC);
  const insertion = fc.string({ unit: fc.constantFrom('1', '2', '\n') });
  fc.assert(
    fc.property(offset, insertion, offset, (from, insert, probeOffset) => {
      const doc = ORIGINAL_DOC.replace(from, from, Text.of(insert.split('\n')));
      const expectedMatches = createMatcher(QUERY)(doc.toString());
      checkIndex({ index, doc, expectedMatches, probeOffset });
    }),
    { numRuns: 30 },
  );
}

it('lists every match', () => {
  checkAfterEdits(({ index, doc, expectedMatches }) => {
    expect(index.listMatches(doc, 0, doc.length)).toEqual(expectedMatches);
  });
});

it('counts the matches before an offset', () => {
  checkAfterEdits(({ index, doc, expectedMatches, probeOffset }) => {
    expect(index.countMatchesBefore(doc, probeOffset)).toBe(
      expectedMatches.filter(({ from }) => from < probeOffset).length,
    );
  });
});

it('returns a match by its index', () => {
  checkAfterEdits(({ index, doc, expectedMatches, probeOffset }) => {
    const matchIndex = probeOffset % expectedMatches.length;

    expect(index.getMatch(doc, matchIndex)).toEqual(
      expectedMatches[matchIndex],
    );
  });
});
