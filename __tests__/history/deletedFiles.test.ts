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
