import { DocInput } from '@codemirror/language';
import type { Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import type { Heading } from '../../src/bridge/editorApi';
import { matchWikiLink } from '../content/wikiLinkSyntax';
import { markdownParser } from './markdown/markdownLanguage';
import { limitInlineLength } from './markdown/parserLimits';
import { unescapeText } from './markdown/unescapeText';

const HEADING_NODE = /^(?:ATX|Setext)Heading(\d)$/;
const INVISIBLE_NODE =
  /Mark$|^(LinkLabel|LinkTitle|Image|HTMLTag|Comment|FootnoteReference)$/;

const blockParser = markdownParser.configure(limitInlineLength(0));

function getDisplayedText(node: SyntaxNode, source: string): string {
  const isDestination =
    node.name === 'URL' &&
    node.parent?.name === 'Link' &&
    source[node.from - 1] !== '[';
  if (isDestination || INVISIBLE_NODE.test(node.name)) {
    return '';
  }
  if (node.name === 'Escape' || node.name === 'Entity') {
    return unescapeText(source.slice(node.from, node.to));
  }
  if (node.name === 'WikiLink') {
    return matchWikiLink(source, node.from)?.label ?? '';
  }
  let text = '';
  let offset = node.from;
  for (let child = node.firstChild; child; child = child.nextSibling) {
    text += source.slice(offset, child.from) + getDisplayedText(child, source);
    offset = child.to;
  }
  return text + source.slice(offset, node.to);
}

/** Parses the block structure of all of `doc`, because the editor's own tree ends near the viewport. */
export function listHeadings(doc: Text): Heading[] {
  const headings: Heading[] = [];
  blockParser.parse(new DocInput(doc)).iterate({
    enter({ type, from, to }) {
      const level = HEADING_NODE.exec(type.name)?.[1];
      if (level) {
        const source = doc.sliceString(from, to).replace(/\n[ \t>]+/g, '\n');
        const text = getDisplayedText(
          markdownParser.parse(source).topNode,
          source,
        );
        headings.push({
          level: Number(level),
          text: text.replace(/\s+/g, ' ').trim(),
          line: doc.lineAt(from).number,
        });
      }
      return type.is('BlockContext');
    },
  });
  return headings;
}
