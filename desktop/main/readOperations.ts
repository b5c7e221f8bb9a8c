import fs, { type Dirent, type Stats } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { FileError } from '../../src/services/FileError';
import type { DirectoryEntry } from '../../src/services/FolderStore';
import { isWithinDirectory, resolveTargetPath } from './entryPaths';

// These cost less per call than their node:fs/promises versions, which adds up over thousands of files.
const readStats = promisify(fs.stat);
const readBytes = promisify(fs.readFile);

/** Returns null for a pipe, socket or device: reading one can block forever. */
function createEntry(name: string, stats: Stats): DirectoryEntry | null {
  if (!stats.isFile() && !stats.isDirectory()) {
    return null;
  }
  return {
    name,
    kind: stats.isDirectory() ? 'folder' : 'file',
    modifiedAt: stats.mtimeMs,
    size: stats.size,
  };
}

export async function statEntry(
  rootPath: string,
  relativePath: string,
): Promise<DirectoryEntry> {
  const entry = createEntry(
    path.posix.basename(relativePath),
    await readStats(await resolveTargetPath(rootPath, relativePath)),
  );
  if (!entry) {
    throw new FileError('notFound', 'statEntry', relativePath);
  }
  return entry;
}

export function hasEntry(
  rootPath: string,
  relativePath: string,
): Promise<boolean> {
  return statEntry(rootPath, relativePath).then(
    () => true,
    () => false,
  );
}

/**
 * Omits a symbolic link that is broken or leaves the root. So that a traversal
 * ends, it also omits a link to an ancestor, and a second directory link on one path.
 */
export async function listDirectory(
  rootPath: string,
  relativePath: string,
): Promise<DirectoryEntry[]> {
  const directoryPath = await resolveTargetPath(rootPath, relativePath);
  const isBehindLink =
    path.relative(directoryPath, path.join(rootPath, relativePath)) !== '';

  async function statLink(name: string): Promise<DirectoryEntry | null> {
    const targetPath = await resolveTargetPath(
      rootPath,
      path.join(relativePath, name),
    );
    const stats = await readStats(targetPath);
    const canFormCycle =
      stats.isDirectory() &&
      (isBehindLink || isWithinDirectory(directoryPath, targetPath));
    return canFormCycle ? null : createEntry(name, stats);
  }

  async function statChild(child: Dirent): Promise<DirectoryEntry | null> {
    const { name } = child;
    try {
      return child.isSymbolicLink()
        ? await statLink(name)
        : createEntry(name, await readStats(path.join(directoryPath, name)));
    } catch {
      // One entry that vanished or is unreadable must not hide the others.
      return null;
    }
  }

  const children = await fs.promises.readdir(directoryPath, {
    withFileTypes: true,
  });
  const entries = await Promise.all(children.map(statChild));
  return entries.filter(entry => entry !== null);
}

export async function readFile(
  rootPath: string,
  relativePath: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  const filePath = await resolveTargetPath(rootPath, relativePath);
  const stats = await readStats(filePath);
  if (!stats.isFile()) {
    throw new FileError('notFound', 'readFile', relativePath);
  }
  if (stats.size > maxByteCount) {
    throw new FileError('sizeLimitExceeded', 'readFile', relativePath);
  }
  return readBytes(filePath);
}
