import GithubSlugger, { slug } from 'github-slugger';
import type { Heading } from '../bridge/editorApi';

/** `anchor` is a GitHub-style slug, or the heading's own text as a wiki link gives it. */
export function findAnchoredHeading(
  headings: Heading[],
  anchor: string,
): Heading | undefined {
  const slugger = new GithubSlugger();
  const expectedSlug = slug(anchor.normalize('NFC'));
  return headings.find(
    heading => slugger.slug(heading.text.normalize('NFC')) === expectedSlug,
  );
}
