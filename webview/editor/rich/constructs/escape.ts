import { Decoration } from '@codemirror/view';
import { findTouchingNode } from '../../markdown/syntaxContext';
import { unescapeText } from '../../markdown/unescapeText';
import type { NodeDecorators } from '../DecorationBuilder';
import { TextWidget } from '../TextWidget';

export const escape: NodeDecorators = {
  Escape(node, builder) {
    // The table grid hides this backslash itself, also at the caret.
    if (
      builder.getText(node) !== '\\|' ||
      !findTouchingNode(builder.state, node.from, ['Table'])
    ) {
      builder.addSyntax({ from: node.from, to: node.from + 1 }, node);
    }
  },
  HardBreak({ from, to }, builder) {
    const marker = { from, to: to - 1 };
    builder.addSyntax(marker, marker);
  },
  Entity(node, builder) {
    if (!builder.isRevealed(node)) {
      const widget = new TextWidget(
        'cm-entity',
        unescapeText(builder.getText(node)),
      );
      builder.addDecoration(node, Decoration.replace({ widget }));
    }
  },
};
