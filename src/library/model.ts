import { z } from 'zod';
import type { FileErrorCode } from '../services/FileError';
import type { DirectoryEntry } from '../services/FolderStore';

export const folderSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  uri: z.string(),
  accessGrant: z.string(),
  addedAt: z.iso.datetime(),
  expanded: z.boolean(),
});

/** A root directory that the user granted. */
export type Folder = z.infer<typeof folderSchema>;

export const removedFolderSchema = folderSchema.pick({
  id: true,
  displayName: true,
  uri: true,
});

/** Kept so that adding the directory again reconnects the data stored under its `id`. */
export type RemovedFolder = z.infer<typeof removedFolderSchema>;

export interface FileNode extends DirectoryEntry {
  uri: string;
}

export type EntryKind = DirectoryEntry['kind'];

export type EntryReference = Pick<FileNode, 'uri' | 'name' | 'kind'>;

export interface DirectoryListing {
  /** The visible directories and Markdown files, in natural name order. */
  nodes: FileNode[];
  errorCode: FileErrorCode | null;
  /** Orders the results of overlapping requests for one directory. */
  requestNumber: number;
}
