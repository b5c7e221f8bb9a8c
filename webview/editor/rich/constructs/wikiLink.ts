import type { SyntaxNode } from '@lezer/common';
import { matchWikiLink } from '../../../content/wikiLinkSyntax';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';
import { addImage } from './image';
import { addLink } from './link';

function decorateWikiLink(node: SyntaxNode, builder: DecorationBuilder): void {
  const source = builder.getText(node);
  const link = matchWikiLink(source, 0);
  if (!link) {
    return;
  }
  const { target, label, width } = link;
  if (link.isImage) {
    addImage(
      node,
      { reference: { syntax: 'wiki', target }, alt: label, width },
      builder,
    );
  } else {
    const from = node.from + source.lastIndexOf(label);
    addLink(node, { from, to: from + label.length }, builder);
  }
}

export const wikiLink: NodeDecorators = {
  WikiLink: decorateWikiLink,
  WikiEmbed: decorateWikiLink,
};
