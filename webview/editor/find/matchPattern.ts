import type { FindQuery } from '../../../src/bridge/findApi';

export interface Match {
  from: number;
  to: number;
}

/** Case pairs that `toLowerCase` and `toUpperCase` miss: Turkish i, Greek final sigma and capital sharp s. */
const EXTRA_CASE_FORMS: Record<string, string> = {
  i: 'İ',
  İ: 'i',
  I: 'ı',
  σ: 'ς',
  Σ: 'ς',
  ς: 'σ',
  ß: 'ẞ',
};

const FIRST_COMBINING_CODE = 0x300;
// Combining marks, and the vowels and final consonants of decomposed Hangul.
const COMBINING_RUN = /[\p{M}\u1160-\u11FF]+/uy;
// An underscore joins two words ("snake_case"), but at a word's edge it marks emphasis.
const WORD_INTERIOR = /(?<=[\p{L}\p{N}\p{M}]_*)(?=_*[\p{L}\p{N}\p{M}])/uy;
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{scx=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const SEGMENTER_CONTEXT_LENGTH = 16;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Returns the composed, decomposed and partly composed encodings of `character`. */
function listEncodings(character: string): string[] {
  const decomposed = character.normalize('NFD');
  const [base = '', ...marks] = decomposed;
  const partlyComposed = marks.map(
    (mark, index) =>
      (base + mark).normalize('NFC') + marks.toSpliced(index, 1).join(''),
  );
  return [
    character,
    character.normalize('NFC'),
    decomposed,
    ...partlyComposed.filter(form => form.normalize('NFD') === decomposed),
  ];
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function createPattern({ text, isCaseSensitive }: FindQuery): RegExp {
  const source = text.replace(/.[\p{M}\u1160-\u11FF]*/gsu, character => {
    const caseForms = isCaseSensitive
      ? [character]
      : [
          character,
          character.toLowerCase(),
          character.toUpperCase(),
          EXTRA_CASE_FORMS[character.normalize('NFC')] ?? character,
        ];
    const forms = [...new Set(caseForms.flatMap(listEncodings))];
    forms.sort((first, second) => second.length - first.length);
    return `(?:${forms.map(escapePattern).join('|')})`;
  });
  return new RegExp(source, 'g');
}

/** Returns whether the match ends inside a character that has a composed form, as "e" does in a decomposed "é". */
function endsInsideCharacter(text: string, { from, to }: Match): boolean {
  if (to === text.length || text.charCodeAt(to) < FIRST_COMBINING_CODE) {
    return false;
  }
  COMBINING_RUN.lastIndex = to;
  return (
    COMBINING_RUN.test(text) &&
    !text
      .slice(from, COMBINING_RUN.lastIndex)
      .normalize('NFC')
      .startsWith(text.slice(from, to).normalize('NFC'))
  );
}

function isWordBoundary(text: string, offset: number): boolean {
  WORD_INTERIOR.lastIndex = offset;
  if (!WORD_INTERIOR.test(text)) {
    return true;
  }
  if (!UNSPACED_SCRIPT.test(text.slice(offset - 1, offset + 1))) {
    return false;
  }
  const start = Math.max(0, offset - SEGMENTER_CONTEXT_LENGTH);
  const segments = wordSegmenter.segment(
    text.slice(start, offset + SEGMENTER_CONTEXT_LENGTH),
  );
  return segments.containing(offset - start)?.index === offset - start;
}

/**
 * Returns a function that lists the non-overlapping matches of `query` in a text.
 * The text is never normalized, so the offsets are those of the source.
 */
export function createMatcher(query: FindQuery): (text: string) => Match[] {
  if (query.text === '') {
    return () => [];
  }
  const pattern = createPattern(query);
  return text => {
    const matches: Match[] = [];
    for (let result = pattern.exec(text); result; result = pattern.exec(text)) {
      const match = { from: result.index, to: pattern.lastIndex };
      const isAccepted =
        !endsInsideCharacter(text, match) &&
        (!query.isWholeWord ||
          (isWordBoundary(text, match.from) && isWordBoundary(text, match.to)));
      if (isAccepted) {
        matches.push(match);
      } else {
        pattern.lastIndex = match.from + 1;
      }
    }
    return matches;
  };
}
