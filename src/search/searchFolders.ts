import { MAX_SEARCHED_BYTE_COUNT, type SearchResults } from './model';
import { ResultCollector } from './resultCollector';
import type { SearchCorpus } from './searchCorpus';
import { searchRoot } from './searchRoot';
import { createSearchableText } from './textFolding';
import { TimeSlice } from './timeSlice';

const PROGRESS_INTERVAL_MS = 150;

export interface SearchRequest {
  query: string;
  rootUris: string[];
  /** Searched in place of their files, because they can have unsaved edits. */
  openDocuments: { uri: string; text: string }[];
  signal: AbortSignal;
  onProgress: (partialResults: SearchResults) => void;
}

/** Searches all roots at once. Resolves to null if `signal` is aborted first. */
export async function searchFolders(
  corpus: SearchCorpus,
  { query, rootUris, openDocuments, signal, onProgress }: SearchRequest,
): Promise<SearchResults | null> {
  const collector = new ResultCollector(query, rootUris);
  const timeSlice = new TimeSlice();
  const searchedUris = new Set<string>();
  for (const { uri, text } of openDocuments) {
    if (text.length <= MAX_SEARCHED_BYTE_COUNT) {
      collector.addContent(uri, createSearchableText(text));
      searchedUris.add(uri);
    }
  }

  const progressTimer = setInterval(() => {
    if (collector.hasChanges && !signal.aborted) {
      onProgress(collector.getResults({ isComplete: false }));
    }
  }, PROGRESS_INTERVAL_MS);
  try {
    const context = { corpus, collector, timeSlice, searchedUris, signal };
    await Promise.all(rootUris.map(rootUri => searchRoot(rootUri, context)));
  } finally {
    clearInterval(progressTimer);
  }

  if (signal.aborted) {
    return null;
  }
  corpus.pruneCache();
  return collector.getResults({ isComplete: true });
}
