import { FileError, type FileErrorCode } from '../src/services/FileError';
import type { EntryLocation, FolderStore } from '../src/services/FolderStore';
import {
  applyRename,
  getEntryName,
  getParentUri,
  isWithinUri,
} from '../src/utils/uri';

interface Fault {
  code: FileErrorCode;
  /** Limits the fault to matching paths. */
  pathPattern?: RegExp;
  /** For `writeFile`: returns what a partial write leaves in the file. */
  getPartialBytes?: (bytes: Uint8Array) => Uint8Array;
}

/** An in-memory disk. Its paths start with a root's name, as in "Notes/a.md". */
export class FakeFileSystem {
  /** `bytes` is null for a directory. */
  private readonly entries = new Map<
    string,
    { bytes: Uint8Array | null; modifiedAt: number | null }
  >();
  /** While set, each call of the operation fails. */
  faults: Partial<Record<keyof FolderStore, Fault>> = {};
  latenciesMs: Partial<
    Record<keyof FolderStore, number | ((path: string) => number)>
  > = {};
  readonly revokedRoots = new Set<string>();
  readonly calls: { operation: string; path: string }[] = [];
  isCaseInsensitive = false;
  /** The root that the picker returns. Null dismisses the picker. */
  pickedRoot: string | null = null;

  constructor(files: Record<string, string | Uint8Array> = {}) {
    for (const [path, content] of Object.entries(files)) {
      if (path.endsWith('/')) {
        this.addDirectories(path.slice(0, -1));
      } else {
        this.simulateExternalWrite(path, content);
      }
    }
  }

  simulateExternalWrite(
    path: string,
    content: string | Uint8Array,
    modifiedAt: number | null = Date.now(),
  ) {
    this.addDirectories(getParentUri(path));
    this.entries.set(path, {
      bytes: new Uint8Array(Buffer.from(content)),
      modifiedAt,
    });
  }

  simulateExternalDelete(deletedPath: string) {
    this.listSubtree(deletedPath).forEach(path => this.entries.delete(path));
  }

  getBytes(path: string) {
    return this.getEntry(path).bytes;
  }

  getText(path: string) {
    return Buffer.from(this.getBytes(path)).toString('utf8');
  }

  getModifiedAt(path: string) {
    return this.getEntry(path).modifiedAt;
  }

  listFilePaths() {
    return [...this.entries.keys()].filter(path => this.getBytes(path)).sort();
  }

  countCalls(operation: keyof FolderStore) {
    return this.calls.filter(call => call.operation === operation).length;
  }

  createFolderStore({ isWriteAtomic = true } = {}): FolderStore {
    const defineOperation =
      (operation: keyof FolderStore, runOperation) =>
      async ({ accessGrant, path: relativePath }: EntryLocation, argument?) => {
        const path = relativePath
          ? `${accessGrant}/${relativePath}`
          : accessGrant;
        this.calls.push({ operation, path });
        await this.waitForLatency(operation, path);
        this.assertGranted(accessGrant);
        this.applyFault(operation, path, argument);
        return runOperation(path, argument);
      };

    return {
      isWriteAtomic,
      pickFolder: async () => {
        this.revokedRoots.delete(this.pickedRoot);
        return this.pickedRoot === null ? null : createGrant(this.pickedRoot);
      },
      restoreGrant: async accessGrant => {
        this.assertGranted(accessGrant);
        return createGrant(accessGrant);
      },
      releaseGrant: async accessGrant =>
        void this.revokedRoots.add(accessGrant),
      listDirectory: defineOperation('listDirectory', path => {
        this.getEntry(path);
        const childPaths = [...this.entries.keys()].filter(
          child => child !== path && getParentUri(child) === path,
        );
        return childPaths.map(child => this.describeEntry(child));
      }),
      statEntry: defineOperation('statEntry', path => this.describeEntry(path)),
      hasEntry: defineOperation('hasEntry', path => this.isTaken(path)),
      readFile: defineOperation('readFile', (path, maxByteCount) => {
        if (this.getBytes(path).length > maxByteCount) {
          throw new FileError('sizeLimitExceeded', 'readFile', path);
        }
        return this.getBytes(path);
      }),
      writeFile: defineOperation('writeFile', (path, bytes) =>
        this.replaceBytes(path, bytes),
      ),
      createFile: defineOperation('createFile', path =>
        this.addEntry(path, new Uint8Array()),
      ),
      createDirectory: defineOperation('createDirectory', path =>
        this.addEntry(path, null),
      ),
      renameEntry: defineOperation('renameEntry', (oldPath, newName) => {
        const rename = {
          oldUri: oldPath,
          newUri: `${getParentUri(oldPath)}/${newName}`,
        };
        this.addEntry(rename.newUri, this.getBytes(oldPath));
        for (const path of this.listSubtree(oldPath)) {
          this.entries.set(applyRename(path, rename), this.getEntry(path));
          this.entries.delete(path);
        }
      }),
      deleteEntry: defineOperation('deleteEntry', path => {
        this.getEntry(path);
        this.simulateExternalDelete(path);
      }),
    };
  }

  private async waitForLatency(operation: keyof FolderStore, path: string) {
    const latency = this.latenciesMs[operation];
    const latencyMs = typeof latency === 'function' ? latency(path) : latency;
    if (latencyMs) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
  }

  private assertGranted(rootName: string) {
    if (this.revokedRoots.has(rootName)) {
      throw new FileError('permissionDenied', 'assertGranted', rootName);
    }
  }

  private applyFault(
    operation: keyof FolderStore,
    path: string,
    bytes: Uint8Array,
  ) {
    const fault = this.faults[operation];
    if (!fault || fault.pathPattern?.test(path) === false) {
      return;
    }
    if (fault.getPartialBytes) {
      this.replaceBytes(path, fault.getPartialBytes(bytes));
    }
    throw new FileError(fault.code, operation, path);
  }

  private getEntry(path: string) {
    const entry = this.entries.get(path);
    if (!entry) {
      throw new FileError('notFound', 'getEntry', path);
    }
    return entry;
  }

  private describeEntry(path: string) {
    const { bytes, modifiedAt } = this.getEntry(path);
    return {
      name: getEntryName(path),
      kind: bytes ? 'file' : 'folder',
      modifiedAt,
      size: bytes?.length ?? null,
    };
  }

  private listSubtree(ancestorPath: string) {
    return [...this.entries.keys()].filter(path =>
      isWithinUri(path, ancestorPath),
    );
  }

  private isTaken(path: string) {
    return this.isCaseInsensitive
      ? [...this.entries.keys()].some(
          other => other.toLowerCase() === path.toLowerCase(),
        )
      : this.entries.has(path);
  }

  private replaceBytes(path: string, bytes: Uint8Array) {
    Object.assign(this.getEntry(path), { bytes, modifiedAt: Date.now() });
  }

  private addEntry(path: string, bytes: Uint8Array | null) {
    this.getEntry(getParentUri(path));
    if (this.isTaken(path)) {
      throw new FileError('alreadyExists', 'addEntry', path);
    }
    this.entries.set(path, { bytes, modifiedAt: Date.now() });
  }

  private addDirectories(path: string) {
    if (!this.entries.has(path)) {
      this.entries.set(path, { bytes: null, modifiedAt: null });
      this.addDirectories(getParentUri(path));
    }
  }
}

export function createGrant(rootName: string) {
  return {
    displayName: rootName,
    uri: `fake://${rootName}`,
    accessGrant: rootName,
  };
}
