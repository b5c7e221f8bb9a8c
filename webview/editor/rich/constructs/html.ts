import { Decoration } from '@codemirror/view';
import type { NodeDecorators } from '../DecorationBuilder';
import { addRawBlock } from '../rawBlock';

const inlineHtml = Decoration.mark({
  class: 'cm-marker cm-inlineHtml',
  attributes: { spellcheck: 'false' },
});

export const html: NodeDecorators = {
  HTMLBlock: (node, builder) => addRawBlock(node, builder, 'HTML'),
  ProcessingInstructionBlock: (node, builder) =>
    addRawBlock(node, builder, 'HTML'),
  CommentBlock: (node, builder) => addRawBlock(node, builder, 'Comment'),
  HTMLTag: (node, builder) => builder.addDecoration(node, inlineHtml),
  Comment: (node, builder) => builder.addDecoration(node, inlineHtml),
};
