import type { InlineContext, MarkdownConfig } from '@lezer/markdown';
import { matchWikiLink } from '../../content/wikiLinkSyntax';

const BRACKET = '['.charCodeAt(0);
const EXCLAMATION_MARK = '!'.charCodeAt(0);

function parseWikiLink(
  context: InlineContext,
  charCode: number,
  from: number,
): number {
  const isEmbed = charCode === EXCLAMATION_MARK;
  if (!isEmbed && charCode !== BRACKET) {
    return -1;
  }
  const link = matchWikiLink(context.text, from - context.offset);
  if (!link) {
    return -1;
  }
  const to = context.offset + link.end;
  return context.addElement(
    context.elt(isEmbed ? 'WikiEmbed' : 'WikiLink', from, to, [
      context.elt('LinkMark', from, from + (isEmbed ? 3 : 2)),
      context.elt('LinkMark', to - 2, to),
    ]),
  );
}

export const wikiLinkSyntax: MarkdownConfig = {
  defineNodes: ['WikiLink', 'WikiEmbed'],
  parseInline: [{ name: 'WikiLink', before: 'Link', parse: parseWikiLink }],
};
