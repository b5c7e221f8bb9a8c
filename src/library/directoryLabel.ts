import { getEntryName, isRootUri } from '../utils/uri';
import type { RemovedFolder } from './model';

/** Returns the location of a directory as the user knows it, such as "Notes / Travel". */
export function getDirectoryLabel(
  folders: RemovedFolder[],
  directoryUri: string,
): string {
  const [folderId, ...names] = directoryUri.split('/');
  const root = folders.find(({ id }) => id === folderId);
  return [root?.displayName ?? 'Removed folder', ...names].join(' / ');
}

export function getDirectoryName(
  folders: RemovedFolder[],
  directoryUri: string,
): string {
  return isRootUri(directoryUri)
    ? getDirectoryLabel(folders, directoryUri)
    : getEntryName(directoryUri);
}
