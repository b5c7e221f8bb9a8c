import {
  listDeletedFiles,
  restoreDeletedFile,
} from '../../src/history/deletedFiles';
import { deleteEntry } from '../../src/library/entryOperations';
import { launchStore } from '../../test/launchStore';
import { TestDevice } from '../../test/TestDevice';

const URI = 'Notes/Travel/2027/trip.MD';
const CONTENT = '\uFEFF# Trip\r\n\0';

jest.useFakeTimers();

let app;
let deletedFiles;
beforeEach(async () => {
  app = await launchStore(
    new TestDevice({ [URI]: CONTENT, 'Notes/Travel/map.png': '' }),
  );
  await app.runThunk(
    deleteEntry({ uri: 'Notes/Travel', name: 'Travel', kind: 'folder' }),
  );
  deletedFiles = await app.runThunk(listDeletedFiles());
});

it('lists the Markdown files of a deleted directory', () => {
  expect(deletedFiles.map(({ uri }) => uri)).toEqual([URI]);
});

it('restores the exact bytes at the old path', async () => {
  await app.runThunk(restoreDeletedFile(deletedFiles[0]));

  expect(app.fileSystem.getText(URI)).toBe(CONTENT);
});

it('numbers the restored file when its name is taken', async () => {
  app.fileSystem.simulateExternalWrite(URI, 'new');

  await app.runThunk(restoreDeletedFile(deletedFiles[0]));

  expect(app.fileSystem.listFilePaths()).toEqual([
    'Notes/Travel/2027/trip 2.MD',
    URI,
  ]);
});

it.each([
  ['removes a restored file from the list', {}, 0],
  [
    'keeps a file in the list after a failed restore',
    { writeFile: { code: 'diskFull' } },
    1,
  ],
])('%s', async (_behavior, faults, expectedCount) => {
  app.fileSystem.faults = faults;

  await app.runThunk(restoreDeletedFile(deletedFiles[0]));

  expect(await app.runThunk(listDeletedFiles())).toHaveLength(expectedCount);
});

it('keeps a directory while listing it times out', async () => {
  app.fileSystem.simulateExternalWrite('Notes/Cloud/plan.md', '# Plan');
  app.fileSystem.faults.listDirectory = { code: 'timeout' };

  await app.runThunk(
    deleteEntry({ uri: 'Notes/Cloud', name: 'Cloud', kind: 'folder' }),
  );

  expect(app.fileSystem.listFilePaths()).toContain('Notes/Cloud/plan.md');
});

describe('a note that cannot be opened', () => {
  const entry = { uri: 'Notes/old.md', name: 'old.md', kind: 'file' };
  const latin1Bytes = Uint8Array.of(0x63, 0x61, 0x66, 0xe9);
  beforeEach(() =>
    app.fileSystem.simulateExternalWrite(entry.uri, latin1Bytes),
  );

  it('is restored although it is not UTF-8', async () => {
    await app.runThunk(deleteEntry(entry));
    const [deletedFile] = await app.runThunk(listDeletedFiles());

    await app.runThunk(restoreDeletedFile(deletedFile));

    expect(app.fileSystem.getBytes(entry.uri)).toEqual(latin1Bytes);
  });

  it('is not deleted while reading it times out', async () => {
    app.fileSystem.faults.readFile = { code: 'timeout' };

    await app.runThunk(deleteEntry(entry));

    expect(app.fileSystem.listFilePaths()).toContain(entry.uri);
  });
});
