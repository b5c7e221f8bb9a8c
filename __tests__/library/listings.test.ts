import { setDirectoryExpanded } from '../../src/library/listings';
import { addFolder } from '../../src/library/roots';
import { selectFolders, selectTreeRows } from '../../src/library/selectors';
import { settingsChanged } from '../../src/settings/settingsSlice';
import { createGrant } from '../../test/FakeFileSystem';
import {
  launchStore,
  relaunchStore,
  setAppState,
} from '../../test/launchStore';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();

const launchWithPaths = paths =>
  launchStore(
    new TestDevice(
      Object.fromEntries(paths.map(path => [`Notes/${path}`, ''])),
    ),
  );
const listRowNames = store =>
  selectTreeRows(store.getState()).flatMap(row => row.node?.name ?? []);

it('lists directories first, each group in natural order', async () => {
  const { store } = await launchWithPaths([
    'note 10.md',
    'Note 9.md',
    'zoo/',
    'a.md',
  ]);

  expect(listRowNames(store)).toEqual([
    'zoo',
    'a.md',
    'Note 9.md',
    'note 10.md',
  ]);
});

it('lists only visible Markdown files, in any letter case', async () => {
  const { store } = await launchWithPaths([
    'a.MD',
    'b.Markdown',
    'c.txt',
    '.d.md',
    'node_modules/',
  ]);

  expect(listRowNames(store)).toEqual(['a.MD', 'b.Markdown']);
});

it('sorts files by modification time, with an unknown time last', async () => {
  const device = new TestDevice({ 'Notes/': '' });
  device.fileSystem.simulateExternalWrite('Notes/a.md', '', null);
  device.fileSystem.simulateExternalWrite('Notes/b.md', '', 1000);
  device.fileSystem.simulateExternalWrite('Notes/c.md', '', 2000);
  const { store } = await launchStore(device);

  store.dispatch(settingsChanged({ sortOrder: 'modifiedAt' }));

  expect(listRowNames(store)).toEqual(['c.md', 'b.md', 'a.md']);
});

it('refreshes expanded directories on foreground', async () => {
  const { fileSystem, runThunk, store } = await launchWithPaths(['Travel/']);
  await runThunk(setDirectoryExpanded('Notes/Travel', true));
  fileSystem.simulateExternalWrite('Notes/Travel/new.md', '');

  await setAppState('active');

  expect(listRowNames(store)).toEqual(['Travel', 'new.md']);
});

it('keeps a directory expanded after a relaunch', async () => {
  const { device, runThunk } = await launchWithPaths(['Travel/a.md']);
  await runThunk(setDirectoryExpanded('Notes/Travel', true));

  const { store } = await relaunchStore(device);

  expect(listRowNames(store)).toEqual(['Travel', 'a.md']);
});

it('large-directory-listing: expands 3,000 notes with one call', async () => {
  const notePaths = Array.from(
    { length: 3000 },
    (_path, index) => `Vault/${index}.md`,
  );
  const { fileSystem, runThunk, store } = await launchWithPaths([
    ...notePaths,
    'Vault/.git/a.md',
    'Vault/.obsidian/a.md',
  ]);
  fileSystem.calls.length = 0;

  await runThunk(setDirectoryExpanded('Notes/Vault', true));

  expect(fileSystem.calls).toEqual([
    { operation: 'listDirectory', path: 'Notes/Vault' },
  ]);
  expect(listRowNames(store)).toHaveLength(3001);
});

it('adds nothing when a root is picked twice', async () => {
  const { fileSystem, runThunk, store } = await launchWithPaths(['a.md']);
  fileSystem.pickedRoot = 'Notes';

  await runThunk(addFolder());

  expect(selectFolders(store.getState())).toHaveLength(1);
});

it('stores a grant that the platform refreshed at launch', async () => {
  const device = new TestDevice({ 'Notes/': '' });
  const restoreGrant = async () => ({
    ...createGrant('Notes'),
    accessGrant: 'refreshed',
  });

  await launchStore(device, {
    serviceOverrides: {
      folderStore: { ...device.fileSystem.createFolderStore(), restoreGrant },
    },
  });

  expect(JSON.parse(device.keyValueStore.values.get('folders'))).toMatchObject([
    { id: 'Notes', accessGrant: 'refreshed' },
  ]);
});
