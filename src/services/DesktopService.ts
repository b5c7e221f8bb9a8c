import type { EntryLocation } from './FolderStore';

/** What only the desktop can do. Its features show when this service is present. */
export interface DesktopService {
  revealEntry: (location: EntryLocation) => Promise<void>;
  /** Puts the entry's absolute path on the clipboard. */
  copyEntryPath: (location: EntryLocation) => Promise<void>;
  /** The window closes only after `handler` resolves to true. Returns a function that removes it. */
  setCloseHandler: (handler: () => Promise<boolean>) => () => void;
}
