import { millisecondsInMinute } from 'date-fns/constants';
import fs from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { isHiddenName, isMarkdownName } from '../../src/library/entryNames';
import { coalesceRuns } from '../../src/watch/coalesceRuns';
import { resolveTargetPath } from './entryPaths';
import { watchPath, type WatchOptions } from './watchPath';

/** Long enough that a save by rename is over, and a bulk copy causes few listings. */
const LISTING_DELAY_MS = 50;

/** Returns a string that changes when the tree's rows do, or null if the directory is unreadable. */
async function readListingKey({
  rootPath,
  relativePath,
}: WatchOptions): Promise<string | null> {
  try {
    const children = await fs.readdir(
      await resolveTargetPath(rootPath, relativePath),
      { withFileTypes: true },
    );
    return children
      .filter(child => !child.isFile() || isMarkdownName(child.name))
      .map(child => child.name)
      .filter(name => !isHiddenName(name))
      .sort()
      .join('/');
  } catch {
    return null;
  }
}

/**
 * Reports the changes that the tree can show. Its times have no seconds, so of
 * the writes to an existing note only the first in each minute is reported.
 */
export function watchDirectory(options: WatchOptions): Promise<void> {
  const writeMinutesByName = new Map<string, number>();
  /** Undefined while a report is due whatever the listing is. */
  let reportedKey: string | null | undefined;

  const compareListing = coalesceRuns(async () => {
    await delay(LISTING_DELAY_MS);
    const listingKey = await readListingKey(options);
    if (listingKey !== reportedKey && !options.signal.aborted) {
      reportedKey = listingKey;
      options.onChange();
    }
  });

  function handleChildChange(name: string): void {
    const minute = Math.floor(Date.now() / millisecondsInMinute);
    if (isMarkdownName(name) && writeMinutesByName.get(name) !== minute) {
      writeMinutesByName.set(name, minute);
      reportedKey = undefined;
    }
    void compareListing();
  }

  return watchPath(
    { ...options, onChange: () => void compareListing() },
    handleChildChange,
  );
}
