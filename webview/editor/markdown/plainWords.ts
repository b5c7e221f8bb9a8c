import type { InlineContext, MarkdownConfig } from '@lezer/markdown';

// A word before any other character can start an autolink, and two spaces a hard break.
const PLAIN_WORDS = /(?:[\u0080-\uFFFF]|[a-zA-Z\d]{0,30}[,.]?(?: (?! )|$))+/y;

/** Skips words that hold no syntax. Lezer would try each inline parser on each of their characters. */
export const plainWords: MarkdownConfig = {
  parseInline: [
    {
      name: 'PlainWords',
      before: 'Escape',
      parse(
        { text, offset }: InlineContext,
        _charCode: number,
        from: number,
      ): number {
        PLAIN_WORDS.lastIndex = from - offset;
        return PLAIN_WORDS.test(text) ? offset + PLAIN_WORDS.lastIndex : -1;
      },
    },
  ],
};
