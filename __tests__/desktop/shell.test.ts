import { createTextMenu } from '../../desktop/shell/menus';
import { SHORTCUTS } from '../../src/shortcuts/shortcutTable';
import { darkPalette } from '../../src/theme/palette';
import { createTemporaryDisk } from '../../test/createTemporaryDisk';
import { createFakeElectron, listCalls } from '../../test/FakeElectron';

const disk = createTemporaryDisk();
let electron;
let window;

async function launchShell() {
  electron = createFakeElectron(disk.resolvePath('userData'));
  window = await electron.launchShell();
}

beforeEach(launchShell);

describe('the window', () => {
  it('opens in the theme of the previous launch', async () => {
    await electron.sendRequest('setTheme', ['dark']);

    await launchShell();

    expect(window.options.backgroundColor).toBe(darkPalette.background);
  });

  it('gets the focus when the app is started again', () => {
    electron.app.emit('second-instance');

    expect(listCalls(window.focus)).toHaveLength(1);
  });

  it('does not open in a second instance', async () => {
    const secondInstance = createFakeElectron(disk.resolvePath('userData'));
    secondInstance.app.requestSingleInstanceLock = () => false;

    await secondInstance.launchShell();

    expect(secondInstance.windows).toEqual([]);
  });

  it('reloads after a crash', () => {
    window.webContents.emit('render-process-gone', {}, { reason: 'crashed' });

    expect(listCalls(window.webContents.reload)).toHaveLength(1);
  });
});

describe('closing a guarded window', () => {
  beforeEach(() => electron.sendRequest('setCloseGuard', [true]));

  it('asks the app instead', () => {
    window.close();

    expect(window.isClosed).toBe(false);
    expect(listCalls(window.webContents.send)).toEqual([
      ['event', { type: 'closeRequested' }],
    ]);
  });

  it('quits once the app confirms', async () => {
    window.close();

    await electron.sendRequest('confirmClose');

    expect(listCalls(electron.app.quit)).toHaveLength(1);
  });

  it.each([
    ['hangs', () => window.emit('unresponsive')],
    [
      'was killed',
      () =>
        window.webContents.emit(
          'render-process-gone',
          {},
          { reason: 'killed' },
        ),
    ],
  ])('does not wait for an app that %s', (_description, breakApp) => {
    breakApp();

    window.close();

    expect(window.isClosed).toBe(true);
  });
});

describe('the application menu', () => {
  it.each(SHORTCUTS)('sends $name from "$title"', ({ name, title }) => {
    electron.findMenuItem(title).click();

    expect(listCalls(window.webContents.send)).toEqual([
      ['event', { type: 'menuItemSelected', name }],
    ]);
  });

  it('shows a key without taking it from the window', () => {
    expect(electron.findMenuItem('Search all folders')).toMatchObject({
      accelerator: 'CmdOrCtrl+Shift+F',
      registerAccelerator: false,
    });
  });
});

it.each([
  [{ isEditable: false, selectionText: '' }, []],
  [{ isEditable: false, selectionText: 'a' }, ['copy']],
  [
    { isEditable: true, dictionarySuggestions: [] },
    ['cut', 'copy', 'paste', 'selectAll'],
  ],
])('right-clicking %j offers %j', (params, expectedRoles) => {
  const template = createTextMenu(window.webContents, params);

  expect(template.map(({ role }) => role)).toEqual(expectedRoles);
});

describe.each([
  ['revealEntry', () => electron.shell.showItemInFolder],
  ['copyEntryPath', () => electron.clipboard.writeText],
])('%s', (method, getMock) => {
  const getLocation = path => ({
    accessGrant: disk.resolvePath('Notes'),
    path,
  });

  beforeEach(async () => {
    disk.writeFiles({ 'Notes/Travel/Ferry.md': '' });
    electron.pickedPath = disk.resolvePath('Notes');
    await electron.sendRequest('pickFolder');
  });

  it.each(['', 'Travel', 'Travel/Ferry.md'])(
    'passes the absolute path of "%s"',
    async path => {
      await electron.sendRequest(method, [getLocation(path)]);

      expect(listCalls(getMock())).toEqual([
        [disk.resolvePath(`Notes/${path}/.`)],
      ]);
    },
  );

  it('fails for a missing entry', async () => {
    expect(
      await electron.sendRequest(method, [getLocation('missing.md')]),
    ).toMatchObject({ errorCode: 'notFound' });
  });
});
