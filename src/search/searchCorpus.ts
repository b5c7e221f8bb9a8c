import pLimit, { type LimitFunction } from 'p-limit';
import { isLoadError } from '../document/model';
import { decodeDocumentFile } from '../document/readDocumentFile';
import { isVisibleEntry } from '../library/entryNames';
import type { FileAccess } from '../library/fileAccess';
import type { FileNode } from '../library/model';
import { getFileErrorCode, type FileErrorCode } from '../services/FileError';
import { splitUri } from '../utils/uri';
import {
  MAX_SEARCHED_BYTE_COUNT,
  type SearchableText,
  type SkipReason,
} from './model';
import type { TextCache } from './textCache';
import { createSearchableText, foldText } from './textFolding';

const MAX_LISTINGS_PER_ROOT = 4;

const skipReasons: Partial<Record<FileErrorCode, SkipReason>> = {
  sizeLimitExceeded: 'tooLarge',
  timeout: 'timeout',
};

export interface CorpusFile extends FileNode {
  foldedName: string;
}

interface CorpusListing {
  files: CorpusFile[];
  directoryUris: string[];
  errorCode: FileErrorCode | null;
}

export type FileContent = SearchableText | SkipReason;

/**
 * The files as they were when Search opened. It remembers listings, failures and
 * reads in progress, so that a later query repeats none of them. No method rejects.
 */
export class SearchCorpus {
  private readonly listings = new Map<string, Promise<CorpusListing>>();
  private readonly listingLimiters = new Map<string, LimitFunction>();
  private readonly listedUris = new Set<string>();
  private readonly pendingReads = new Map<string, Promise<FileContent>>();
  private readonly failedReads = new Map<string, SkipReason>();

  constructor(
    private readonly files: FileAccess,
    private readonly cache: TextCache,
  ) {}

  listDirectory(uri: string): Promise<CorpusListing> {
    const listing =
      this.listings.get(uri) ??
      this.getListingLimiter(uri)(() => this.loadListing(uri));
    this.listings.set(uri, listing);
    return listing;
  }

  /** Returns undefined if `file` has to be read. */
  getKnownContent(file: FileNode): FileContent | undefined {
    if ((file.size ?? 0) > MAX_SEARCHED_BYTE_COUNT) {
      return 'tooLarge';
    }
    return this.cache.getContent(file) ?? this.failedReads.get(file.uri);
  }

  async readContent(file: FileNode): Promise<FileContent> {
    const read = this.pendingReads.get(file.uri) ?? this.loadContent(file.uri);
    this.pendingReads.set(file.uri, read);
    const content = await read;
    // A read that `invalidateFile` overtook can be out of date.
    if (this.pendingReads.get(file.uri) === read) {
      this.pendingReads.delete(file.uri);
      if (typeof content === 'string') {
        this.failedReads.set(file.uri, content);
      } else {
        this.cache.setContent(file, content);
      }
    }
    return content;
  }

  /** Makes the next query read `uri` again. */
  invalidateFile(uri: string): void {
    this.cache.deleteEntry(uri);
    this.pendingReads.delete(uri);
    this.failedReads.delete(uri);
  }

  /** Frees the text of files that no longer exist. Call it once every directory is listed. */
  pruneCache(): void {
    this.cache.retainEntries(this.listedUris);
  }

  /** Each root has its own limiter, so that a slow root does not delay the others. */
  private getListingLimiter(uri: string): LimitFunction {
    const { folderId } = splitUri(uri);
    const limiter =
      this.listingLimiters.get(folderId) ?? pLimit(MAX_LISTINGS_PER_ROOT);
    this.listingLimiters.set(folderId, limiter);
    return limiter;
  }

  private async loadListing(uri: string): Promise<CorpusListing> {
    try {
      const allNodes = await this.files.listDirectory(uri);
      const nodes = allNodes.filter(isVisibleEntry);
      nodes.forEach(node => this.listedUris.add(node.uri));
      return {
        files: nodes
          .filter(node => node.kind === 'file')
          .map(node => ({ ...node, foldedName: foldText(node.name) })),
        directoryUris: nodes
          .filter(node => node.kind === 'folder')
          .map(node => node.uri),
        errorCode: null,
      };
    } catch (error) {
      const errorCode = getFileErrorCode(error);
      return { files: [], directoryUris: [], errorCode };
    }
  }

  private async loadContent(uri: string): Promise<FileContent> {
    try {
      const file = decodeDocumentFile(
        await this.files.readFile(uri, MAX_SEARCHED_BYTE_COUNT),
      );
      return isLoadError(file) ? 'unreadable' : createSearchableText(file.text);
    } catch (error) {
      return skipReasons[getFileErrorCode(error)] ?? 'unreadable';
    }
  }
}
