import { watch, type FSWatcher } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import {
  getNameKey,
  isHiddenName,
  isMarkdownName,
} from '../../src/library/entryNames';
import { logFailure } from '../../src/utils/logFailure';
import { coalesceRuns } from '../../src/watch/coalesceRuns';
import { convertSystemError } from './systemErrors';
import { listTraversedPaths } from './traversedPaths';

/** Long enough that a save by rename is over, and a bulk copy causes few listings. */
const LISTING_DELAY_MS = 50;

// On Windows a watcher blocks the renaming of its directory's ancestors, so only the root is watched there.
const IS_WATCH_RECURSIVE = process.platform === 'win32';

interface WatchOptions {
  rootPath: string;
  relativePath: string;
  /** Ends the watch. */
  signal: AbortSignal;
  /** Also called once when the watch is in effect. */
  onChange: () => void;
}

/** Returns null if `directoryPath` cannot be watched. `changedPath` is null if the system names none. */
function openWatcher(
  directoryPath: string,
  listener: (changedPath: string | null) => void,
): FSWatcher | null {
  try {
    return watch(directoryPath, { recursive: IS_WATCH_RECURSIVE }, (_, name) =>
      listener(name ? path.join(directoryPath, name) : null),
    ).on('error', error => logFailure('watch', error));
  } catch (error) {
    // The watcher of its parent reports when a missing directory is created.
    if (convertSystemError(error, 'watch', directoryPath).code !== 'notFound') {
      logFailure('watch', error);
    }
    return null;
  }
}

/**
 * Watches the directories on the way to an entry, because a watcher follows an
 * inode and would miss the replacement of the entry, an ancestor or a link.
 */
function watchPath(
  { rootPath, relativePath, signal, onChange }: WatchOptions,
  { hasChildren }: { hasChildren: boolean },
): Promise<void> {
  let watchers: (FSWatcher | null)[] = [];

  function replaceWatchers(newWatchers: typeof watchers): void {
    watchers.forEach(watcher => watcher?.close());
    watchers = newWatchers;
  }

  const restartWatchers = coalesceRuns(async () => {
    const { traversedPaths, targetPath } = await listTraversedPaths(
      rootPath,
      relativePath,
    );
    if (signal.aborted) {
      return;
    }
    const traversedKeys = new Set(traversedPaths.map(getNameKey));

    function handleChange(changedPath: string | null): void {
      if (changedPath === null || traversedKeys.has(getNameKey(changedPath))) {
        void restartWatchers();
      } else if (hasChildren && path.dirname(changedPath) === targetPath) {
        onChange();
      }
    }

    const directoryPaths = new Set([
      ...traversedPaths.map(entryPath => path.dirname(entryPath)),
      ...(hasChildren ? [targetPath] : []),
    ]);
    replaceWatchers(
      (IS_WATCH_RECURSIVE ? [rootPath] : [...directoryPaths]).map(
        directoryPath => openWatcher(directoryPath, handleChange),
      ),
    );
    onChange();
  });

  signal.addEventListener('abort', () => replaceWatchers([]));
  return restartWatchers();
}

export function watchFile(options: WatchOptions): Promise<void> {
  return watchPath(options, { hasChildren: false });
}

/** Returns a string that changes when the tree's rows do, or null if the directory is unreadable. */
async function readListingKey(directoryPath: string): Promise<string | null> {
  try {
    const children = await fs.readdir(directoryPath, { withFileTypes: true });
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

/** Ignores a write to an existing file, so that saving does not list its directory again. */
export function watchDirectory(options: WatchOptions): Promise<void> {
  const { rootPath, relativePath, signal, onChange } = options;
  let reportedKey: string | null | undefined;

  const compareListing = coalesceRuns(async () => {
    await delay(LISTING_DELAY_MS);
    const listingKey = await readListingKey(path.join(rootPath, relativePath));
    if (listingKey !== reportedKey && !signal.aborted) {
      reportedKey = listingKey;
      onChange();
    }
  });

  return watchPath(
    { ...options, onChange: () => void compareListing() },
    { hasChildren: true },
  );
}
