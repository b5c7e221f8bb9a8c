import type { DesktopService } from '../src/services/DesktopService';
import type { EntryLocation } from '../src/services/FolderStore';

/** Its paths are those of `FakeFileSystem`, as in "Notes/a.md". */
export class FakeDesktop implements DesktopService {
  private readonly watches = new Set<{ path: string; listener: () => void }>();
  private closeHandler: (() => Promise<boolean>) | null = null;
  isClosed = false;

  revealEntry = jest.fn().mockResolvedValue(undefined);
  copyEntryPath = jest.fn().mockResolvedValue(undefined);

  setCloseHandler = (handler: () => Promise<boolean>) => {
    this.closeHandler = handler;
    return () => {
      this.closeHandler = null;
    };
  };

  watchFile = ({ accessGrant, path }: EntryLocation, listener: () => void) => {
    const watch = {
      path: path ? `${accessGrant}/${path}` : accessGrant,
      listener,
    };
    this.watches.add(watch);
    void Promise.resolve().then(listener);
    return () => void this.watches.delete(watch);
  };

  watchDirectory = this.watchFile;

  /** Presses the window's close button. `isClosed` becomes true once the app agrees. */
  requestClose() {
    void Promise.resolve(this.closeHandler?.() ?? true).then(canClose => {
      this.isClosed ||= canClose;
    });
  }

  /** Delivers a watcher event for the file or directory at `changedPath`. */
  reportChange(changedPath: string) {
    [...this.watches]
      .filter(({ path }) => path === changedPath)
      .forEach(({ listener }) => listener());
  }

  listWatchedPaths() {
    return [...this.watches].map(({ path }) => path).sort();
  }
}
