import type { BrowserWindow } from 'electron';
import { darkPalette, lightPalette } from '../../src/theme/palette';
import { handleRequest, type IpcRequest } from '../ipc';
import type { ResolveRootPath } from '../main/entryPaths';
import { WindowSession } from '../main/WindowSession';
import { EVENT_CHANNEL, REQUEST_CHANNEL } from '../windowApi';
import { APP_URL } from './AppProtocol';
import type { ElectronApi } from './ElectronApi';
import { createApplicationMenu, createTextMenu } from './menus';
import { SECURE_WEB_PREFERENCES } from './security';

export function createMainWindow(
  { BrowserWindow, Menu, nativeTheme }: ElectronApi,
  preloadPath: string,
): BrowserWindow {
  function getBackgroundColor(): string {
    const palette = nativeTheme.shouldUseDarkColors
      ? darkPalette
      : lightPalette;
    return palette.background;
  }

  const window = new BrowserWindow({
    name: 'main',
    windowStatePersistence: true,
    width: 1280,
    height: 800,
    minWidth: 360,
    minHeight: 480,
    show: false,
    backgroundColor: getBackgroundColor(),
    webPreferences: {
      ...SECURE_WEB_PREFERENCES,
      preload: preloadPath,
    },
  });
  const { webContents } = window;
  window.once('ready-to-show', () => window.show());
  nativeTheme.on('updated', () =>
    window.setBackgroundColor(getBackgroundColor()),
  );

  Menu.setApplicationMenu(
    Menu.buildFromTemplate(
      createApplicationMenu(webContents, process.platform),
    ),
  );
  webContents.on('context-menu', (_, params) => {
    const template = createTextMenu(webContents, params);
    if (template.length > 0) {
      Menu.buildFromTemplate(template).popup({ window });
    }
  });
  return window;
}

export function attachWindowSession(
  { clipboard, shell }: ElectronApi,
  window: BrowserWindow,
  resolveRootPath: ResolveRootPath,
): WindowSession {
  const { webContents } = window;
  const session = new WindowSession(
    {
      sendEvent: event => webContents.send(EVENT_CHANNEL, event),
      revealPath: entryPath => shell.showItemInFolder(entryPath),
      copyText: text => clipboard.writeText(text),
      closeWindow: () => window.close(),
    },
    resolveRootPath,
  );

  // A hung app cannot answer a close request. Its edits are in the recovery cache.
  let isResponsive = true;
  window.on('unresponsive', () => (isResponsive = false));
  window.on('responsive', () => (isResponsive = true));
  window.on('close', event => {
    if (isResponsive && !session.requestClose()) {
      event.preventDefault();
    }
  });
  window.on('closed', () => session.resetState());
  webContents.on('render-process-gone', (_, { reason }) => {
    session.resetState();
    if (reason === 'crashed' || reason === 'oom') {
      webContents.reload();
    }
  });
  return session;
}

/** Answers requests from the app's own frame. The pages, which show users' text, get no answer. */
export function serveRequests(
  { webContents }: BrowserWindow,
  handlers: object,
): void {
  webContents.ipc.handle(
    REQUEST_CHANNEL,
    ({ senderFrame }, request: IpcRequest) => {
      if (
        senderFrame !== webContents.mainFrame ||
        !senderFrame.url.startsWith(APP_URL)
      ) {
        throw new Error(`IPC sender is not the app: url=${senderFrame?.url}`);
      }
      return handleRequest(handlers, request);
    },
  );
}
