import { compareNames } from '../library/naturalOrder';
import { getEntryName, getParentUri, isWithinUri } from '../utils/uri';

/** Returns `entries` in the order of `rootUris`, then by directory, then by name. */
export function sortByLocation<Entry extends { uri: string }>(
  entries: Entry[],
  rootUris: string[],
): Entry[] {
  return entries
    .map(entry => ({
      entry,
      rootIndex: rootUris.findIndex(rootUri => isWithinUri(entry.uri, rootUri)),
      directoryUri: getParentUri(entry.uri),
      name: getEntryName(entry.uri),
    }))
    .sort(
      (first, second) =>
        first.rootIndex - second.rootIndex ||
        (first.directoryUri === second.directoryUri
          ? compareNames(first.name, second.name)
          : compareNames(first.directoryUri, second.directoryUri)),
    )
    .map(({ entry }) => entry);
}
