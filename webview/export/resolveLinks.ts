import { slug } from 'github-slugger';
import type { LinkReference } from '../../src/bridge/pageApi';
import { isOpenableUrl, parseLocalTarget } from '../../src/links/linkTarget';
import { USER_ID_PREFIX } from '../renderer/model/anchors';

/** Returns the anchor of a link into the document named `title`, and null for any other link. */
function getOwnAnchor(reference: LinkReference, title: string): string | null {
  const target = parseLocalTarget(reference);
  const path = target?.paths[0];
  const isOwnDocument =
    path === undefined || path === title || path === `${title}.md`;
  return isOwnDocument && target?.anchor ? target.anchor.normalize() : null;
}

/**
 * Points each link within the document at its target's id, and keeps web and mail links.
 * Any other link loses its `href`, because the reader of a PDF does not have the linked file.
 */
export function resolveLinks(element: HTMLElement, title: string): void {
  const ids = new Set(
    [...element.querySelectorAll('[id], a[name]')].map(
      target => target.id || target.getAttribute('name'),
    ),
  );
  for (const link of element.querySelectorAll('a[href]')) {
    const wikiTarget = link.getAttribute('data-wiki-target');
    const reference: LinkReference = wikiTarget
      ? { syntax: 'wiki', target: wikiTarget }
      : { syntax: 'markdown', target: link.getAttribute('href') ?? '' };
    const anchor = getOwnAnchor(reference, title);
    const targetId =
      anchor &&
      [USER_ID_PREFIX + anchor, USER_ID_PREFIX + slug(anchor), anchor].find(
        id => ids.has(id),
      );
    if (targetId) {
      link.setAttribute('href', `#${targetId}`);
    } else if (!isOpenableUrl(reference)) {
      link.removeAttribute('href');
      link.classList.add('inactive-link');
    }
  }
}
