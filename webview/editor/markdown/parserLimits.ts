import type { BlockContext, Line, MarkdownConfig } from '@lezer/markdown';

const MAX_CONTAINER_DEPTH = 40;

/** Leaves a block above `maxLength` unformatted: each keystroke parses it again, in quadratic time. */
export function limitInlineLength(maxLength: number): MarkdownConfig {
  return {
    parseInline: [
      {
        name: 'InlineLengthLimit',
        before: 'Escape',
        parse: ({ text, end }) => (text.length > maxLength ? end : -1),
      },
    ],
  };
}

/** Reads deeper quote and list markers as text, so that no tree walk can overflow the stack. */
export const containerDepthLimit: MarkdownConfig = {
  parseBlock: [
    {
      name: 'ContainerDepthLimit',
      before: 'Blockquote',
      parse(context: BlockContext, line: Line): boolean {
        if (context.depth <= MAX_CONTAINER_DEPTH) {
          return false;
        }
        const from = context.lineStart + line.pos;
        context.nextLine();
        context.addElement(
          context.elt('Paragraph', from, context.prevLineEnd()),
        );
        return true;
      },
    },
  ],
};
