/**
 * Text files of any size in a private app directory that the system does not
 * purge. A `fileName` has no directory part.
 */
export interface PrivateFileStore {
  /** Rejects if the file does not exist. */
  readText: (fileName: string) => Promise<string>;
  writeText: (fileName: string, text: string) => Promise<void>;
  /** Resolves also if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}
