import type { MarkdownConfig } from '@lezer/markdown';
import { addTextLine } from './addTextLine';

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
      parse: (context, line) =>
        context.depth > MAX_CONTAINER_DEPTH && addTextLine(context, line),
    },
  ],
};
