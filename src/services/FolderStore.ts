/** A root directory that the user granted through the system picker. */
export interface FolderGrant {
  displayName: string;
  /** The platform URI. It identifies the directory, but can change over time. */
  uri: string;
  /** The bookmark or permission token that restores access after a relaunch. */
  accessGrant: string;
}

export interface EntryLocation {
  accessGrant: string;
  /** Names below the granted root, joined by "/". The root itself is "". */
  path: string;
}

export interface DirectoryEntry {
  name: string;
  kind: 'file' | 'folder';
  /** Milliseconds since the epoch, or null if the provider reports none. */
  modifiedAt: number | null;
  /** Bytes, or null if the provider reports none. */
  size: number | null;
}

/** Moves bytes inside granted roots. Every method rejects with a `FileError`. */
export interface EntryOperations {
  /** Lists every entry, hidden ones included, in no particular order. */
  listDirectory: (location: EntryLocation) => Promise<DirectoryEntry[]>;
  statEntry: (location: EntryLocation) => Promise<DirectoryEntry>;
  hasEntry: (location: EntryLocation) => Promise<boolean>;
  /** Fails with `sizeLimitExceeded` if the file is larger than `maxByteCount`. */
  readFile: (
    location: EntryLocation,
    maxByteCount: number,
  ) => Promise<Uint8Array>;
  /** Replaces the content of an existing file. It never creates one. */
  writeFile: (location: EntryLocation, bytes: Uint8Array) => Promise<void>;
  /** Creates an empty file. Fails with `alreadyExists` if the name is taken. */
  createFile: (location: EntryLocation) => Promise<void>;
  /** Fails with `alreadyExists` if the name is taken. */
  createDirectory: (location: EntryLocation) => Promise<void>;
  /** Renames within the parent. Fails with `alreadyExists` if `newName` is taken. */
  renameEntry: (location: EntryLocation, newName: string) => Promise<void>;
  /** Deletes a file, or a directory with all of its descendants. */
  deleteEntry: (location: EntryLocation) => Promise<void>;
}

export interface FolderStore extends EntryOperations {
  /** False if an interrupted `writeFile` can leave a file partly written. */
  isWriteAtomic: boolean;
  /** Resolves to null if the user dismisses the picker. */
  pickFolder: () => Promise<FolderGrant | null>;
  /** Checks a stored grant and returns its current form, which replaces it. */
  restoreGrant: (accessGrant: string) => Promise<FolderGrant>;
  releaseGrant: (accessGrant: string) => Promise<void>;
}
