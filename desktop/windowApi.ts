import type {
  DirectoryEntry,
  EntryLocation,
} from '../src/services/FolderStore';
import type { ShortcutName } from '../src/shortcuts/shortcutTable';
import type { SendRequest } from './ipc';

export const REQUEST_CHANNEL = 'request';
export const EVENT_CHANNEL = 'event';

/** The requests behind `DesktopService`. */
export interface WindowApi {
  revealEntry: (location: EntryLocation) => Promise<void>;
  copyEntryPath: (location: EntryLocation) => Promise<void>;
  startWatch: (
    watchId: string,
    kind: DirectoryEntry['kind'],
    location: EntryLocation,
  ) => Promise<void>;
  stopWatch: (watchId: string) => Promise<void>;
  /** While the window is guarded, closing it sends `closeRequested` instead. */
  setCloseGuard: (isGuarded: boolean) => Promise<void>;
  confirmClose: () => Promise<void>;
}

/** What the main process tells the window. */
export type WindowEvent =
  | { type: 'entryChanged'; watchId: string }
  | { type: 'closeRequested' }
  | { type: 'menuItemSelected'; name: ShortcutName };

/** The window's only connection to the main process. */
export interface MainConnection {
  sendRequest: SendRequest;
  /** Returns a function that removes `listener`. */
  addEventListener: (listener: (event: WindowEvent) => void) => () => void;
}
