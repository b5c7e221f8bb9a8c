import { alert } from '@mdit/plugin-alert';
import MarkdownIt, { type StateCore, type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import footnotes from 'markdown-it-footnote';
import { addEmbedRules } from './embedRules';
import { addFrontMatterRules } from './frontMatterRules';
import { addLinkRules } from './linkRules';
import { addMathRules } from './mathRules';
import type { ParseEnvironment } from './ParseEnvironment';
import { addStructureRules } from './structureRules';
import { addTaskRules } from './taskRules';

/** As on GitHub, these are text within a paragraph: unclosed, they would swallow what follows. */
const RAW_TEXT_TAG_START =
  /^<(?=\/?(?:iframe|noembed|noframes|noscript|plaintext|script|style|template|textarea|title|xmp)\b)/i;

/** markdown-it's own rule resets `referenceBudget` from the source, which here lacks the definitions. */
function parseInlineTokens({ tokens, md, env }: StateCore): void {
  for (const { type, content, children } of tokens) {
    if (type === 'inline' && children) {
      md.inline.parse(content, md, env, children);
    }
  }
}

const parser = new MarkdownIt({ html: true, linkify: true })
  .use(addStructureRules)
  .use(addFrontMatterRules)
  .use(addMathRules)
  .use(addLinkRules)
  .use(addTaskRules)
  .use(addEmbedRules)
  .use(alert, {
    deep: true,
    titleRenderer: (tokens, index) => `<p>${tokens[index]?.markup}</p>`,
  })
  .use(cjkFriendly)
  .use(footnotes)
  // Footnotes are numbered across blocks, in model/footnotes.ts.
  .disable('footnote_tail');
parser.core.ruler.at('inline', parseInlineTokens);

function renderElement(token: Token | undefined, text = ''): string {
  return token
    ? `<${token.tag}${parser.renderer.renderAttrs(token)}>${parser.utils.escapeHtml(text)}</${token.tag}>`
    : '';
}

const { rules } = parser.renderer;
rules.html_inline = (tokens, index) =>
  tokens[index]?.content.replace(RAW_TEXT_TAG_START, '&lt;') ?? '';
rules.embed = (tokens, index) => renderElement(tokens[index]);
for (const type of ['front_matter', 'footnote_ref']) {
  rules[type] = (tokens, index) =>
    renderElement(tokens[index], tokens[index]?.content);
}

/** markdown-it would take a lone CR for a line break, which it is not in the editor. */
function maskCarriageReturns(source: string): string {
  return source.replaceAll('\r', ' ');
}

/** Parses the block structure only: inline tokens get no children. */
export function parseBlockTokens(
  source: string,
  environment: ParseEnvironment,
): Token[] {
  const tokens: Token[] = [];
  parser.block.parse(maskCarriageReturns(source), parser, environment, tokens);
  return tokens;
}

export function parseTokens(
  source: string,
  environment: ParseEnvironment,
): Token[] {
  return parser.parse(maskCarriageReturns(source), environment);
}

/** The result contains the document's raw HTML, unsanitized. */
export function renderTokens(tokens: Token[]): string {
  return parser.renderer.render(tokens, parser.options);
}

/** Returns the text that the inline Markdown `source` displays. A formula counts as its TeX. */
export function getDisplayedText(
  source: string,
  environment: ParseEnvironment,
): string {
  const tokens = parser.parseInline(source, environment)[0]?.children ?? [];
  return tokens
    .map(({ type, content }) => (type === 'html_inline' ? '' : content))
    .join('');
}
