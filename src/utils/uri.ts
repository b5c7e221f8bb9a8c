// A `uri` is a `Folder.id` followed by the names below that root, joined by
// "/" and not percent-encoded, for example "f1/Travel/Lofoten trip.md".

export function joinUri(directoryUri: string, name: string): string {
  return `${directoryUri}/${name}`;
}

export function splitUri(uri: string): { folderId: string; path: string } {
  const [folderId = '', ...names] = uri.split('/');
  return { folderId, path: names.join('/') };
}

export function getEntryName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Returns the directory that contains `uri`. A root is its own parent. */
export function getParentUri(uri: string): string {
  return isRootUri(uri) ? uri : uri.slice(0, uri.lastIndexOf('/'));
}

export function isRootUri(uri: string): boolean {
  return !uri.includes('/');
}

/** Returns whether `uri` is `ancestorUri` or one of its descendants. */
export function isWithinUri(uri: string, ancestorUri: string): boolean {
  return uri === ancestorUri || uri.startsWith(`${ancestorUri}/`);
}

export interface UriRename {
  oldUri: string;
  newUri: string;
}

/** Returns what `uri` becomes after it, or one of its ancestors, is renamed. */
export function applyRename(
  uri: string,
  { oldUri, newUri }: UriRename,
): string {
  return isWithinUri(uri, oldUri) ? newUri + uri.slice(oldUri.length) : uri;
}
