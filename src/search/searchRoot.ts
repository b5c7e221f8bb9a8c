import pLimit from 'p-limit';
import type { ResultCollector } from './resultCollector';
import type { CorpusFile, SearchCorpus } from './searchCorpus';
import type { TimeSlice } from './timeSlice';

export const MAX_READS_PER_ROOT = 8;

interface SearchContext {
  corpus: SearchCorpus;
  collector: ResultCollector;
  timeSlice: TimeSlice;
  /** The files whose text `collector` already has. */
  searchedUris: ReadonlySet<string>;
  signal: AbortSignal;
}

/** Passes the names and texts below `rootUri` to `collector`, each directory as soon as it is listed. */
export async function searchRoot(
  rootUri: string,
  { corpus, collector, timeSlice, searchedUris, signal }: SearchContext,
): Promise<void> {
  // Files are not queued one by one: a promise for each would cost more than
  // matching a cached text, and a cancelled query would leave thousands to drain.
  const runSerially = pLimit(1);
  const pendingReads = new Set<Promise<void>>();

  function startRead(file: CorpusFile): void {
    const read = corpus.readContent(file).then(content => {
      pendingReads.delete(read);
      collector.addContent(file.uri, content);
    });
    pendingReads.add(read);
  }

  async function searchTexts(files: CorpusFile[]): Promise<void> {
    for (const file of files.filter(({ uri }) => !searchedUris.has(uri))) {
      if (pendingReads.size >= MAX_READS_PER_ROOT) {
        await Promise.race(pendingReads);
      }
      if (timeSlice.isExpired) {
        await timeSlice.yieldThread();
      }
      if (signal.aborted || collector.isTruncated) {
        return;
      }
      const content = corpus.getKnownContent(file);
      if (content) {
        collector.addContent(file.uri, content);
      } else {
        startRead(file);
      }
    }
  }

  async function searchDirectory(uri: string): Promise<void> {
    const { files, directoryUris, errorCode } = await corpus.listDirectory(uri);
    if (signal.aborted) {
      return;
    }
    if (errorCode) {
      collector.addSkippedDirectory({ uri, errorCode });
    }
    collector.addNames(files);
    await Promise.all([
      runSerially(searchTexts, files),
      ...directoryUris.map(searchDirectory),
    ]);
  }

  await searchDirectory(rootUri);
  await Promise.all(pendingReads);
}
