import type { Session, WebContents, WebPreferences } from 'electron';
import { isOpenableUrl } from '../../src/links/linkTarget';
import { logFailure } from '../../src/utils/logFailure';
import { APP_SCHEME, APP_URL } from './AppProtocol';
import type { ElectronApi } from './ElectronApi';

export const SECURE_WEB_PREFERENCES: WebPreferences = {
  contextIsolation: true,
  sandbox: true,
  nodeIntegration: false,
  webviewTag: false,
  navigateOnDragDrop: false,
};

// Chromium's PDF viewer loads from the last two.
const LOCAL_SCHEMES = [
  APP_SCHEME,
  'data',
  'blob',
  'chrome',
  'chrome-extension',
];

function isPermissionAllowed(permission: string): boolean {
  return permission === 'clipboard-sanitized-write';
}

/** Denies network requests, file:// requests and device permissions. */
export function restrictSession(
  session: Session,
  platform: NodeJS.Platform,
): void {
  session.webRequest.onBeforeRequest(({ url }, respond) =>
    respond({
      cancel: !LOCAL_SCHEMES.some(scheme => url.startsWith(`${scheme}:`)),
    }),
  );
  session.setPermissionCheckHandler((_, permission) =>
    isPermissionAllowed(permission),
  );
  session.setPermissionRequestHandler((_, permission, respond) =>
    respond(isPermissionAllowed(permission)),
  );
  // Only macOS always has its own dictionaries. Elsewhere Chromium downloads them.
  if (platform !== 'darwin') {
    session.setSpellCheckerEnabled(false);
    session.setSpellCheckerLanguages([]);
  }
}

/** Lets only the app's own pages load, in iframes. Web and mail links go to the system. */
export function restrictNavigation(
  { shell }: ElectronApi,
  webContents: WebContents,
): void {
  webContents.on('will-frame-navigate', event => {
    const isAppFrame = webContents.getURL().startsWith(APP_URL);
    const isPageUrl = event.url.startsWith(`${APP_URL}pages/`);
    // The PDF viewer loads frames of its own.
    if (event.isMainFrame || (isAppFrame && !isPageUrl)) {
      event.preventDefault();
    }
  });
  webContents.setWindowOpenHandler(({ url }) => {
    if (isOpenableUrl({ syntax: 'markdown', target: url })) {
      shell
        .openExternal(url)
        .catch((error: unknown) => logFailure('openExternal', error));
    }
    return { action: 'deny' };
  });
}
