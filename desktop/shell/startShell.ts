import path from 'node:path';
import type { ThemeSetting } from '../../src/services/AppServices';
import { createNodeFileService } from '../main/nodeFileService';
import { APP_SCHEME, APP_URL, AppProtocol } from './AppProtocol';
import type { ElectronApi } from './ElectronApi';
import { createElectronPdfService } from './electronPdfService';
import { createGrantHandlers, createGrantResolver } from './folderGrants';
import {
  attachWindowSession,
  createMainWindow,
  serveRequests,
} from './mainWindow';
import { restrictNavigation, restrictSession } from './security';
import { ShellStorage } from './ShellStorage';

/** Runs the main process. `appDirectory` holds the output of `npm run build:desktop`. */
export async function startShell(
  electron: ElectronApi,
  appDirectory: string,
): Promise<void> {
  const { app, protocol } = electron;
  // A second instance would share the recovery cache without sharing the save queue.
  if (!app.requestSingleInstanceLock()) {
    app.quit();
    return;
  }

  // Chromium's own services bypass the session's request filter.
  app.commandLine.appendSwitch('host-resolver-rules', 'MAP * ~NOTFOUND');
  protocol.registerSchemesAsPrivileged([
    {
      scheme: APP_SCHEME,
      privileges: { standard: true, secure: true, codeCache: true },
    },
  ]);
  app.on('web-contents-created', (_, webContents) =>
    restrictNavigation(electron, webContents),
  );

  const [storage] = await Promise.all([
    ShellStorage.openFile(path.join(app.getPath('userData'), 'shell.json')),
    app.whenReady(),
  ]);
  restrictSession(electron.session.defaultSession, process.platform);
  const appProtocol = new AppProtocol(path.join(appDirectory, 'renderer'));
  protocol.handle(APP_SCHEME, ({ url }) => appProtocol.createResponse(url));

  electron.nativeTheme.themeSource = storage.state.theme;
  const window = createMainWindow(
    electron,
    path.join(appDirectory, 'preload.js'),
  );
  window.on('closed', () => app.quit());
  app.on('second-instance', () => {
    if (window.isMinimized()) {
      window.restore();
    }
    window.focus();
  });

  const resolveRootPath = createGrantResolver(storage);
  serveRequests(window, {
    ...createGrantHandlers(electron, window, storage),
    ...createNodeFileService(resolveRootPath),
    ...createElectronPdfService(electron, window, appProtocol),
    ...attachWindowSession(electron, window, resolveRootPath).handlers,
    setTheme: (theme: ThemeSetting) => {
      electron.nativeTheme.themeSource = theme;
      return storage.updateState({ theme });
    },
  });
  await window.loadURL(`${APP_URL}index.html`);
}
