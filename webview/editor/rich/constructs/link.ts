import { Decoration } from '@codemirror/view';
import { readMarkdownLink } from '../../links/readLink';
import type { TextRange } from '../../markdown/syntaxContext';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';

const linkMark = Decoration.mark({ class: 'cm-link' });

/** Underlines `text`, and treats the rest of `construct` as syntax. */
export function addLink(
  construct: TextRange,
  text: TextRange,
  builder: DecorationBuilder,
): void {
  builder.addSyntax({ from: construct.from, to: text.from }, construct);
  builder.addDecoration(text, linkMark);
  builder.addSyntax({ from: text.to, to: construct.to }, construct);
}

export const link: NodeDecorators = {
  Link(node, builder) {
    const { textFrom: from = 0, textTo: to = 0 } =
      readMarkdownLink(builder.state, node) ?? {};
    if (from < to) {
      addLink(node, { from, to }, builder);
    }
  },
  Autolink(node, builder) {
    addLink(node, { from: node.from + 1, to: node.to - 1 }, builder);
  },
  URL(node, builder) {
    if (node.prevSibling?.name !== 'LinkMark') {
      builder.addDecoration(node, linkMark);
    }
  },
  LinkReference(node, builder) {
    for (const line of builder.getLines(node)) {
      line.addClass('cm-definition');
    }
  },
};
