import { findTextMatches } from './matching';
import {
  MAX_RESULT_COUNT,
  type FileMatches,
  type SearchResults,
  type SkippedDirectory,
} from './model';
import { sortByLocation } from './resultOrder';
import type { CorpusFile, FileContent } from './searchCorpus';
import { foldText } from './textFolding';

// One match above the cap shows that the results are truncated.
const MAX_COLLECTED_COUNT = MAX_RESULT_COUNT + 1;

function truncateMatches(
  files: FileMatches[],
  maxCount: number,
): FileMatches[] {
  let remainingCount = maxCount;
  return files.flatMap(file => {
    const matches = file.matches.slice(0, remainingCount);
    remainingCount -= matches.length;
    return matches.length > 0 ? [{ uri: file.uri, matches }] : [];
  });
}

/** Matches one query against names and texts in whatever order they arrive. */
export class ResultCollector {
  /** Whether anything was added since the last `getResults`. */
  hasChanges = true;
  private readonly foldedQuery: string;
  private readonly nameMatches: CorpusFile[] = [];
  private readonly textMatches: FileMatches[] = [];
  private readonly skippedFileCounts = {
    tooLarge: 0,
    unreadable: 0,
    timeout: 0,
  };
  private readonly skippedDirectories: SkippedDirectory[] = [];
  private matchCount = 0;
  private listedFileCount = 0;
  private searchedFileCount = 0;

  constructor(
    private readonly query: string,
    private readonly rootUris: string[],
  ) {
    this.foldedQuery = foldText(query);
  }

  get isTruncated(): boolean {
    return this.matchCount > MAX_RESULT_COUNT;
  }

  /** Name matches rank first, so they are collected even after text matches have reached the cap. */
  addNames(files: CorpusFile[]): void {
    const matches = files
      .filter(file => file.foldedName.includes(this.foldedQuery))
      .slice(0, MAX_COLLECTED_COUNT - this.nameMatches.length);
    this.nameMatches.push(...matches);
    this.matchCount += matches.length;
    this.listedFileCount += files.length;
    this.hasChanges = true;
  }

  addContent(uri: string, content: FileContent): void {
    this.searchedFileCount += 1;
    this.hasChanges = true;
    if (typeof content === 'string') {
      this.skippedFileCounts[content] += 1;
      return;
    }
    const maxCount = MAX_COLLECTED_COUNT - this.matchCount;
    const matches = findTextMatches(content, this.foldedQuery, maxCount);
    if (matches.length > 0) {
      this.textMatches.push({ uri, matches });
      this.matchCount += matches.length;
    }
  }

  addSkippedDirectory(directory: SkippedDirectory): void {
    this.skippedDirectories.push(directory);
    this.hasChanges = true;
  }

  getResults({ isComplete }: Pick<SearchResults, 'isComplete'>): SearchResults {
    this.hasChanges = false;
    const nameMatches = this.nameMatches.slice(0, MAX_RESULT_COUNT);
    const textMatches = truncateMatches(
      this.textMatches,
      MAX_RESULT_COUNT - nameMatches.length,
    );
    return {
      query: this.query,
      nameMatchUris: sortByLocation(nameMatches, this.rootUris).map(
        ({ uri }) => uri,
      ),
      textMatches: sortByLocation(textMatches, this.rootUris),
      isTruncated: this.isTruncated,
      skippedFileCounts: { ...this.skippedFileCounts },
      skippedDirectories: sortByLocation(
        this.skippedDirectories,
        this.rootUris,
      ),
      // An open document is searched before its directory is listed.
      searchedFileCount: Math.min(this.searchedFileCount, this.listedFileCount),
      listedFileCount: this.listedFileCount,
      isComplete,
    };
  }
}
