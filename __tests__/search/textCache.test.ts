import { TextCache } from '../../src/search/textCache';
import { createSearchableText } from '../../src/search/textFolding';

const content = createSearchableText('12345');
const CONTENT_LENGTH = 10;
const file = { uri: 'Notes/a.md', size: 5, modifiedAt: 1 };
const otherFile = { ...file, uri: 'Notes/b.md' };

function createFullCache(cachedFile = file) {
  const cache = new TextCache(CONTENT_LENGTH);
  cache.setContent(cachedFile, content);
  return cache;
}

it('serves a file that is listed again with the same size and modifiedAt', () => {
  expect(createFullCache().getContent({ ...file })).toBe(content);
});

it.each([{ size: 6 }, { modifiedAt: 2 }])(
  'misses after a change to %j',
  change => {
    expect(
      createFullCache().getContent({ ...file, ...change }),
    ).toBeUndefined();
  },
);

it('serves a file with a null modifiedAt only for the same listing', () => {
  const undatedFile = { ...file, modifiedAt: null };
  const cache = createFullCache(undatedFile);

  expect(cache.getContent(undatedFile)).toBe(content);
  expect(cache.getContent({ ...undatedFile })).toBeUndefined();
});

it('refuses an entry that would exceed maxLength', () => {
  const cache = createFullCache();

  cache.setContent(otherFile, content);

  expect(cache.getContent(otherFile)).toBeUndefined();
  expect(cache.getContent(file)).toBe(content);
});

it('reuses the capacity of a replaced entry', () => {
  const cache = createFullCache();
  const changedFile = { ...file, modifiedAt: 2 };

  cache.setContent(changedFile, content);

  expect(cache.getContent(changedFile)).toBe(content);
});

it('frees the capacity of entries that are not retained', () => {
  const cache = createFullCache();

  cache.retainEntries(new Set([otherFile.uri]));
  cache.setContent(otherFile, content);

  expect(cache.getContent(otherFile)).toBe(content);
});
