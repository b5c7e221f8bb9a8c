import { createFileAccess } from '../../src/library/fileAccess';
import { MAX_SEARCHED_BYTE_COUNT } from '../../src/search/model';
import { countTextMatches } from '../../src/search/resultRows';
import { SearchCorpus } from '../../src/search/searchCorpus';
import { searchFolders } from '../../src/search/searchFolders';
import { MAX_READS_PER_ROOT } from '../../src/search/searchRoot';
import { TextCache } from '../../src/search/textCache';
import { createGrant, FakeFileSystem } from '../../test/FakeFileSystem';

jest.useFakeTimers();

function createSearch(contents) {
  const fileSystem = new FakeFileSystem(contents);
  const rootUris = [
    ...new Set(Object.keys(contents).map(path => path.split('/')[0])),
  ];
  const folders = rootUris.map(id => ({ ...createGrant(id), id }));
  const files = createFileAccess(fileSystem.createFolderStore(), () => folders);
  const corpus = new SearchCorpus(files, new TextCache());
  const onProgress = jest.fn();
  const request = { rootUris, openDocuments: [], onProgress };

  function startSearch(query, { signal } = new AbortController()) {
    return searchFolders(corpus, { ...request, query, signal });
  }

  async function runSearch(query) {
    const results = startSearch(query);
    await jest.runAllTimersAsync();
    return results;
  }
  return { fileSystem, onProgress, startSearch, runSearch };
}

function createNotes(noteCount, text) {
  return Object.fromEntries(
    Array.from({ length: noteCount }, (_note, index) => [
      `Notes/note ${index}.md`,
      text,
    ]),
  );
}

describe('coverage', () => {
  it('searches only visible Markdown files', async () => {
    const { runSearch } = createSearch({
      'Notes/a/b/c.MD': 'budget',
      'Notes/budget.txt': 'budget',
      'Notes/.trash/budget.md': 'budget',
      'Notes/node_modules/budget.md': 'budget',
    });

    expect(await runSearch('budget')).toMatchObject({
      nameMatchUris: [],
      textMatches: [{ uri: 'Notes/a/b/c.MD' }],
    });
  });

  it('orders files by root, directory and name, whichever is read first', async () => {
    const expectedUris = ['B/2.md', 'B/10.md', 'B/a/1.md', 'A/1.md'];
    const { fileSystem, runSearch } = createSearch(
      Object.fromEntries(expectedUris.map(uri => [uri, 'budget'])),
    );
    fileSystem.latenciesMs.readFile = uri => 10 - expectedUris.indexOf(uri);

    const { textMatches } = await runSearch('budget');

    expect(textMatches.map(({ uri }) => uri)).toEqual(expectedUris);
  });

  it.each([
    ['CRLF', 'a\r\n\r\nb budget', { line: 3, from: 2, to: 8 }],
    ['CR', 'a\r\rb budget\r', { line: 3, from: 2, to: 8 }],
    ['BOM', '\uFEFFbudget', { line: 1, from: 0, to: 6 }],
    ['NFD', 'e\u0301\ne\u0301 budget', { line: 2, from: 3, to: 9 }],
  ])('locates a match in a %s file', async (_name, content, expectedRange) => {
    const { runSearch } = createSearch({ 'Notes/a.md': content });

    const { textMatches } = await runSearch('budget');

    expect(textMatches[0].matches[0].range).toEqual(expectedRange);
  });
});

describe('result cap', () => {
  it.each([
    [500, false],
    [501, true],
  ])('returns 500 of %i, isTruncated %s', async (lineCount, isTruncated) => {
    const { runSearch } = createSearch({
      'Notes/a.md': 'ab\n'.repeat(lineCount),
    });

    const results = await runSearch('ab');

    expect(countTextMatches(results)).toBe(500);
    expect(results.isTruncated).toBe(isTruncated);
  });

  it('caps name matches too', async () => {
    const { runSearch } = createSearch(createNotes(600, 'note'));

    const results = await runSearch('note');

    expect(results.nameMatchUris).toHaveLength(500);
    expect(results.textMatches).toEqual([]);
  });

  it('replaces a text match with a name match that arrives later', async () => {
    const { fileSystem, runSearch } = createSearch({
      'Notes/a.md': 'budget\n'.repeat(600),
      'Work/budget.md': '',
    });
    fileSystem.latenciesMs.listDirectory = path => (path === 'Work' ? 1000 : 0);

    const results = await runSearch('budget');

    expect(results.nameMatchUris).toEqual(['Work/budget.md']);
    expect(countTextMatches(results)).toBe(499);
  });
});

describe('reads', () => {
  it('skips the text of a file only above 5 MB', async () => {
    const { runSearch } = createSearch({
      'Notes/at.md': 'budget'.padEnd(MAX_SEARCHED_BYTE_COUNT),
      'Notes/budget.md': 'budget'.padEnd(MAX_SEARCHED_BYTE_COUNT + 1),
    });

    expect(await runSearch('budget')).toMatchObject({
      nameMatchUris: ['Notes/budget.md'],
      textMatches: [{ uri: 'Notes/at.md' }],
      skippedFileCounts: { tooLarge: 1 },
    });
  });

  it('reports the matches of other roots while one is slow', async () => {
    const { fileSystem, onProgress, runSearch } = createSearch({
      ...createNotes(20, 'budget'),
      'Work/a.md': 'budget',
    });
    fileSystem.latenciesMs.readFile = path =>
      path.startsWith('Notes') ? 5000 : 0;

    await runSearch('budget');

    expect(onProgress.mock.calls[0][0]).toMatchObject({
      textMatches: [{ uri: 'Work/a.md' }],
      searchedFileCount: 1,
      listedFileCount: 21,
    });
  });

  it('starts no more reads once it is aborted', async () => {
    const { fileSystem, startSearch } = createSearch(createNotes(50, 'budget'));
    fileSystem.latenciesMs.readFile = 100;
    const controller = new AbortController();
    const results = startSearch('budget', controller);
    await jest.advanceTimersByTimeAsync(50);

    controller.abort();
    await jest.runAllTimersAsync();

    expect(await results).toBeNull();
    expect(fileSystem.countCalls('readFile')).toBe(MAX_READS_PER_ROOT);
  });

  it('shares the reads in progress with the next query', async () => {
    const { fileSystem, startSearch, runSearch } = createSearch(
      createNotes(3, 'budget'),
    );
    fileSystem.latenciesMs.readFile = 100;
    void startSearch('bu');
    await jest.advanceTimersByTimeAsync(50);

    const results = await runSearch('bud');

    expect(results.textMatches).toHaveLength(3);
    expect(fileSystem.countCalls('readFile')).toBe(3);
  });

  it('does no I/O for a later query, even for undated and unreadable files', async () => {
    const { fileSystem, runSearch } = createSearch({
      'Notes/a/b.md': 'ferry',
      'Notes/binary.md': new Uint8Array([0xff]),
    });
    fileSystem.simulateExternalWrite('Notes/undated.md', 'ferry', null);
    await runSearch('budget');
    fileSystem.calls.length = 0;

    const results = await runSearch('ferry');

    expect(results.textMatches).toHaveLength(2);
    expect(fileSystem.calls).toEqual([]);
  });
});
