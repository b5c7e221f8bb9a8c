import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { FileError } from '../../src/services/FileError';
import { convertSystemError } from './systemErrors';

/** Returns the real path of a granted root, and rejects for any other grant. */
export type ResolveRootPath = (accessGrant: string) => Promise<string>;

export function isWithinDirectory(
  candidatePath: string,
  directoryPath: string,
): boolean {
  const relativePath = path.relative(directoryPath, candidatePath);
  return (
    relativePath.split(path.sep)[0] !== '..' && !path.isAbsolute(relativePath)
  );
}

/** Follows symbolic links, and rejects if the result is outside the real path `rootPath`. */
export async function resolveTargetPath(
  rootPath: string,
  relativePath: string,
): Promise<string> {
  const targetPath = await realpath(path.join(rootPath, relativePath));
  if (!isWithinDirectory(targetPath, rootPath)) {
    throw new FileError('permissionDenied', 'resolveTargetPath', relativePath);
  }
  return targetPath;
}

/** Returns the path of the entry itself, which can be a symbolic link or not exist yet. */
export async function resolveEntryPath(
  rootPath: string,
  relativePath: string,
  name = path.posix.basename(relativePath),
): Promise<string> {
  const parentPath = await resolveTargetPath(
    rootPath,
    path.posix.dirname(relativePath),
  );
  const entryPath = path.join(parentPath, name);
  // True for "", "." and "..", and for a name that contains a separator.
  if (path.basename(entryPath) !== name) {
    throw new FileError('permissionDenied', 'resolveEntryPath', relativePath);
  }
  return entryPath;
}

/** Returns the path under which the user knows an existing entry: a symbolic link is not followed. */
export async function resolveExistingPath(
  rootPath: string,
  relativePath: string,
): Promise<string> {
  try {
    await resolveTargetPath(rootPath, relativePath);
  } catch (error) {
    throw convertSystemError(error, 'resolveExistingPath', relativePath);
  }
  return path.join(rootPath, relativePath);
}
