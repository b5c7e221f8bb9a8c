import type { NodeDecorators } from '../DecorationBuilder';

export const horizontalRule: NodeDecorators = {
  HorizontalRule(node, builder) {
    builder.addSyntax(node, node);
    if (!builder.isRevealed(node)) {
      builder.getLines(node)[0]?.addClass('cm-rule');
    }
  },
};
