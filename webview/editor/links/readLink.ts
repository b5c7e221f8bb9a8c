import type { EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import type { LinkReference } from '../../../src/bridge/pageApi';
import { matchWikiLink } from '../../content/wikiLinkSyntax';
import { findTouchingNode } from '../markdown/syntaxContext';
import { unescapeText } from '../markdown/unescapeText';
import { findDefinedDestination } from './linkDefinitions';

interface MarkdownLink {
  reference: LinkReference;
  textFrom: number;
  textTo: number;
}

/** Reads a Link or Image node. Returns null for bracketed text whose label has no definition. */
export function readMarkdownLink(
  state: EditorState,
  node: SyntaxNode,
): MarkdownLink | null {
  const [openingBracket, closingBracket, parenthesis] =
    node.getChildren('LinkMark');
  if (!openingBracket || !closingBracket) {
    return null;
  }
  const textFrom = openingBracket.to;
  const textTo = closingBracket.from;

  let destination: string | undefined;
  if (parenthesis) {
    const url = parenthesis.nextSibling;
    destination = url?.name === 'URL' ? state.sliceDoc(url.from, url.to) : '';
  } else {
    const labelNode = node.getChild('LinkLabel');
    const label =
      labelNode && state.sliceDoc(labelNode.from + 1, labelNode.to - 1);
    destination = findDefinedDestination(
      state,
      label || state.sliceDoc(textFrom, textTo),
    );
  }
  if (destination === undefined) {
    return null;
  }
  const target = unescapeText(destination.replace(/^<(.*)>$/, '$1'));
  return { reference: { syntax: 'markdown', target }, textFrom, textTo };
}

function addScheme(address: string): string {
  if (/^www\./i.test(address)) {
    return `https://${address}`;
  }
  return address.includes(':') ? address : `mailto:${address}`;
}

/** Returns the destination of the link that contains or touches `offset`. */
export function findLinkReference(
  state: EditorState,
  offset: number,
): LinkReference | null {
  const node =
    findTouchingNode(state, offset, ['Link', 'WikiLink', 'WikiEmbed']) ??
    findTouchingNode(state, offset, ['URL']);
  if (!node || node.parent?.name === 'Image') {
    return null;
  }
  if (node.name === 'Link') {
    return readMarkdownLink(state, node)?.reference ?? null;
  }
  const source = state.sliceDoc(node.from, node.to);
  if (node.name === 'URL') {
    const isDefinition = node.parent?.name === 'LinkReference';
    return {
      syntax: 'markdown',
      target: isDefinition ? source : addScheme(source),
    };
  }
  const link = matchWikiLink(source, 0);
  return link && !link.isImage ? { syntax: 'wiki', target: link.target } : null;
}
