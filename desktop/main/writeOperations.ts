import fs from 'node:fs/promises';
import path from 'node:path';
import { FileError } from '../../src/services/FileError';
import { resolveEntryPath, resolveTargetPath } from './entryPaths';
import { replaceFile } from './replaceFile';

const ANY_WRITE_PERMISSION = 0o222;

function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** An atomic replace succeeds on a read-only file, and for root `access` ignores the mode bits. */
async function assertWritable(targetPath: string): Promise<void> {
  const stats = await fs.stat(targetPath);
  // Windows marks customized directories, such as Documents, read-only without enforcing it.
  const isModeIgnored = process.platform === 'win32' && stats.isDirectory();
  const isWritable =
    (isModeIgnored || (stats.mode & ANY_WRITE_PERMISSION) !== 0) &&
    (await isFulfilled(fs.access(targetPath, fs.constants.W_OK)));
  if (!isWritable) {
    throw new FileError('readOnly', 'assertWritable', targetPath);
  }
}

export async function writeFile(
  rootPath: string,
  relativePath: string,
  bytes: Uint8Array,
): Promise<void> {
  const filePath = await resolveTargetPath(rootPath, relativePath);
  if (!(await fs.stat(filePath)).isFile()) {
    throw new FileError('notFound', 'writeFile', relativePath);
  }
  await assertWritable(filePath);
  await replaceFile(filePath, bytes);
}

export async function createFile(
  rootPath: string,
  relativePath: string,
): Promise<void> {
  const filePath = await resolveEntryPath(rootPath, relativePath);
  await assertWritable(path.dirname(filePath));
  await fs.writeFile(filePath, '', { flag: 'wx' });
}

export async function createDirectory(
  rootPath: string,
  relativePath: string,
): Promise<void> {
  const directoryPath = await resolveEntryPath(rootPath, relativePath);
  await assertWritable(path.dirname(directoryPath));
  await fs.mkdir(directoryPath);
}

export async function renameEntry(
  rootPath: string,
  relativePath: string,
  newName: string,
): Promise<void> {
  const newPath = await resolveEntryPath(rootPath, relativePath, newName);
  if (await isFulfilled(fs.lstat(newPath))) {
    throw new FileError('alreadyExists', 'renameEntry', relativePath);
  }
  await fs.rename(await resolveEntryPath(rootPath, relativePath), newPath);
}

export async function deleteEntry(
  rootPath: string,
  relativePath: string,
): Promise<void> {
  await fs.rm(await resolveEntryPath(rootPath, relativePath), {
    recursive: true,
  });
}
