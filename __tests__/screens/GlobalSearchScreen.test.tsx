import { act, screen } from '@testing-library/react-native';
import { FILE_TIMEOUT_MS } from '../../src/library/fileAccess';
import { MAX_SEARCHED_BYTE_COUNT } from '../../src/search/model';
import { REFRESH_DELAY_MS } from '../../src/search/searchUpdates';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  setWindowSize,
} from '../../test/renderApp';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();

const SEARCH_LABEL = 'Search all folders';
const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1280;

async function setWindowWidth(width) {
  await act(() => setWindowSize(width, 800));
}

async function enterQuery(query) {
  await pressControl(SEARCH_LABEL);
  await fillField(SEARCH_LABEL, query);
}

const queryResult = name => screen.queryByRole('button', { name });

beforeEach(() => setWindowWidth(PHONE_WIDTH));

describe('queries', () => {
  it('reads no file for a query of one character', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({ 'Notes/a.md': 'a' }),
    );

    await enterQuery('a');

    expect(screen.getByText(/at least 2 characters/)).toBeOnTheScreen();
    expect(fileSystem.countCalls('readFile')).toBe(0);
  });

  it('search-cjk-substring: finds a query inside a run of Chinese characters', async () => {
    await renderApp(
      new TestDevice({ 'Notes/a.md': '# 笔记\n\n明天复习线性代数和茶道。\n' }),
    );

    await enterQuery('代数');

    expect(screen.getByText('In text · 1')).toBeOnTheScreen();
    expect(queryResult('Line 3: 明天复习线性代数和茶道。')).toBeOnTheScreen();
  });

  it('image-unicode-normalization: an NFC query finds an NFD name and renames nothing', async () => {
    const files = {
      'Notes/e\u0301tude.md': '![](img/r\u00e9seau.png)\n',
      'Notes/img/re\u0301seau.png': '',
    };
    const { fileSystem } = await renderApp(new TestDevice(files));

    await enterQuery('\u00e9tude');

    expect(screen.getByText('File names · 1')).toBeOnTheScreen();
    expect(fileSystem.listFilePaths()).toEqual(Object.keys(files));
  });

  it('discards the results of a replaced query', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({ 'Notes/a.md': 'budget\nferry' }),
    );
    fileSystem.latenciesMs.readFile = 5000;
    await enterQuery('budget');

    await fillField(SEARCH_LABEL, 'ferry');
    await advanceTime(5000);

    expect(queryResult('Line 2: ferry')).toBeOnTheScreen();
    expect(queryResult('Line 1: budget')).toBeNull();
  });

  it('reads only the changed files when Search opens again', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({ 'Notes/a.md': 'a', 'Notes/b.md': 'b' }),
    );
    await enterQuery('budget');
    await pressControl('Back');
    fileSystem.simulateExternalWrite('Notes/b.md', 'budget');
    fileSystem.calls.length = 0;

    await enterQuery('budget');

    expect(queryResult('Line 1: budget')).toBeOnTheScreen();
    expect(fileSystem.countCalls('readFile')).toBe(1);
  });
});

describe('notices', () => {
  it('counts the skipped files by reason', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({
        'Notes/large.md': new Uint8Array(MAX_SEARCHED_BYTE_COUNT + 1),
        'Notes/binary.md': new Uint8Array([0xff]),
        'Notes/cloud 1.md': '',
        'Notes/cloud 2.md': '',
      }),
    );
    fileSystem.latenciesMs.readFile = path =>
      path.includes('cloud') ? 2 * FILE_TIMEOUT_MS : 0;

    await enterQuery('budget');
    await advanceTime(FILE_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Skipped 1 file over 5 MB, 1 file that couldn't be read and 2 files that timed out.",
    );
  });

  it('names a lost root beside the results of the others', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({ 'Work/a.md': '', 'Notes/a.md': 'budget' }),
    );
    fileSystem.revokedRoots.add('Work');

    await enterQuery('budget');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't search Work: access to the folder was lost.",
    );
    expect(queryResult('Line 1: budget')).toBeOnTheScreen();
  });

  it('reads a skipped file again on Retry', async () => {
    const { fileSystem } = await renderApp(
      new TestDevice({ 'Notes/a.md': 'budget' }),
    );
    fileSystem.faults.readFile = { code: 'unknown' };
    await enterQuery('budget');
    fileSystem.faults = {};

    await pressControl('Retry');

    expect(queryResult('Line 1: budget')).toBeOnTheScreen();
  });
});

describe('an opened result', () => {
  async function openResult() {
    const launch = await renderApp(
      new TestDevice({ 'Notes/a.md': 'a\r\nthe budget' }),
    );
    await enterQuery('budget');
    await pressControl('Line 2: the budget');
    return launch;
  }

  it('is marked in the editor', async () => {
    const { editor } = await openResult();

    expect(editor.getLastArguments('markRange')).toEqual([
      { line: 2, from: 4, to: 10 },
    ]);
  });

  it('has its saved edits in the results after Back', async () => {
    const { editor } = await openResult();

    await act(() => editor.replaceText('new budget'));
    await pressControl('Back');
    await advanceTime(REFRESH_DELAY_MS);

    expect(queryResult('Line 1: new budget')).toBeOnTheScreen();
  });

  it('has its unsaved edits in the results beside it', async () => {
    await setWindowWidth(TABLET_WIDTH);
    const { editor, fileSystem } = await openResult();
    fileSystem.faults.writeFile = { code: 'diskFull' };

    await act(() => editor.replaceText('unsaved budget'));
    await advanceTime(REFRESH_DELAY_MS);

    expect(queryResult('Line 1: unsaved budget')).toBeOnTheScreen();
    expect(screen.getByText('In text · 1')).toBeOnTheScreen();
  });

  it('is selected in the sidebar', async () => {
    await setWindowWidth(TABLET_WIDTH);

    await openResult();

    expect(queryResult('Line 2: the budget')).toBeSelected();
  });
});
