import { createElement } from './createElement';

/** Builds the box that stands in for content that cannot be shown. It is valid inside a paragraph. */
export function createNotice(
  kind: 'error' | 'image' | 'info',
  title: string,
  detail: string,
): HTMLElement {
  return createElement(
    'span',
    `notice notice-${kind}`,
    createElement('span', 'notice-title', title),
    ' ',
    createElement('span', 'notice-detail', detail),
  );
}
