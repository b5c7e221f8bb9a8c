import { EventEmitter } from 'node:events';
import { mock } from 'node:test';
import { startShell } from '../desktop/shell/startShell';

// Written from Electron's type definitions. It uses Node's mocks, because Playwright tests load it too.

function createWebContents() {
  const webContents = Object.assign(new EventEmitter(), {
    mainFrame: { url: '' },
    focusedFrame: null,
    ipc: { handle: mock.fn() },
    getURL: () => webContents.mainFrame.url,
    send: mock.fn(),
    reload: mock.fn(),
    setWindowOpenHandler: mock.fn(),
    replaceMisspelling: mock.fn(),
    print: mock.fn(),
    printToPDF: mock.fn(async () => Buffer.from('%PDF')),
  });
  return webContents;
}

/** Emits an event and returns whether its default action would follow. */
export function emitCancelable(emitter, eventName: string, details = {}) {
  const event = Object.assign(
    new Event(eventName, { cancelable: true }),
    details,
  );
  emitter.emit(eventName, event);
  return !event.defaultPrevented;
}

/** Returns the arguments of each call of a mock. */
export function listCalls(mockFunction) {
  return mockFunction.mock.calls.map(call => [...call.arguments]);
}

export function createFakeElectron(userDataDirectory: string) {
  const windows = [];

  class BrowserWindow extends EventEmitter {
    readonly webContents = createWebContents();
    loadedText = '';
    isClosed = false;
    show = mock.fn();
    focus = mock.fn();
    removeMenu = mock.fn();
    isMinimized = () => false;
    isDestroyed = () => this.isClosed;

    constructor(readonly options) {
      super();
      windows.push(this);
      electron.app.emit('web-contents-created', {}, this.webContents);
    }

    async loadURL(url: string) {
      this.webContents.mainFrame.url = url;
      this.loadedText = await (await electron.fetchUrl(url)).text();
    }

    close() {
      if (emitCancelable(this, 'close')) {
        this.destroy();
      }
    }

    destroy() {
      this.isClosed = true;
      this.emit('closed');
    }
  }

  const electron = {
    BrowserWindow,
    app: Object.assign(new EventEmitter(), {
      requestSingleInstanceLock: () => true,
      commandLine: { appendSwitch: mock.fn() },
      getPath: () => userDataDirectory,
      whenReady: () => Promise.resolve(),
      quit: mock.fn(),
    }),
    clipboard: { writeText: mock.fn() },
    dialog: {
      showOpenDialog: async () => ({
        filePaths: electron.pickedPath ? [electron.pickedPath] : [],
      }),
      showSaveDialog: async () => ({
        canceled: !electron.pickedPath,
        filePath: electron.pickedPath,
      }),
    },
    Menu: {
      buildFromTemplate: template => template,
      setApplicationMenu: mock.fn(),
    },
    nativeTheme: {
      themeSource: 'system',
      get shouldUseDarkColors() {
        return this.themeSource === 'dark';
      },
      on: mock.fn(),
    },
    protocol: { registerSchemesAsPrivileged: mock.fn(), handle: mock.fn() },
    session: {
      defaultSession: {
        webRequest: { onBeforeRequest: mock.fn() },
        setPermissionCheckHandler: mock.fn(),
        setPermissionRequestHandler: mock.fn(),
        setSpellCheckerEnabled: mock.fn(),
        setSpellCheckerLanguages: mock.fn(),
      },
    },
    shell: {
      openExternal: mock.fn(() => Promise.resolve()),
      showItemInFolder: mock.fn(),
    },

    // The rest is for tests, and not part of Electron.
    windows,
    /** The result of the open and save dialogs. An empty path dismisses them. */
    pickedPath: '',
    launchShell: async (appDirectory = userDataDirectory) => {
      await startShell(electron, appDirectory);
      return windows[0];
    },
    fetchUrl: (url: string) =>
      listCalls(electron.protocol.handle)[0][1]({ url }),
    sendRequest: (
      method: string,
      args = [],
      senderFrame = windows[0].webContents.mainFrame,
    ) =>
      listCalls(windows[0].webContents.ipc.handle)[0][1](
        { senderFrame },
        { method, args },
      ),
    findMenuItem: (label: string) =>
      listCalls(electron.Menu.setApplicationMenu)[0][0]
        .flatMap(menu => menu.submenu ?? [])
        .find(item => item.label === label),
  };
  return electron;
}
