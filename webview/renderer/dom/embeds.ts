import { renderCode } from '../../content/code';
import { createElement } from '../../content/createElement';
import { renderDiagram } from '../../content/diagram';
import type { ImageRenderer } from '../../content/image';
import { renderMath } from '../../content/math';
import type { Embed } from '../markdown/embedRules';

export function listEmbedElements(parent: Element): HTMLElement[] {
  return [...parent.querySelectorAll<HTMLElement>('[data-embed]')];
}

export function readEmbed(element: HTMLElement): Embed {
  return JSON.parse(element.dataset.embed ?? '') as Embed;
}

function renderCodeBlock(
  element: HTMLElement,
  source: string,
  language: string,
): Promise<void> {
  const code = document.createElement('code');
  element.classList.add('code-block');
  element.replaceChildren(createElement('pre', '', code));
  if (language) {
    element.prepend(createElement('span', 'code-language', language));
  }
  return renderCode(code, source, language);
}

/** Draws the formula, diagram, code or image that `element` stands for. */
export function renderEmbed(
  element: HTMLElement,
  renderImage: ImageRenderer,
): Promise<void> {
  const embed = readEmbed(element);
  switch (embed.type) {
    case 'math':
      return renderMath(element, embed.source, embed.isDisplay);
    case 'diagram':
      return renderDiagram(element, embed.source);
    case 'code':
      return renderCodeBlock(element, embed.source, embed.language);
    case 'image':
      return renderImage(element, embed);
  }
}
