import type { MarkdownIt, StateCore, Token } from 'markdown-it';
import type { ImageDescription } from '../../content/image';

/** Content that is drawn into its element after sanitizing. It is JSON in the `data-embed` attribute. */
export type Embed =
  | { type: 'math'; source: string; isDisplay: boolean }
  | { type: 'diagram'; source: string }
  | { type: 'code'; source: string; language: string }
  | ({ type: 'image' } & ImageDescription);

export function convertToEmbed(token: Token, embed: Embed): void {
  token.type = 'embed';
  token.tag = token.block ? 'div' : 'span';
  token.content = embed.type === 'image' ? '' : embed.source;
  token.children = null;
  token.attrs = [['data-embed', JSON.stringify(embed)]];
}

function describeCodeBlock({ info, content }: Token): Embed {
  const language = /[\p{L}\d_+#-]+/u.exec(info)?.[0] ?? '';
  const source = content.replace(/\n$/, '');
  switch (language.toLowerCase()) {
    case 'mermaid':
      return { type: 'diagram', source };
    case 'math':
      return { type: 'math', source, isDisplay: true };
    default:
      return { type: 'code', source, language };
  }
}

function describeImage(token: Token, { md, env }: StateCore): Embed {
  return {
    type: 'image',
    reference: { syntax: 'markdown', target: String(token.attrGet('src')) },
    alt: md.renderer.renderInlineAsText(token.children ?? [], md.options, env),
    title: token.attrGet('title')?.toString(),
  };
}

function convertEmbeds(state: StateCore): void {
  for (const token of state.tokens.flatMap(block => block.children ?? block)) {
    if (token.type === 'fence' || token.type === 'code_block') {
      convertToEmbed(token, describeCodeBlock(token));
    } else if (token.type === 'image') {
      convertToEmbed(token, describeImage(token, state));
    } else if (token.type === 'math_block') {
      const source = token.content;
      convertToEmbed(token, { type: 'math', source, isDisplay: true });
    }
  }
}

export function addEmbedRules(parser: MarkdownIt): void {
  parser.core.ruler.push('embeds', convertEmbeds);
}
