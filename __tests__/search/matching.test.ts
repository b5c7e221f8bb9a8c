import fc from 'fast-check';
import { findTextMatches, splitAtMatches } from '../../src/search/matching';
import { isSearchableQuery } from '../../src/search/model';
import { createSearchableText, foldText } from '../../src/search/textFolding';

function findMatches(text, query, maxCount = 500) {
  return findTextMatches(createSearchableText(text), foldText(query), maxCount);
}

function findMatchedTexts(text, query) {
  const lines = text.split('\n');
  return findMatches(text, query).map(({ range }) =>
    lines[range.line - 1].slice(range.from, range.to),
  );
}

describe('isSearchableQuery', () => {
  it.each(['', 'a', 'e\u0301', '😀', '   '])('rejects %j', query => {
    expect(isSearchableQuery(query)).toBe(false);
  });

  it.each(['ab', '代数', '# '])('accepts %j', query => {
    expect(isSearchableQuery(query)).toBe(true);
  });
});

describe('findTextMatches', () => {
  it.each([
    ['budget', 'BUDGET'],
    ['МОСКВА', 'Москва'],
    ['ΟΔΟΣ', 'οδος'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['strasse', 'Straße'],
    ['straße', 'STRAẞE'],
    ['istanbul', 'İstanbul'],
    ['ışık', 'IŞIK'],
    ['𐐨𐐩', '𐐀𐐁'],
  ])('ignores letter case: %s finds %s', (query, word) => {
    expect(findMatchedTexts(`a ${word} b`, query)).toEqual([word]);
  });

  it.each(['étude', 'Việt', '한글', 'がぎ'])(
    'treats both forms of %s alike',
    word => {
      const forms = [word.normalize('NFC'), word.normalize('NFD')];

      for (const query of forms) {
        expect(findMatchedTexts(forms.join('\n'), query)).toEqual(forms);
      }
    },
  );

  it('does not match a base letter without its accent in either form', () => {
    expect(findMatches('café\ncafe\u0301', 'cafe')).toEqual([]);
  });

  it.each(['.*', '[a]', '(a', '\\d', 'a+'])('takes %s literally', query => {
    expect(findMatchedTexts(`aa 1\n${query}`, query)).toEqual([query]);
  });

  it('returns only the first match of each line', () => {
    expect(findMatches('ab ab\n\n ab', 'ab').map(({ range }) => range)).toEqual(
      [
        { line: 1, from: 0, to: 2 },
        { line: 3, from: 1, to: 3 },
      ],
    );
  });

  it('stops at maxCount', () => {
    expect(findMatches('ab\n'.repeat(10), 'ab', 3)).toHaveLength(3);
  });

  it('reports source offsets after characters whose folded length differs', () => {
    const unit = fc.constantFrom(
      ...['a', ' ', '\n', 'é', 'e\u0301', '\u0323', 'ß', 'İ', 'ﬃ', 'ΐ', '😀'],
      ...['한'.normalize('NFD'), '\u0958', '\u{2F800}'],
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), prefix => {
        const lines = prefix.split('\n');
        const from = lines.at(-1).length;

        const [match] = findMatches(`${prefix}Zoe\u0308 ß`, 'zoë');

        expect(match.range).toEqual({ line: lines.length, from, to: from + 4 });
      }),
    );
  });
});

describe('snippets', () => {
  it('omits inline Markdown around the match', () => {
    const line = 'A [ferry](Ferry.md) budget *under* **1,000**';

    expect(findMatches(line, 'budget')[0].snippet).toBe(
      'A ferry budget under 1,000',
    );
  });

  it('shows a short line without its indentation and list marker', () => {
    expect(findMatches('    - the budget  ', 'budget')[0].snippet).toBe(
      'the budget',
    );
  });

  it('cuts a long line between words', () => {
    const line = `${'earlier '.repeat(50)}budget${' afterwards'.repeat(50)}`;

    expect(findMatches(line, 'budget')[0].snippet).toBe(
      '…earlier earlier earlier budget afterwards afterwards afterwards…',
    );
  });

  it('does not split a surrogate pair', () => {
    const line = `${'😀'.repeat(50)}-budget-${'😀'.repeat(50)}`;

    expect(findMatches(line, 'budget')[0].snippet).toMatch(
      /^…😀+-budget-😀+…$/u,
    );
  });
});

describe('splitAtMatches', () => {
  it('marks every occurrence and keeps the text between them', () => {
    const markedText = splitAtMatches('E\u0301te\u0301 or été.md', 'ÉTÉ')
      .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
      .join('');

    expect(markedText).toBe('[E\u0301te\u0301] or [été].md');
  });
});
