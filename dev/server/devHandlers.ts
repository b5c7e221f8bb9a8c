import { realpathSync } from 'node:fs';
import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import {
  resolveTargetPath,
  type ResolveRootPath,
} from '../../desktop/main/entryPaths';
import { createNodeFileService } from '../../desktop/main/nodeFileService';
import { isHiddenName } from '../../src/library/entryNames';
import { FileError } from '../../src/services/FileError';
import type { FolderGrant, FolderStore } from '../../src/services/FolderStore';
import type { PdfService } from '../../src/services/PdfService';
import { createPdf } from './chromiumPdf';

/** The methods that only the stand-ins call. */
export interface DevApi {
  listPickableFolders: () => Promise<FolderGrant[]>;
}

type DevHandlers = DevApi &
  Pick<PdfService, 'createPdf'> &
  Omit<FolderStore, 'isWriteAtomic' | 'pickFolder'>;

/** An `accessGrant` is the name of a subdirectory of `devRoot`. Moving that directory revokes it. */
export function createRootResolver(devRoot: string): ResolveRootPath {
  const devRootPath = realpathSync.native(devRoot);
  return accessGrant =>
    resolveTargetPath(devRootPath, accessGrant).catch((error: unknown) => {
      throw new FileError(
        'permissionDenied',
        'resolveRootPath',
        accessGrant,
        error,
      );
    });
}

export function createDevHandlers(devRoot: string): DevHandlers {
  const resolveRootPath = createRootResolver(devRoot);

  async function restoreGrant(accessGrant: string): Promise<FolderGrant> {
    return {
      accessGrant,
      displayName: accessGrant,
      uri: pathToFileURL(await resolveRootPath(accessGrant)).href,
    };
  }

  return {
    ...createNodeFileService(resolveRootPath),
    createPdf,
    restoreGrant,
    // The server keeps no record of a grant.
    releaseGrant: () => Promise.resolve(),
    listPickableFolders: async () => {
      const entries = await fs.readdir(devRoot, { withFileTypes: true });
      const directories = entries.filter(
        entry => entry.isDirectory() && !isHiddenName(entry.name),
      );
      return Promise.all(directories.map(({ name }) => restoreGrant(name)));
    },
  };
}
