import {
  createEntry,
  deleteEntry,
  renameEntry,
} from '../../src/library/entryOperations';
import { launchStore } from '../../test/launchStore';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();

it.each([
  ['notes', 'notes.md'],
  ['notes.md', 'notes.md'],
  [' Notes.MARKDOWN ', 'Notes.MARKDOWN'],
  ['version 1.2', 'version 1.2.md'],
])('creates %j as %s', async (input, expectedName) => {
  const { fileSystem, runThunk } = await launchStore(
    new TestDevice({ 'Notes/': '' }),
  );

  await runThunk(createEntry('Notes', 'file', input));

  expect(fileSystem.listFilePaths()).toEqual([`Notes/${expectedName}`]);
});

it.each([
  ['a decomposed form of the name exists', 'file', '\u00E9tude', 'taken'],
  [
    'a file that the tree does not show has the name',
    'folder',
    'README',
    'taken',
  ],
  ['the tree would hide the name', 'folder', 'node_modules', 'reserved'],
  ['the name has more than 255 bytes', 'file', 'é'.repeat(127), 'tooLong'],
])('refuses a name when %s', async (_reason, kind, input, expectedError) => {
  const { runThunk } = await launchStore(
    new TestDevice({ 'Notes/e\u0301tude.md': '', 'Notes/readme': '' }),
  );

  expect(await runThunk(createEntry('Notes', kind, input))).toBe(expectedError);
});

it('keeps the extension of a renamed file', async () => {
  const { fileSystem, runThunk } = await launchStore(
    new TestDevice({ 'Notes/a.MARKDOWN': '' }),
  );

  await runThunk(renameEntry('Notes/a.MARKDOWN', 'file', 'b'));

  expect(fileSystem.listFilePaths()).toEqual(['Notes/b.MARKDOWN']);
});

it('names the cause of a failed deletion', async () => {
  const { fileSystem, runThunk, store } = await launchStore(
    new TestDevice({ 'Notes/a.md': '' }),
  );
  fileSystem.faults.deleteEntry = { code: 'readOnly' };

  await runThunk(
    deleteEntry({ uri: 'Notes/a.md', name: 'a.md', kind: 'file' }),
  );

  expect(store.getState().snackbar.message).toBe(
    "Couldn't delete a.md: the file is read-only",
  );
});

describe('rename-case-collision', () => {
  async function renameOnCaseInsensitiveStore(uri, newName) {
    const { fileSystem, runThunk } = await launchStore(
      new TestDevice({
        'Notes/Budget.md': 'keep me\n',
        'Notes/draft.md': 'draft\n',
      }),
    );
    fileSystem.isCaseInsensitive = true;
    await runThunk(renameEntry(uri, 'file', newName));
    return Object.fromEntries(
      fileSystem.listFilePaths().map(path => [path, fileSystem.getText(path)]),
    );
  }

  it('leaves both files intact when the target differs from another file only in case', async () => {
    expect(
      await renameOnCaseInsensitiveStore('Notes/draft.md', 'budget.md'),
    ).toEqual({
      'Notes/Budget.md': 'keep me\n',
      'Notes/draft.md': 'draft\n',
    });
  });

  it("changes only the case of a file's own name", async () => {
    expect(
      await renameOnCaseInsensitiveStore('Notes/Budget.md', 'BUDGET.md'),
    ).toEqual({
      'Notes/BUDGET.md': 'keep me\n',
      'Notes/draft.md': 'draft\n',
    });
  });
});
