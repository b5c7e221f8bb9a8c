import pTimeout from 'p-timeout';
import { FileError } from '../services/FileError';
import type {
  DirectoryEntry,
  EntryLocation,
  EntryOperations,
} from '../services/FolderStore';
import { joinUri, splitUri } from '../utils/uri';
import type { FileNode, Folder } from './model';

export const FILE_TIMEOUT_MS = 30_000;

/**
 * The `FolderStore` operations, addressed by `uri`. Reads fail with `timeout`
 * after `FILE_TIMEOUT_MS`. Writes do not, because they cannot be cancelled.
 */
export interface FileAccess {
  /** Throws `permissionDenied` if the root of `uri` is not in the Library. */
  getLocation: (uri: string) => EntryLocation;
  listDirectory: (uri: string) => Promise<FileNode[]>;
  statEntry: (uri: string) => Promise<DirectoryEntry>;
  hasEntry: (uri: string) => Promise<boolean>;
  readFile: (uri: string, maxByteCount: number) => Promise<Uint8Array>;
  writeFile: (uri: string, bytes: Uint8Array) => Promise<void>;
  createFile: (uri: string) => Promise<void>;
  createDirectory: (uri: string) => Promise<void>;
  renameEntry: (uri: string, newName: string) => Promise<void>;
  deleteEntry: (uri: string) => Promise<void>;
}

export function createFileAccess(
  store: EntryOperations,
  getFolders: () => Pick<Folder, 'id' | 'accessGrant'>[],
): FileAccess {
  const pendingWritesByUri = new Map<string, Promise<void>>();

  function getLocation(uri: string): EntryLocation {
    const { folderId, path } = splitUri(uri);
    const folder = getFolders().find(({ id }) => id === folderId);
    if (!folder) {
      throw new FileError('permissionDenied', 'getLocation', uri);
    }
    return { accessGrant: folder.accessGrant, path };
  }

  function applyTimeout<Result>(
    uri: string,
    read: Promise<Result>,
  ): Promise<Result> {
    return pTimeout(read, {
      milliseconds: FILE_TIMEOUT_MS,
      fallback: () => Promise.reject(new FileError('timeout', 'read', uri)),
    });
  }

  async function readFile(
    uri: string,
    maxByteCount: number,
  ): Promise<Uint8Array> {
    // A new copy is visible, and can be opened, before its first write has finished.
    await Promise.allSettled([pendingWritesByUri.get(uri)]);
    return store.readFile(getLocation(uri), maxByteCount);
  }

  async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    const write = store.writeFile(getLocation(uri), bytes);
    pendingWritesByUri.set(uri, write);
    await write.finally(() => pendingWritesByUri.delete(uri));
  }

  return {
    getLocation,
    listDirectory: async uri => {
      const entries = await applyTimeout(
        uri,
        store.listDirectory(getLocation(uri)),
      );
      return entries.map(entry => ({
        ...entry,
        uri: joinUri(uri, entry.name),
      }));
    },
    statEntry: async uri =>
      applyTimeout(uri, store.statEntry(getLocation(uri))),
    hasEntry: async uri => applyTimeout(uri, store.hasEntry(getLocation(uri))),
    readFile: async (uri, maxByteCount) =>
      applyTimeout(uri, readFile(uri, maxByteCount)),
    writeFile,
    createFile: async uri => store.createFile(getLocation(uri)),
    createDirectory: async uri => store.createDirectory(getLocation(uri)),
    renameEntry: async (uri, newName) =>
      store.renameEntry(getLocation(uri), newName),
    deleteEntry: async uri => store.deleteEntry(getLocation(uri)),
  };
}
