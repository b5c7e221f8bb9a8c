import { createNodeFileService } from '../../desktop/main/nodeFileService';
import { createTemporaryDisk } from '../../test/createTemporaryDisk';
import { FakeFileSystem } from '../../test/FakeFileSystem';

const FILES = {
  'Notes/fruit.md': 'apples\npears\nplums\n',
  'Notes/.hidden': '',
  'Notes/Travel/Ferry.md': 'ferry',
};

const disk = createTemporaryDisk();

const getLocation = (path: string) => ({ accessGrant: 'Notes', path });

function createNodeStore() {
  disk.writeFiles(FILES);
  return createNodeFileService(async grant => disk.resolvePath(grant));
}

describe.each([
  ['FakeFileSystem', () => new FakeFileSystem(FILES).createFolderStore()],
  ['the Node file service', createNodeStore],
])('%s', (_name, createStore) => {
  let store;

  beforeEach(() => {
    store = createStore();
  });

  async function readText(path: string) {
    return Buffer.from(await store.readFile(getLocation(path), 100)).toString();
  }

  async function listNames(path: string) {
    const entries = await store.listDirectory(getLocation(path));
    return entries.map(({ name }) => name).sort();
  }

  it('lists the children of a directory, hidden ones included', async () => {
    expect(await listNames('')).toEqual(['.hidden', 'Travel', 'fruit.md']);
  });

  it('lists an entry with the values that statEntry returns', async () => {
    expect(await store.listDirectory(getLocation('Travel'))).toEqual([
      await store.statEntry(getLocation('Travel/Ferry.md')),
    ]);
  });

  it('returns the name, kind, size and modification time of a file', async () => {
    expect(await store.statEntry(getLocation('Travel/Ferry.md'))).toEqual({
      name: 'Ferry.md',
      kind: 'file',
      size: 5,
      modifiedAt: expect.any(Number),
    });
  });

  it.each([
    ['fruit.md', true],
    ['Travel', true],
    ['missing.md', false],
    ['missing/a.md', false],
  ])('answers hasEntry("%s") with %s', async (path, expectedResult) => {
    expect(await store.hasEntry(getLocation(path))).toBe(expectedResult);
  });

  it('reads back every byte value', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

    await store.writeFile(getLocation('fruit.md'), bytes);

    expect([...(await store.readFile(getLocation('fruit.md'), 256))]).toEqual([
      ...bytes,
    ]);
  });

  it('save-shorter-content: leaves none of the old bytes', async () => {
    await store.writeFile(getLocation('fruit.md'), Buffer.from('figs\n'));

    expect(await readText('fruit.md')).toBe('figs\n');
  });

  it('writes a file whose name has the maximum length', async () => {
    const name = `${'n'.repeat(252)}.md`;
    await store.createFile(getLocation(name));

    await store.writeFile(getLocation(name), Buffer.from('text'));

    expect(await readText(name)).toBe('text');
  });

  it('creates an empty file', async () => {
    await store.createFile(getLocation('Travel/100% å #1.md'));

    expect(await readText('Travel/100% å #1.md')).toBe('');
  });

  it('creates an empty directory', async () => {
    await store.createDirectory(getLocation('House'));

    expect(await listNames('House')).toEqual([]);
  });

  it('renames a file within its directory', async () => {
    await store.renameEntry(getLocation('Travel/Ferry.md'), 'Boat.md');

    expect(await listNames('Travel')).toEqual(['Boat.md']);
  });

  it('renames a directory with its descendants', async () => {
    await store.renameEntry(getLocation('Travel'), 'Trips');

    expect(await readText('Trips/Ferry.md')).toBe('ferry');
  });

  it('deletes a directory with its descendants', async () => {
    await store.deleteEntry(getLocation('Travel'));

    expect(await listNames('')).toEqual(['.hidden', 'fruit.md']);
  });

  it.each([
    ['listDirectory', 'missing', 'notFound', undefined],
    ['statEntry', 'missing.md', 'notFound', undefined],
    ['readFile', 'missing.md', 'notFound', 100],
    ['readFile', 'Travel/Ferry.md', 'sizeLimitExceeded', 4],
    ['writeFile', 'missing.md', 'notFound', new Uint8Array(1)],
    ['createFile', 'fruit.md', 'alreadyExists', undefined],
    ['createFile', 'missing/a.md', 'notFound', undefined],
    ['createDirectory', 'Travel', 'alreadyExists', undefined],
    ['renameEntry', 'missing.md', 'notFound', 'other.md'],
    ['renameEntry', 'fruit.md', 'alreadyExists', '.hidden'],
    ['deleteEntry', 'missing.md', 'notFound', undefined],
  ])('rejects %s("%s") with %s', async (operation, path, code, argument) => {
    await expect(
      store[operation](getLocation(path), argument),
    ).rejects.toMatchObject({ code });
  });
});
