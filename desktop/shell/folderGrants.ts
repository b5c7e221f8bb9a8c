import type { BrowserWindow } from 'electron';
import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileError } from '../../src/services/FileError';
import type { FolderGrant, FolderStore } from '../../src/services/FolderStore';
import type { ResolveRootPath } from '../main/entryPaths';
import type { ElectronApi } from './ElectronApi';
import type { ShellStorage } from './ShellStorage';

/** An `accessGrant` is a real path. It is valid only if `storage` records that the user picked it. */
export function createGrantResolver(storage: ShellStorage): ResolveRootPath {
  return async accessGrant => {
    const rootPath = storage.state.grantedPaths.includes(accessGrant)
      ? await realpath(accessGrant).catch(() => null)
      : null;
    // A different real path means that a link has taken the directory's place.
    if (rootPath !== accessGrant) {
      throw new FileError('permissionDenied', 'resolveRootPath', accessGrant);
    }
    return rootPath;
  };
}

function createGrant(rootPath: string): FolderGrant {
  return {
    accessGrant: rootPath,
    // The root of a drive has no name.
    displayName: path.basename(rootPath) || rootPath,
    uri: pathToFileURL(rootPath).href,
  };
}

export function createGrantHandlers(
  { dialog }: ElectronApi,
  window: BrowserWindow,
  storage: ShellStorage,
): Pick<FolderStore, 'pickFolder' | 'restoreGrant' | 'releaseGrant'> {
  const resolveRootPath = createGrantResolver(storage);

  function listOtherPaths(rootPath: string): string[] {
    return storage.state.grantedPaths.filter(other => other !== rootPath);
  }

  return {
    pickFolder: async () => {
      const { filePaths } = await dialog.showOpenDialog(window, {
        title: 'Choose a folder',
        properties: ['openDirectory', 'createDirectory'],
      });
      if (filePaths[0] === undefined) {
        return null;
      }
      const rootPath = await realpath(filePaths[0]);
      await storage.updateState({
        grantedPaths: [...listOtherPaths(rootPath), rootPath],
      });
      return createGrant(rootPath);
    },
    restoreGrant: async accessGrant =>
      createGrant(await resolveRootPath(accessGrant)),
    releaseGrant: accessGrant =>
      storage.updateState({ grantedPaths: listOtherPaths(accessGrant) }),
  };
}
