import fc from 'fast-check';
import { createMatcher } from '../../../../webview/editor/find/matchPattern';

function listMatchedTexts(queryText, text, options = {}) {
  const findMatches = createMatcher({
    text: queryText,
    isCaseSensitive: false,
    isWholeWord: false,
    ...options,
  });
  return findMatches(text).map(({ from, to }) => text.slice(from, to));
}

it.each(['.*', '\\n', '[a]', '$1', '(', 'a|b', '😀'])(
  'treats %j as literal text',
  query => {
    expect(listMatchedTexts(query, `a\nb ${query}`)).toEqual([query]);
  },
);

it('matches nothing for an empty query', () => {
  expect(listMatchedTexts('', 'a')).toEqual([]);
});

describe('case', () => {
  const pairs = [
    ['bodø', 'BODØ'],
    ['ПАРОМ', 'паром'],
    ['ΟΔΟΣ', 'οδος'],
    ['istanbul', 'İstanbul'],
    ['IŞIK', 'ışık'],
    ['straße', 'STRASSE'],
  ];

  it.each(pairs)('finds %j as %j by default', (query, text) => {
    expect(listMatchedTexts(query, text)).toEqual([text]);
  });

  it.each(pairs)('tells %j from %j with Match case', (query, text) => {
    expect(
      listMatchedTexts(query, `${text} ${query}`, { isCaseSensitive: true }),
    ).toEqual([query]);
  });
});

describe('whole word', () => {
  it.each([
    ['bod', 'Bodø'],
    ['ller', 'Müller'],
    ['кот', 'котёл'],
    ['कम', 'कमी'],
    ['case', 'snake_case'],
    ['1', '10'],
    ['京', '東京に行く'],
  ])('rejects %j inside %j', (query, text) => {
    expect(listMatchedTexts(query, text, { isWholeWord: true })).toEqual([]);
  });

  it.each([
    ['øl', '«øl»'],
    ['ferry', 'a _ferry_'],
    ['c++', 'c++17'],
    ['a a', 'ba a a'],
    ['東京', '東京に行く'],
  ])('accepts %j in %j', (query, text) => {
    expect(listMatchedTexts(query, text, { isWholeWord: true })).toEqual([
      query,
    ]);
  });
});

describe('normalization', () => {
  it.each(['café', '한글', 'Việt', 'がっこう'])(
    'finds %j in both forms with either',
    word => {
      const forms = [word.normalize('NFC'), word.normalize('NFD')];

      const results = forms.map(query =>
        listMatchedTexts(query, forms.join(' ')),
      );

      expect(results).toEqual([forms, forms]);
    },
  );

  it('finds partly composed Vietnamese', () => {
    expect(listMatchedTexts('Vi\u1EC7t', 'Vi\u00EA\u0323t')).toHaveLength(1);
  });

  it('finds the same matches in the NFC and NFD forms of any text', () => {
    const unit = fc.constantFrom(...'eéÉêệaå하한かが ');
    fc.assert(
      fc.property(
        fc.string({ unit, minLength: 1, maxLength: 2 }),
        fc.string({ unit, minLength: 30 }),
        fc.record({ isCaseSensitive: fc.boolean(), isWholeWord: fc.boolean() }),
        (query, text, options) => {
          const matches = listMatchedTexts(
            query,
            text.normalize('NFD'),
            options,
          );

          expect(matches.map(match => match.normalize('NFC'))).toEqual(
            listMatchedTexts(query, text, options),
          );
        },
      ),
    );
  });
});

it('accepts a whole paragraph as the query', () => {
  const query = 'The weather held. '.repeat(55);

  expect(listMatchedTexts(query, `a ${query}`)).toEqual([query]);
});
