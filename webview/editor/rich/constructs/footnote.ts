import { Decoration } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';

const footnoteMark = Decoration.mark({ class: 'cm-footnoteMark' });

function decorateLabel(node: SyntaxNode, builder: DecorationBuilder): void {
  const from = node.from + '[^'.length;
  const to = node.from + builder.getText(node).indexOf(']');
  builder.addSyntax({ from: node.from, to: from }, node);
  builder.addSyntax({ from: to, to: node.to }, node);
  if (!builder.isRevealed(node)) {
    builder.addDecoration({ from, to }, footnoteMark);
  }
}

export const footnote: NodeDecorators = {
  FootnoteReference: decorateLabel,
  FootnoteLabel: decorateLabel,
  FootnoteDefinition(node, builder) {
    for (const line of builder.getLines(node)) {
      line.addClass('cm-definition');
    }
  },
};
