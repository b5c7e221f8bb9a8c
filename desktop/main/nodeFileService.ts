import type {
  EntryLocation,
  EntryOperations,
} from '../../src/services/FolderStore';
import type { ResolveRootPath } from './entryPaths';
import { hasEntry, listDirectory, readFile, statEntry } from './readOperations';
import { convertSystemError } from './systemErrors';
import {
  createDirectory,
  createFile,
  deleteEntry,
  renameEntry,
  writeFile,
} from './writeOperations';

export function createNodeFileService(
  resolveRootPath: ResolveRootPath,
): EntryOperations {
  function defineOperation<Arguments extends unknown[], Result>(
    runOperation: (
      rootPath: string,
      relativePath: string,
      ...args: Arguments
    ) => Promise<Result>,
  ): (location: EntryLocation, ...args: Arguments) => Promise<Result> {
    return async ({ accessGrant, path }, ...args) => {
      try {
        const rootPath = await resolveRootPath(accessGrant);
        return await runOperation(rootPath, path, ...args);
      } catch (error) {
        throw convertSystemError(error, runOperation.name, path);
      }
    };
  }

  return {
    listDirectory: defineOperation(listDirectory),
    statEntry: defineOperation(statEntry),
    hasEntry: defineOperation(hasEntry),
    readFile: defineOperation(readFile),
    writeFile: defineOperation(writeFile),
    createFile: defineOperation(createFile),
    createDirectory: defineOperation(createDirectory),
    renameEntry: defineOperation(renameEntry),
    deleteEntry: defineOperation(deleteEntry),
  };
}
