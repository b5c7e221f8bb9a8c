import { watch, type FSWatcher } from 'node:fs';
import path from 'node:path';
import { getNameKey } from '../../src/library/entryNames';
import { logFailure } from '../../src/utils/logFailure';
import { coalesceRuns } from '../../src/watch/coalesceRuns';
import { convertSystemError } from './systemErrors';
import { listTraversedPaths } from './traversedPaths';

const ROOT_RETRY_DELAY_MS = 500;

// On Windows a watcher blocks the renaming of its directory's ancestors, so only the root is watched there.
const IS_WATCH_RECURSIVE = process.platform === 'win32';

export interface WatchOptions {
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
export function watchPath(
  { rootPath, relativePath, signal, onChange }: WatchOptions,
  onChildChange?: (name: string) => void,
): Promise<void> {
  let watchers: FSWatcher[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function replaceWatchers(newWatchers: FSWatcher[]): void {
    clearTimeout(retryTimer);
    watchers.forEach(watcher => watcher.close());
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
    // A watcher reports the removal of its own directory as a child with the same name.
    const rootEventPath = path.join(rootPath, path.basename(rootPath));
    const pathKeys = [rootEventPath, ...traversedPaths].map(getNameKey);

    function handleChange(changedPath: string | null): void {
      if (changedPath === null || pathKeys.includes(getNameKey(changedPath))) {
        void restartWatchers();
      } else if (path.dirname(changedPath) === targetPath) {
        onChildChange?.(path.basename(changedPath));
      }
    }

    const directoryPaths = new Set([
      ...traversedPaths.map(entryPath => path.dirname(entryPath)),
      ...(onChildChange ? [targetPath] : []),
    ]);
    replaceWatchers(
      (IS_WATCH_RECURSIVE ? [rootPath] : [...directoryPaths])
        .map(directoryPath => openWatcher(directoryPath, handleChange))
        .filter(watcher => watcher !== null),
    );
    // The root's parent is not granted, so no watcher can report the return of the root.
    if (watchers.length === 0) {
      retryTimer = setTimeout(
        () => void restartWatchers(),
        ROOT_RETRY_DELAY_MS,
      );
    }
    onChange();
  });

  signal.addEventListener('abort', () => replaceWatchers([]));
  return restartWatchers();
}
