import type { EntryLocation } from './FolderStore';

/**
 * Calls `listener` once the watch is in effect, which covers any change before
 * that, and again after each change. Returns a function that ends the watch.
 */
type WatchEntry = (location: EntryLocation, listener: () => void) => () => void;

/** What only the desktop can do. Its features show when this service is present. */
export interface DesktopService {
  revealEntry: (location: EntryLocation) => Promise<void>;
  /** Puts the entry's absolute path on the clipboard. */
  copyEntryPath: (location: EntryLocation) => Promise<void>;
  /** The window closes only after `handler` resolves to true. Returns a function that removes it. */
  setCloseHandler: (handler: () => Promise<boolean>) => () => void;
  /** Follows the path, so it outlives the file's deletion. The app's own writes are reported too. */
  watchFile: WatchEntry;
  /** Reports the changes to the directory's children that the tree can show. */
  watchDirectory: WatchEntry;
}
