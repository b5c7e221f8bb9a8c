import { normalize } from 'pathe';
import type { LinkReference } from '../bridge/pageApi';
import { joinUri, splitUri } from '../utils/uri';

export interface LocalTarget {
  /** The spellings to try, in order. Empty for a link within the document. */
  paths: string[];
  anchor: string | null;
}

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A name such as "100%.md" is not an escape sequence.
    return text;
  }
}

export function isOpenableUrl({ syntax, target }: LinkReference): boolean {
  return syntax === 'markdown' && /^(https?:\/\/|mailto:)/i.test(target);
}

/** Returns null for a URL with a scheme or a host. */
export function parseLocalTarget({
  syntax,
  target,
}: LinkReference): LocalTarget | null {
  const [path = '', ...anchors] = target.split('#').map(part => part.trim());
  const anchor = anchors.at(-1) ?? null;
  if (syntax === 'wiki') {
    return { paths: path ? [path] : [], anchor };
  }
  if (/^([a-z][a-z\d+.-]*:|\/\/)/i.test(path)) {
    return null;
  }
  const spellings = new Set([
    decodePercentEscapes(path.replace(/\?.*/, '')),
    decodePercentEscapes(path),
    path,
  ]);
  return {
    paths: [...spellings].filter(Boolean),
    anchor: anchor && decodePercentEscapes(anchor),
  };
}

/** Resolves `path` from a directory, or from its root after a leading "/". Returns null outside the root. */
export function resolvePath(directoryUri: string, path: string): string | null {
  const { folderId, path: directoryPath } = splitUri(directoryUri);
  const resolvedPath = normalize(
    path.startsWith('/') ? `.${path}` : `./${directoryPath}/${path}`,
  );
  return /^\.\.?(\/|$)/.test(resolvedPath)
    ? null
    : joinUri(folderId, resolvedPath.replace(/\/$/, ''));
}
