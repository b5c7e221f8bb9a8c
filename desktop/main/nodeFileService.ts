import { constants, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { FileError, type FileErrorCode } from '../../src/services/FileError';
import type {
  DirectoryEntry,
  EntryLocation,
  EntryOperations,
} from '../../src/services/FolderStore';
import { resolveEntryPath, resolveTargetPath } from './entryPaths';

const ANY_WRITE_PERMISSION = 0o222;

const codesBySystemCode: Record<string, FileErrorCode> = {
  EACCES: 'permissionDenied',
  EPERM: 'permissionDenied',
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EISDIR: 'notFound',
  EEXIST: 'alreadyExists',
  EROFS: 'readOnly',
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
  ETIMEDOUT: 'timeout',
};

function getSystemErrorCode(error: unknown): FileErrorCode {
  return (
    codesBySystemCode[(error as NodeJS.ErrnoException).code ?? ''] ?? 'unknown'
  );
}

function createEntry(name: string, stats: Stats): DirectoryEntry {
  return {
    name,
    kind: stats.isDirectory() ? 'folder' : 'file',
    modifiedAt: stats.mtimeMs,
    size: stats.size,
  };
}

async function hasPath(entryPath: string): Promise<boolean> {
  return fs.lstat(entryPath).then(
    () => true,
    () => false,
  );
}

/** An atomic replace succeeds on a read-only file, and for root `access` ignores the mode bits. */
async function assertWritable(targetPath: string): Promise<void> {
  const { mode } = await fs.stat(targetPath);
  const isPermitted = await fs.access(targetPath, constants.W_OK).then(
    () => true,
    () => false,
  );
  if (!isPermitted || (mode & ANY_WRITE_PERMISSION) === 0) {
    throw new FileError('readOnly', 'assertWritable', targetPath);
  }
}

/** Returns null for an entry that vanished, is not a file or directory, or links outside the root. */
async function statChild(
  rootPath: string,
  relativePath: string,
): Promise<DirectoryEntry | null> {
  try {
    const stats = await fs.stat(
      await resolveTargetPath(rootPath, relativePath),
    );
    return stats.isFile() || stats.isDirectory()
      ? createEntry(path.posix.basename(relativePath), stats)
      : null;
  } catch {
    return null;
  }
}

/** `resolveRootPath` returns the real path of a granted root, and rejects for any other grant. */
export function createNodeFileService(
  resolveRootPath: (accessGrant: string) => Promise<string>,
): EntryOperations {
  function defineOperation<Arguments extends unknown[], Result>(
    name: string,
    runOperation: (
      rootPath: string,
      relativePath: string,
      ...args: Arguments
    ) => Promise<Result>,
  ): (location: EntryLocation, ...args: Arguments) => Promise<Result> {
    return async (location, ...args) => {
      try {
        return await runOperation(
          await resolveRootPath(location.accessGrant),
          location.path,
          ...args,
        );
      } catch (error) {
        throw error instanceof FileError
          ? error
          : new FileError(
              getSystemErrorCode(error),
              name,
              location.path,
              error,
            );
      }
    };
  }

  return {
    listDirectory: defineOperation(
      'listDirectory',
      async (rootPath, relativePath) => {
        const names = await fs.readdir(
          await resolveTargetPath(rootPath, relativePath),
        );
        const entries = await Promise.all(
          names.map(name =>
            statChild(rootPath, path.posix.join(relativePath, name)),
          ),
        );
        return entries.filter(entry => entry !== null);
      },
    ),
    statEntry: defineOperation('statEntry', async (rootPath, relativePath) =>
      createEntry(
        path.posix.basename(relativePath),
        await fs.stat(await resolveTargetPath(rootPath, relativePath)),
      ),
    ),
    hasEntry: defineOperation(
      'hasEntry',
      async (rootPath, relativePath) =>
        (await statChild(rootPath, relativePath)) !== null,
    ),
    readFile: defineOperation(
      'readFile',
      async (rootPath, relativePath, maxByteCount: number) => {
        const filePath = await resolveTargetPath(rootPath, relativePath);
        if ((await fs.stat(filePath)).size > maxByteCount) {
          throw new FileError('sizeLimitExceeded', 'readFile', relativePath);
        }
        return fs.readFile(filePath);
      },
    ),
    writeFile: defineOperation(
      'writeFile',
      async (rootPath, relativePath, bytes: Uint8Array) => {
        const filePath = await resolveTargetPath(rootPath, relativePath);
        await assertWritable(filePath);
        await writeFileAtomic(filePath, Buffer.from(bytes));
      },
    ),
    createFile: defineOperation(
      'createFile',
      async (rootPath, relativePath) => {
        const filePath = await resolveEntryPath(rootPath, relativePath);
        await assertWritable(path.dirname(filePath));
        await fs.writeFile(filePath, '', { flag: 'wx' });
      },
    ),
    createDirectory: defineOperation(
      'createDirectory',
      async (rootPath, relativePath) => {
        const directoryPath = await resolveEntryPath(rootPath, relativePath);
        await assertWritable(path.dirname(directoryPath));
        await fs.mkdir(directoryPath);
      },
    ),
    renameEntry: defineOperation(
      'renameEntry',
      async (rootPath, relativePath, newName: string) => {
        const newPath = await resolveEntryPath(rootPath, relativePath, newName);
        if (await hasPath(newPath)) {
          throw new FileError('alreadyExists', 'renameEntry', relativePath);
        }
        await fs.rename(
          await resolveEntryPath(rootPath, relativePath),
          newPath,
        );
      },
    ),
    deleteEntry: defineOperation(
      'deleteEntry',
      async (rootPath, relativePath) =>
        fs.rm(await resolveEntryPath(rootPath, relativePath), {
          recursive: true,
        }),
    ),
  };
}
