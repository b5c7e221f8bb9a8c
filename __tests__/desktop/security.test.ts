import fs from 'node:fs';
import { APP_URL } from '../../desktop/shell/AppProtocol';
import { restrictSession } from '../../desktop/shell/security';
import { createTemporaryDisk } from '../../test/createTemporaryDisk';
import {
  createFakeElectron,
  emitCancelable,
  listCalls,
} from '../../test/FakeElectron';

const disk = createTemporaryDisk();
let electron;
let window;

async function launchShell() {
  electron = createFakeElectron(disk.resolvePath('userData'));
  window = await electron.launchShell(disk.resolvePath('app'));
}

beforeEach(async () => {
  disk.writeFiles({
    'Notes/a.md': 'note',
    'Private/a.md': 'secret',
    'app/main.js': 'main',
    'app/renderer/index.html': 'index',
  });
  await launchShell();
});

it('isolates and sandboxes the window', () => {
  expect(window.options.webPreferences).toMatchObject({
    contextIsolation: true,
    sandbox: true,
    nodeIntegration: false,
    navigateOnDragDrop: false,
  });
});

describe('file access', () => {
  const DENIAL = { errorCode: 'permissionDenied' };

  const readNote = (rootName: string) =>
    electron.sendRequest('readFile', [
      { accessGrant: disk.resolvePath(rootName), path: 'a.md' },
      100,
    ]);

  beforeEach(async () => {
    electron.pickedPath = disk.resolvePath('Notes');
    await electron.sendRequest('pickFolder');
  });

  it('is granted for a picked root, also after a relaunch', async () => {
    await launchShell();

    expect(String((await readNote('Notes')).value)).toBe('note');
  });

  it('is denied for a directory that was not picked', async () => {
    expect(await readNote('Private')).toMatchObject(DENIAL);
  });

  it('is denied after the grant is released', async () => {
    await electron.sendRequest('releaseGrant', [disk.resolvePath('Notes')]);

    expect(await readNote('Notes')).toMatchObject(DENIAL);
  });

  it('is denied after a link has replaced the root', async () => {
    disk.deleteEntry('Notes');
    fs.symlinkSync('Private', disk.resolvePath('Notes'));

    expect(await readNote('Notes')).toMatchObject(DENIAL);
  });

  it('is not granted when the picker is dismissed', async () => {
    electron.pickedPath = '';

    expect(await electron.sendRequest('pickFolder')).toEqual({ value: null });
  });
});

describe('IPC', () => {
  it.each([
    ['a page', { url: `${APP_URL}pages/editor.html` }],
    ['a destroyed frame', null],
  ])('rejects a request from %s', (_description, senderFrame) => {
    expect(() => electron.sendRequest('pickFolder', [], senderFrame)).toThrow(
      'IPC sender is not the app',
    );
  });

  it('rejects a request from the main frame at another origin', () => {
    window.webContents.mainFrame.url = 'https://example.test/';

    expect(() => electron.sendRequest('pickFolder')).toThrow(
      'IPC sender is not the app',
    );
  });

  it('does not call an inherited method', async () => {
    expect(await electron.sendRequest('constructor')).toMatchObject({
      errorCode: 'unknown',
    });
  });
});

describe('navigation', () => {
  it.each([
    ['https://example.test/', true, false],
    ['file:///notes/dropped.md', true, false],
    [`${APP_URL}pages/editor.html`, true, false],
    ['https://example.test/', false, false],
    [`${APP_URL}pages/editor.html`, false, true],
  ])(
    'to %s with isMainFrame=%s is allowed: %s',
    (url, isMainFrame, isAllowed) => {
      expect(
        emitCancelable(window.webContents, 'will-frame-navigate', {
          url,
          isMainFrame,
        }),
      ).toBe(isAllowed);
    },
  );

  it.each([
    ['https://example.test/', 1],
    ['mailto:a@example.test', 1],
    ['file:///notes/script.sh', 0],
    ['smb://example.test/share', 0],
  ])(
    'opens no window for %s, and passes it to the system %i times',
    (url, expectedCount) => {
      const [[handleWindowOpen]] = listCalls(
        window.webContents.setWindowOpenHandler,
      );

      expect(handleWindowOpen({ url })).toEqual({ action: 'deny' });
      expect(listCalls(electron.shell.openExternal)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the session', () => {
  it.each([
    ['https://example.test/a.png', true],
    ['ws://example.test/', true],
    ['file:///notes/a.md', true],
    [`${APP_URL}index.html`, false],
  ])('answers a request for %s with cancel=%s', (url, cancel) => {
    const [[filterRequest]] = listCalls(
      electron.session.defaultSession.webRequest.onBeforeRequest,
    );
    const respond = jest.fn();

    filterRequest({ url }, respond);

    expect(respond).toHaveBeenCalledWith({ cancel });
  });

  it('denies a device permission', () => {
    const [[requestPermission]] = listCalls(
      electron.session.defaultSession.setPermissionRequestHandler,
    );
    const respond = jest.fn();

    requestPermission(window.webContents, 'media', respond);

    expect(respond).toHaveBeenCalledWith(false);
  });

  it.each(['linux', 'win32'])(
    'has no spellcheck dictionary to download on %s',
    platform => {
      const { defaultSession } = createFakeElectron('').session;

      restrictSession(defaultSession, platform);

      expect(listCalls(defaultSession.setSpellCheckerLanguages)).toEqual([
        [[]],
      ]);
    },
  );
});

describe('the app scheme', () => {
  it('serves the renderer', () => {
    expect(window.loadedText).toBe('index');
  });

  it.each(['../main.js', '%2e%2e/main.js', '..%2fmain.js'])(
    'does not serve %s',
    async path => {
      expect((await electron.fetchUrl(APP_URL + path)).status).toBe(404);
    },
  );
});
