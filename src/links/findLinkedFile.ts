import type { LinkReference } from '../bridge/pageApi';
import { getNameKey } from '../library/entryNames';
import { getParentUri, splitUri } from '../utils/uri';
import type { FileIndex } from './fileIndex';
import { resolvePath } from './linkTarget';

/**
 * Returns the first of `paths` that exists beside the document. A wiki link is
 * then tried from the root, and last by name anywhere in that root.
 */
export async function findLinkedFile(
  fileIndex: FileIndex,
  documentUri: string,
  syntax: LinkReference['syntax'],
  paths: string[],
): Promise<string | null> {
  const rootUri = splitUri(documentUri).folderId;
  const baseUris =
    syntax === 'wiki'
      ? [getParentUri(documentUri), rootUri]
      : [getParentUri(documentUri)];
  const candidateUris = new Set(
    baseUris.flatMap(baseUri => paths.map(path => resolvePath(baseUri, path))),
  );
  for (const candidateUri of candidateUris) {
    const uri = candidateUri && (await fileIndex.findEntry(candidateUri));
    if (uri) {
      return uri;
    }
  }
  if (syntax !== 'wiki') {
    return null;
  }

  const suffixes = paths.map(path => getNameKey(`/${path}`));
  const files = await fileIndex.listFiles(rootUri);
  return (
    files.find(({ uri }) =>
      suffixes.some(suffix => getNameKey(uri).endsWith(suffix)),
    )?.uri ?? null
  );
}
