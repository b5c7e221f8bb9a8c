import type { EntryLocation } from '../../src/services/FolderStore';
import type { WindowApi, WindowEvent } from '../windowApi';
import { resolveExistingPath, type ResolveRootPath } from './entryPaths';
import { watchDirectory } from './watchDirectory';
import { watchPath } from './watchPath';

/** What Electron, or the dev preview in its place, does for a window. */
export interface WindowHost {
  sendEvent: (event: WindowEvent) => void;
  revealPath: (entryPath: string) => void;
  copyText: (text: string) => void | Promise<void>;
  closeWindow: () => void;
}

/** The main-process side of one window: its watches and its close guard. */
export class WindowSession {
  private readonly controllersByWatchId = new Map<string, AbortController>();
  private isCloseGuarded = false;

  readonly handlers: WindowApi = {
    revealEntry: async location =>
      this.host.revealPath(await this.resolvePath(location)),
    copyEntryPath: async location =>
      this.host.copyText(await this.resolvePath(location)),
    startWatch: async (watchId, kind, { accessGrant, path }) => {
      const controller = new AbortController();
      this.controllersByWatchId.set(watchId, controller);
      const watchEntry = kind === 'file' ? watchPath : watchDirectory;
      await watchEntry({
        rootPath: await this.resolveRootPath(accessGrant),
        relativePath: path,
        signal: controller.signal,
        onChange: () => this.host.sendEvent({ type: 'entryChanged', watchId }),
      });
    },
    stopWatch: watchId => {
      this.controllersByWatchId.get(watchId)?.abort();
      this.controllersByWatchId.delete(watchId);
      return Promise.resolve();
    },
    setCloseGuard: isGuarded => {
      this.isCloseGuarded = isGuarded;
      return Promise.resolve();
    },
    confirmClose: () => {
      this.resetState();
      this.host.closeWindow();
      return Promise.resolve();
    },
  };

  constructor(
    private readonly host: WindowHost,
    private readonly resolveRootPath: ResolveRootPath,
  ) {}

  /** Returns true if the window can close now. Otherwise it asks the app, which may confirm later. */
  requestClose(): boolean {
    if (this.isCloseGuarded) {
      this.host.sendEvent({ type: 'closeRequested' });
      return false;
    }
    return true;
  }

  /** Ends what the app started, after its page has closed or crashed. */
  resetState(): void {
    this.controllersByWatchId.forEach(controller => controller.abort());
    this.controllersByWatchId.clear();
    this.isCloseGuarded = false;
  }

  private async resolvePath(location: EntryLocation): Promise<string> {
    const rootPath = await this.resolveRootPath(location.accessGrant);
    return resolveExistingPath(rootPath, location.path);
  }
}
