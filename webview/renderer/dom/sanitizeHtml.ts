import createPurifier from 'dompurify';
import type { Embed } from '../markdown/embedRules';

/** Links an element to its Markdown token. A document cannot guess the name, so it cannot forge one. */
export const TOKEN_ATTRIBUTE = `data-token-${crypto.getRandomValues(new Uint32Array(2)).join('-')}`;

const ALLOWED_TAGS =
  `a abbr article aside b bdi bdo big blockquote br caption center cite code col
  colgroup dd del details dfn div dl dt em figcaption figure h1 h2 h3 h4 h5 h6 hr i img input ins kbd
  li mark ol p pre q rp rt ruby s samp section small span strike strong sub summary sup table tbody td
  tfoot th thead time tr tt u ul var wbr`.split(/\s+/);

const ALLOWED_ATTRIBUTES =
  `align alt checked colspan dir height href id lang name open reversed
  rowspan span src start style title type valign value width`.split(/\s+/);

const purifier = createPurifier(window);
purifier.setConfig({
  ALLOWED_TAGS,
  ALLOWED_ATTR: [...ALLOWED_ATTRIBUTES, TOKEN_ATTRIBUTE],
  ALLOW_ARIA_ATTR: false,
  ALLOW_DATA_ATTR: false,
  // Prefixing every id and name prevents DOM clobbering without dropping anchors such as "title".
  SANITIZE_NAMED_PROPS: true,
  SANITIZE_DOM: false,
  RETURN_DOM_FRAGMENT: true,
});

function replaceImage(image: HTMLImageElement): void {
  const styleWidth = /^\d+(%|(?=px))/.exec(image.style.width)?.[0];
  const embed: Embed = {
    type: 'image',
    reference: { syntax: 'markdown', target: image.getAttribute('src') ?? '' },
    alt: image.alt,
    title: image.title,
    width: styleWidth ?? image.getAttribute('width'),
    height: image.getAttribute('height'),
  };
  const element = image.ownerDocument.createElement('span');
  element.dataset.embed = JSON.stringify(embed);
  image.replaceWith(element);
}

/**
 * Returns DOM that can run no script, load nothing and restyle nothing. It belongs to an
 * inert document until it is inserted, so an `<img>` becomes an embed before it can load.
 */
export function sanitizeHtml(html: string): DocumentFragment {
  // The argument only selects the return type: `setConfig` overrides it.
  const fragment =
    purifier.sanitize(html, { RETURN_DOM_FRAGMENT: true }) ??
    new DocumentFragment();
  fragment.querySelectorAll('img').forEach(replaceImage);

  for (const element of fragment.querySelectorAll<HTMLElement>('[style]')) {
    const { textAlign } = element.style;
    element.removeAttribute('style');
    if (textAlign) {
      element.style.textAlign = textAlign;
    }
  }
  for (const input of fragment.querySelectorAll('input')) {
    if (input.type === 'checkbox') {
      input.disabled = !input.hasAttribute(TOKEN_ATTRIBUTE);
    } else {
      input.remove();
    }
  }
  return fragment;
}
