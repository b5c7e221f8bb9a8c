import type { SyntaxNode } from '@lezer/common';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';

function getHeadingClass(node: SyntaxNode): string {
  return `cm-heading cm-heading${node.name.slice(-1)}`;
}

function decorateAtxHeading(
  node: SyntaxNode,
  builder: DecorationBuilder,
): void {
  builder.getLines(node)[0]?.addClass(getHeadingClass(node));
  for (const { from, to } of node.getChildren('HeaderMark')) {
    builder.addSyntax({ from, to: Math.min(to + 1, node.to) }, node);
  }
}

function decorateSetextHeading(
  node: SyntaxNode,
  builder: DecorationBuilder,
): void {
  for (const line of builder.getLines(node)) {
    if (line.source.to < node.to) {
      line.addClass(getHeadingClass(node));
    } else {
      line.addClass('cm-headingUnderline');
      builder.addSyntax({ from: line.contentFrom, to: node.to }, node);
    }
  }
}

export const heading: NodeDecorators = {
  ATXHeading1: decorateAtxHeading,
  ATXHeading2: decorateAtxHeading,
  ATXHeading3: decorateAtxHeading,
  ATXHeading4: decorateAtxHeading,
  ATXHeading5: decorateAtxHeading,
  ATXHeading6: decorateAtxHeading,
  SetextHeading1: decorateSetextHeading,
  SetextHeading2: decorateSetextHeading,
};
