import type { Token } from 'markdown-it';
import { createElement } from '../../content/createElement';
import { createNotice } from '../../content/notice';
import { renderTokens } from '../markdown/markdownParser';
import {
  listFootnoteTokens,
  parseChunk,
  type Chunk,
  type FootnoteMark,
} from '../model/Chunk';
import { getFootnoteId, getMarkId } from '../model/footnotes';
import { sanitizeHtml, TOKEN_ATTRIBUTE } from './sanitizeHtml';

/** The token attributes that the sanitizer has to see. */
const SANITIZED_ATTRIBUTES = ['href', 'type'];
const LONG_CELL_LENGTH = 30;
/** Each edit lays out every embed of its paragraph again, which takes seconds beyond this count. */
const MAX_EMBEDS_PER_PARAGRAPH = 1000;
/** The variation selector keeps iOS from drawing the arrow as an emoji. */
const BACK_LINK_TEXT = '\u21a9\ufe0e';

function applyFootnoteMarks(tokens: Token[], marks: FootnoteMark[]): void {
  listFootnoteTokens(tokens).forEach((token, index) => {
    const mark = marks[index];
    if (mark) {
      token.tag = 'a';
      token.content = String(mark.number);
      token.attrs = [
        ['class', 'footnote-mark'],
        ['id', getMarkId(mark)],
        ['href', `#${getFootnoteId(mark.number)}`],
        ['aria-label', `Footnote ${mark.number}`],
      ];
    }
  });
}

/**
 * The sanitizer removes classes and data attributes, so that raw HTML cannot imitate a
 * control. Those of Markdown tokens are therefore left out of the HTML and set afterward.
 */
function createFragment(blockTokens: Token[]): DocumentFragment {
  const tokens = blockTokens.flatMap(token => token.children ?? token);
  const attributeLists = tokens.map((token, index) => {
    if (token.map && token.tag) {
      token.attrSet('data-line', token.map[0]);
    }
    const attributes = token.attrs ?? [];
    token.attrs = attributes.filter(([name]) =>
      SANITIZED_ATTRIBUTES.includes(name),
    );
    if (token.attrs.length < attributes.length) {
      token.attrSet(TOKEN_ATTRIBUTE, index);
    }
    return attributes.filter(([name]) => !SANITIZED_ATTRIBUTES.includes(name));
  });

  const fragment = sanitizeHtml(renderTokens(blockTokens));
  for (const element of fragment.querySelectorAll(`[${TOKEN_ATTRIBUTE}]`)) {
    const index = Number(element.getAttribute(TOKEN_ATTRIBUTE));
    element.removeAttribute(TOKEN_ATTRIBUTE);
    for (const [name, value] of attributeLists[index] ?? []) {
      element.setAttribute(name, String(value));
    }
  }
  return fragment;
}

function frameTables(element: HTMLElement): void {
  for (const table of element.querySelectorAll('table')) {
    const frame = createElement('div', 'table-frame');
    table.replaceWith(frame);
    frame.append(table);
  }
  for (const cell of element.querySelectorAll('td')) {
    cell.classList.toggle(
      'long-cell',
      cell.textContent.length > LONG_CELL_LENGTH,
    );
  }
}

function createFootnote(
  content: DocumentFragment,
  number: number,
  markCount: number,
): HTMLElement {
  const item = createElement('li', '', content);
  item.id = getFootnoteId(number);
  const lastParagraph = item.querySelector(':scope > p:last-child') ?? item;
  for (let occurrence = 1; occurrence <= markCount; occurrence += 1) {
    const link = createElement('a', 'footnote-back-link', BACK_LINK_TEXT);
    link.href = `#${getMarkId({ number, occurrence })}`;
    link.setAttribute('aria-label', `Back to reference ${number}`);
    lastParagraph.append(' ', link);
  }
  const list = Object.assign(createElement('ol', '', item), { start: number });
  list.style.setProperty('--digitCount', String(String(number).length));
  return list;
}

function renderPlainText(source: string, isFirst: boolean): HTMLElement {
  const element = createElement('div', 'chunk plain-text', source);
  if (isFirst) {
    element.prepend(
      createNotice(
        'info',
        'Shown as plain text',
        'This part of the file is too long to format.',
      ),
    );
  }
  return element;
}

function hasTooManyEmbeds({ children }: Token): boolean {
  const embeds = children?.filter(({ type }) => type === 'embed') ?? [];
  return embeds.length > MAX_EMBEDS_PER_PARAGRAPH;
}

function renderMarkdown(chunk: Chunk): HTMLElement {
  const { variant, footnoteMarks = [] } = chunk;
  const tokens = parseChunk(chunk);
  if (tokens.some(hasTooManyEmbeds)) {
    return renderPlainText(chunk.source, true);
  }
  applyFootnoteMarks(tokens, footnoteMarks);
  if (variant.type === 'listPart' && tokens[0]?.tag === 'ol') {
    tokens[0].attrSet('start', variant.start);
    tokens[0].attrSet('style', `--digitCount: ${variant.digitCount}`);
  }
  const content = createFragment(tokens);
  const element =
    variant.type === 'footnote'
      ? createElement(
          'div',
          variant.number === 1
            ? 'chunk footnote first-footnote'
            : 'chunk footnote',
          createFootnote(content, variant.number, variant.markCount),
        )
      : createElement('div', 'chunk', content);
  frameTables(element);
  return element;
}

/** Builds the sanitized DOM of `chunk`. Its embeds are still empty, and its `data-line` values count from its start. */
export function renderChunk(chunk: Chunk): HTMLElement {
  const { source, variant } = chunk;
  const element =
    variant.type === 'plainText'
      ? renderPlainText(source, variant.isFirst)
      : renderMarkdown(chunk);
  element.dir = 'auto';
  element.classList.toggle('continued', 'isLast' in variant && !variant.isLast);
  return element;
}
