import { nanoid } from '@reduxjs/toolkit';
import type { DesktopService } from '../../src/services/DesktopService';
import type {
  DirectoryEntry,
  EntryLocation,
} from '../../src/services/FolderStore';
import { logFailure } from '../../src/utils/logFailure';
import { createIpcClient } from '../ipc';
import type { MainConnection, WindowApi } from '../windowApi';

export function createDesktopService(
  connection: MainConnection,
): DesktopService {
  const client = createIpcClient<WindowApi>(connection.sendRequest, [
    'revealEntry',
    'copyEntryPath',
    'startWatch',
    'stopWatch',
    'setCloseGuard',
    'confirmClose',
  ]);
  const listenersByWatchId = new Map<string, () => void>();
  let closeHandler: (() => Promise<boolean>) | null = null;

  function watchEntry(
    kind: DirectoryEntry['kind'],
    location: EntryLocation,
    listener: () => void,
  ): () => void {
    const watchId = nanoid();
    listenersByWatchId.set(watchId, listener);
    const start = client
      .startWatch(watchId, kind, location)
      .catch((error: unknown) => logFailure('startWatch', error));

    return () => {
      listenersByWatchId.delete(watchId);
      start
        .then(() => client.stopWatch(watchId))
        .catch((error: unknown) => logFailure('stopWatch', error));
    };
  }

  function replaceCloseHandler(handler: typeof closeHandler): void {
    closeHandler = handler;
    client
      .setCloseGuard(handler !== null)
      .catch((error: unknown) => logFailure('setCloseGuard', error));
  }

  async function answerCloseRequest(): Promise<void> {
    if (!closeHandler || (await closeHandler())) {
      await client.confirmClose();
    }
  }

  connection.addEventListener(event => {
    if (event.type === 'entryChanged') {
      listenersByWatchId.get(event.watchId)?.();
    } else if (event.type === 'closeRequested') {
      answerCloseRequest().catch((error: unknown) =>
        logFailure('answerCloseRequest', error),
      );
    }
  });

  return {
    revealEntry: client.revealEntry,
    copyEntryPath: client.copyEntryPath,
    setCloseHandler: handler => {
      replaceCloseHandler(handler);
      return () => replaceCloseHandler(null);
    },
    watchFile: (location, listener) => watchEntry('file', location, listener),
    watchDirectory: (location, listener) =>
      watchEntry('folder', location, listener),
  };
}
