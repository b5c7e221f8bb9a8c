import { Decoration } from '@codemirror/view';
import type { NodeDecorators } from '../DecorationBuilder';

const codeMark = Decoration.mark({
  class: 'cm-inlineCode',
  attributes: { spellcheck: 'false' },
});

export const inlineCode: NodeDecorators = {
  InlineCode(node, builder) {
    builder.addDecoration(node, codeMark);
    for (const delimiter of node.getChildren('CodeMark')) {
      builder.addSyntax(delimiter, node);
    }
  },
};
