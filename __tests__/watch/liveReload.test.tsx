import { act, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/settings/model';
import { INCOMPLETE_SETTLE_TIME_MS } from '../../src/watch/settleTime';
import { FakeDesktop } from '../../test/FakeDesktop';
import {
  advanceTime,
  pressRow,
  queryRow,
  renderApp,
  setWindowSize,
} from '../../test/renderApp';
import { TestDevice } from '../../test/TestDevice';

const URI = 'Notes/note.md';
const TEXT = 'first line\nsecond line\n';

beforeAll(() => setWindowSize(1280, 800));
beforeEach(() => jest.useFakeTimers());

async function launchDesktop(text = TEXT, settings = {}) {
  const desktop = new FakeDesktop();
  const device = new TestDevice({ [URI]: text, 'Notes/Travel/Ferry.md': '' });
  device.storeValue('settings', { ...DEFAULT_SETTINGS, ...settings });
  const launch = await renderApp(device, { desktop });

  /** Null deletes the file. No time passes. */
  async function changeFile(content: string | Uint8Array | null) {
    if (content === null) {
      device.fileSystem.simulateExternalDelete(URI);
    } else {
      device.fileSystem.simulateExternalWrite(URI, content);
    }
    desktop.reportChange(URI);
    await advanceTime(0);
  }
  return { ...launch, desktop, changeFile };
}

async function openNote(text = TEXT, settings = {}) {
  const launch = await launchDesktop(text, settings);
  await pressRow('note.md');
  return launch;
}

function listReloadedTexts(editor) {
  return editor.calls
    .filter(({ method }) => method === 'reloadDocument')
    .map(({ args }) => args[1]);
}

describe('a clean buffer', () => {
  it('shows an external change without a delay', async () => {
    const { editor, changeFile } = await openNote();

    await changeFile(`${TEXT}third line\n`);

    expect(editor.text).toBe(`${TEXT}third line\n`);
  });

  it('is not written back after a reload', async () => {
    const { fileSystem, changeFile } = await openNote();

    await changeFile(`${TEXT}third line\n`);
    await advanceTime(10_000);

    expect(fileSystem.countCalls('writeFile')).toBe(0);
  });

  it.each([
    ['is empty', ''],
    ['is missing', null],
    ['ends inside a character', Buffer.from(`${TEXT}€`).subarray(0, -1)],
    ['ends inside a line', 'first li'],
  ])('skips the moment when the file %s', async (_description, content) => {
    const { editor, changeFile } = await openNote();

    await changeFile(content);
    await advanceTime(INCOMPLETE_SETTLE_TIME_MS - 1);
    await changeFile(`${TEXT}€\n`);
    await advanceTime(10_000);

    expect(listReloadedTexts(editor)).toEqual([`${TEXT}€\n`]);
  });

  it.each(['', 'first li', 'short\n'])(
    'shows the file %j once it has settled',
    async text => {
      const { editor, changeFile } = await openNote();

      await changeFile(text);
      await advanceTime(INCOMPLETE_SETTLE_TIME_MS);

      expect(editor.text).toBe(text);
    },
  );

  it('keeps updating while shorter rewrites never pause', async () => {
    const { editor, changeFile } = await openNote();

    for (let version = 1; version <= 9; version += 1) {
      await changeFile(`v${version}\n`);
      await advanceTime(10);
    }

    expect(editor.text).toBe('v9\n');
  });

  it('closes when its file stays missing', async () => {
    const { changeFile } = await openNote();

    await changeFile(null);
    await advanceTime(INCOMPLETE_SETTLE_TIME_MS);

    expect(screen.getByText(/moved|deleted/)).toBeOnTheScreen();
  });

  it('opens again when its file returns', async () => {
    const { editor, changeFile } = await openNote();
    await changeFile(null);
    await advanceTime(10_000);

    await changeFile('back');
    await advanceTime();

    expect(editor.text).toBe('back');
  });

  it('reads a slow file once more for any number of events during a read', async () => {
    const { fileSystem, changeFile } = await openNote();
    const readCount = fileSystem.countCalls('readFile');
    fileSystem.latenciesMs.readFile = 100;

    for (let version = 1; version <= 20; version += 1) {
      await changeFile(`${TEXT}v${version}\n`);
    }
    await advanceTime(10_000);

    expect(fileSystem.countCalls('readFile') - readCount).toBe(2);
  });
});

describe('a dirty buffer', () => {
  it.each([true, false])(
    'goes to a conflict copy at once with autosave=%s',
    async autosave => {
      const { editor, fileSystem, changeFile } = await openNote('base', {
        autosave,
      });
      await act(() => editor.appendText(' local'));

      await changeFile('external');

      const copyPath = fileSystem
        .listFilePaths()
        .find(path => path.includes('(conflict '));
      expect(fileSystem.getText(copyPath)).toBe('base local');
      expect(fileSystem.getText(URI)).toBe('external');
    },
  );

  it('is not saved early by an event that changes nothing', async () => {
    const { editor, fileSystem, changeFile } = await openNote('base');
    await act(() => editor.appendText(' local'));

    await changeFile('base');

    expect(fileSystem.getText(URI)).toBe('base');
  });

  it("save-spurious-reload: keeps typing through the events of the app's own write", async () => {
    const { editor, fileSystem, desktop, changeFile } =
      await openNote('count:');
    fileSystem.latenciesMs.writeFile = 3000;
    await act(() => editor.appendText(' 1'));
    await advanceTime(1500);

    await act(() => editor.appendText(' 2'));
    desktop.reportChange(URI);
    await advanceTime(2500);
    await changeFile(fileSystem.getText(URI));
    expect(fileSystem.getText(URI)).toBe('count: 1');
    expect(screen.queryByText(/Saved/)).toBeNull();
    await advanceTime(3000);

    expect(screen.getByText(/Saved/)).toBeOnTheScreen();
    expect(editor.text).toBe('count: 1 2');
    expect(fileSystem.getText(URI)).toBe('count: 1 2');
    expect(listReloadedTexts(editor)).toEqual([]);
    expect(fileSystem.listFilePaths()).toEqual(['Notes/Travel/Ferry.md', URI]);
  });
});

describe('the watches', () => {
  it('cover the roots, the expanded directories and the open file', async () => {
    const { desktop } = await launchDesktop();

    await pressRow('Travel');
    await pressRow('note.md');

    expect(desktop.listWatchedPaths()).toEqual(['Notes', 'Notes/Travel', URI]);
  });

  it('end for a file when another one opens', async () => {
    const { desktop } = await openNote();

    await pressRow('Travel');
    await pressRow('Ferry.md');

    expect(desktop.listWatchedPaths()).not.toContain(URI);
  });

  it('end for the directories inside a collapsed root', async () => {
    const { desktop } = await launchDesktop();
    await pressRow('Travel');

    await pressRow('Notes');

    expect(desktop.listWatchedPaths()).toEqual(['Notes']);
  });

  it('update the tree', async () => {
    const { desktop, fileSystem } = await launchDesktop();

    fileSystem.simulateExternalWrite('Notes/added.md', '');
    desktop.reportChange('Notes');
    await advanceTime();

    expect(queryRow('added.md')).toBeOnTheScreen();
  });
});
