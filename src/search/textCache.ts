import type { FileNode } from '../library/model';
import type { SearchableText } from './model';

// Each file is held twice, as it is and folded, so this fits about 24 MB of notes.
const MAX_CACHED_LENGTH = 48 * 1024 * 1024;

interface CacheEntry {
  file: FileNode;
  content: SearchableText;
}

function getContentLength({ text, foldedText }: SearchableText): number {
  return text.length + foldedText.length;
}

/** Without a modification time, an entry is valid only for the listing that it was read for. */
function isSameVersion(cachedFile: FileNode, file: FileNode): boolean {
  return (
    cachedFile === file ||
    (file.modifiedAt !== null &&
      file.modifiedAt === cachedFile.modifiedAt &&
      file.size === cachedFile.size)
  );
}

/**
 * Holds at most `maxLength` UTF-16 code units. A full cache refuses new entries:
 * each search visits every file, so LRU eviction would drop each just before its next use.
 */
export class TextCache {
  private readonly entries = new Map<string, CacheEntry>();
  private totalLength = 0;

  constructor(private readonly maxLength = MAX_CACHED_LENGTH) {}

  getContent(file: FileNode): SearchableText | undefined {
    const entry = this.entries.get(file.uri);
    return entry && isSameVersion(entry.file, file) ? entry.content : undefined;
  }

  setContent(file: FileNode, content: SearchableText): void {
    this.deleteEntry(file.uri);
    const totalLength = this.totalLength + getContentLength(content);
    if (totalLength <= this.maxLength) {
      this.entries.set(file.uri, { file, content });
      this.totalLength = totalLength;
    }
  }

  deleteEntry(uri: string): void {
    const entry = this.entries.get(uri);
    if (entry) {
      this.entries.delete(uri);
      this.totalLength -= getContentLength(entry.content);
    }
  }

  /** Deletes every entry that is not in `uris`. */
  retainEntries(uris: ReadonlySet<string>): void {
    for (const uri of this.entries.keys()) {
      if (!uris.has(uri)) {
        this.deleteEntry(uri);
      }
    }
  }
}
