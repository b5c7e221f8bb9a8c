import type { MarkdownIt, StateInline } from 'markdown-it';
import { matchWikiLink, type WikiLink } from '../../content/wikiLinkSyntax';
import { convertToEmbed } from './embedRules';

function pushWikiLink(
  state: StateInline,
  { target, label, isImage, width }: WikiLink,
): void {
  if (isImage) {
    convertToEmbed(state.push('embed', '', 0), {
      type: 'image',
      reference: { syntax: 'wiki', target },
      alt: label,
      width,
    });
    return;
  }
  state.push('link_open', 'a', 1).attrs = [
    ['href', '#'],
    ['data-wiki-target', target],
  ];
  state.push('text', '', 0).content = label;
  state.push('link_close', 'a', -1);
}

function parseWikiLink(state: StateInline, isSilent: boolean): boolean {
  // A silent call scans the label of a Markdown link, which a nested link would invalidate.
  const link = !isSilent && matchWikiLink(state.src, state.pos);
  if (
    !link ||
    link.end > state.posMax ||
    (state.linkLevel > 0 && !link.isImage)
  ) {
    return false;
  }
  pushWikiLink(state, link);
  state.pos = link.end;
  return true;
}

export function addLinkRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('link', 'wiki_link', parseWikiLink);
  // The `fuzzyLink` option would also link file names, such as "notes.md".
  parser.linkify.add('www.', {
    validate: (text, offset, linkify) =>
      Math.max(
        0,
        linkify.testSchemaAt(`//${text.slice(offset)}`, 'http:', 0) - 2,
      ),
    normalize: match => {
      match.url = `http://${match.url}`;
    },
  });
}
