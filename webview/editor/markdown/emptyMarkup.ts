import type { BlockContext, Line, MarkdownConfig } from '@lezer/markdown';
import { addTextLine } from './addTextLine';
import { readAhead } from './lookahead';

const EMPTY_STRIKETHROUGH = '~~~~';

function parseEmptyStrikethrough(context: BlockContext, line: Line): boolean {
  return (
    line.text.slice(line.pos) === EMPTY_STRIKETHROUGH &&
    !readAhead(context, context.lineStart + line.text.length).includes(
      EMPTY_STRIKETHROUGH,
    ) &&
    addTextLine(context, line)
  );
}

/**
 * Markup whose text is still to be typed. CommonMark reads "- " under a paragraph as a
 * heading's underline and "~~~~" as a code fence, which would restyle the surrounding text.
 */
export const emptyMarkup: MarkdownConfig = {
  parseBlock: [
    {
      name: 'EmptyBulletItem',
      endLeaf: (_context, { text, pos }) => text.slice(pos).trimEnd() === '-',
    },
    {
      name: 'EmptyStrikethrough',
      before: 'FencedCode',
      parse: parseEmptyStrikethrough,
    },
  ],
};
