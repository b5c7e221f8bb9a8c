import pLimit from 'p-limit';
import { getNameKey, isHiddenName } from '../library/entryNames';
import type { FileAccess } from '../library/fileAccess';
import type { FileNode } from '../library/model';
import { getEntryName, getParentUri, isRootUri, joinUri } from '../utils/uri';

const LISTING_LIFETIME_MS = 5000;
const MAX_CONCURRENT_LISTINGS = 8;

interface CachedListing {
  expiresAt: number;
  nodes: Promise<FileNode[]>;
}

/** Finds the files that links name. Listings are cached briefly, because one note can have many images. */
export class FileIndex {
  private readonly listings = new Map<string, CachedListing>();
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_LISTINGS);

  constructor(private readonly files: FileAccess) {}

  /** Returns a URI under which the entry can be read, or null if it does not exist. */
  async findEntry(uri: string): Promise<string | null> {
    if (isRootUri(uri) || (await this.files.hasEntry(uri))) {
      return uri;
    }
    const listedUri = await this.getListedUri(uri);
    return listedUri !== uri && (await this.files.hasEntry(listedUri))
      ? listedUri
      : null;
  }

  /** Returns `uri` with each name in the Unicode form and letter case that its directory lists. */
  async getListedUri(uri: string): Promise<string> {
    if (isRootUri(uri)) {
      return uri;
    }
    const parentUri = await this.getListedUri(getParentUri(uri));
    const siblings = await this.listDirectory(parentUri);
    const name = getEntryName(uri);
    const nameKey = getNameKey(name);
    const listedNode =
      siblings.find(node => node.name === name) ??
      siblings.find(node => getNameKey(node.name) === nameKey);
    return listedNode?.uri ?? joinUri(parentUri, name);
  }

  /** Returns the files below `directoryUri` that are not hidden, least nested first. */
  async listFiles(directoryUri: string): Promise<FileNode[]> {
    let files: FileNode[] = [];
    let directoryUris = [directoryUri];
    while (directoryUris.length > 0) {
      const listings = await Promise.all(
        directoryUris.map(uri => this.listDirectory(uri)),
      );
      const nodes = listings.flat().filter(node => !isHiddenName(node.name));
      files = files.concat(nodes.filter(node => node.kind === 'file'));
      directoryUris = nodes
        .filter(node => node.kind === 'folder')
        .map(node => node.uri);
    }
    return files;
  }

  /** An unreadable directory counts as empty, so that it does not hide the others. */
  private listDirectory(uri: string): Promise<FileNode[]> {
    const cached = this.listings.get(uri);
    if (cached && cached.expiresAt > Date.now()) {
      return cached.nodes;
    }
    const nodes = this.limitConcurrency(() =>
      this.files.listDirectory(uri).catch(() => []),
    );
    this.listings.set(uri, {
      expiresAt: Date.now() + LISTING_LIFETIME_MS,
      nodes,
    });
    return nodes;
  }
}
