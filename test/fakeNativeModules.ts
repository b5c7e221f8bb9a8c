// Registers fakes of the native modules that the React Native preset lacks. Import it before
// src/native: the JavaScript of every library then runs as it does on a device.

import { posix } from 'node:path';
import { NativeModules, Platform } from 'react-native';

// The preset's view has none of the commands that Android's ripple sends.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: 'View',
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

export const appDirectories = Platform.select({
  android: {
    CachesDirectoryPath: '/data/cache',
    TemporaryDirectoryPath: '/data/cache',
    DocumentDirectoryPath: '/data/files',
  },
  ios: {
    CachesDirectoryPath: '/data/Library/Caches',
    TemporaryDirectoryPath: '/data/tmp',
    LibraryDirectoryPath: '/data/Library',
    MainBundlePath: '/My Apps/Birchmark.app',
  },
});

/** The app's own files, as base64 by path. A directory is null. */
export const appFiles = new Map();

const nativeMethods = [];

function registerModule(name, methodNames, constants = {}) {
  const methods = Object.fromEntries(
    methodNames.map(methodName => [methodName, jest.fn()]),
  );
  nativeMethods.push(...Object.values(methods));
  NativeModules[name] = { ...methods, getConstants: () => constants };
  return methods;
}

export const folderAccess = registerModule('BMKFolderAccess', [
  'restoreGrant',
  'releaseGrant',
  'listDirectory',
  'statEntry',
  'readFile',
  'writeFile',
  'createFile',
  'createDirectory',
  'renameEntry',
  'deleteEntry',
]);
export const keyCommands = registerModule('BMKKeyCommands', [
  'setCommands',
  'onCommand',
]);
export const systemUi = registerModule('BMKSystemUi', [
  'setLaunchTheme',
  'showSoftInput',
]);
export const documentPicker = registerModule('RNDocumentPicker', [
  'pickDirectory',
  'releaseSecureAccess',
]);
export const fileSystem = registerModule(
  'ReactNativeFs',
  [
    'exists',
    'getFSInfo',
    'mkdir',
    'readDir',
    'readFile',
    'unlink',
    'writeFile',
  ],
  appDirectories,
);
export const asyncStorage = registerModule('RNAsyncStorage', [
  'getValues',
  'setValues',
  'removeValues',
  'getKeys',
]);
export const htmlToPdf = registerModule('HtmlToPdf', ['convert']);
export const share = registerModule('RNShare', ['open', 'isBase64File']);
export const printer = registerModule('RNPrint', ['print']);
export const imagePicker = registerModule('ImagePicker', [
  'launchCamera',
  'launchImageLibrary',
]);
export const webViewModule = registerModule('RNCWebViewModule', [
  'shouldStartLoadWithLockIdentifier',
]);

function installFileSystem() {
  appFiles.clear();
  fileSystem.exists.mockImplementation(async path => appFiles.has(path));
  fileSystem.getFSInfo.mockResolvedValue({ freeSpace: 10 ** 10 });
  fileSystem.mkdir.mockImplementation(async path => {
    appFiles.set(path, null);
  });
  fileSystem.readFile.mockImplementation(async path => appFiles.get(path));
  fileSystem.readDir.mockImplementation(async directory =>
    [...appFiles.keys()]
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({ path, name: posix.basename(path) })),
  );
  fileSystem.writeFile.mockImplementation(async (path, base64) => {
    assertExists(posix.dirname(path));
    appFiles.set(path, base64);
  });
  fileSystem.unlink.mockImplementation(async entryPath => {
    assertExists(entryPath);
    [...appFiles.keys()]
      .filter(path => `${path}/`.startsWith(`${entryPath}/`))
      .forEach(path => appFiles.delete(path));
  });
}

function assertExists(path) {
  if (!appFiles.has(path)) {
    throw new Error(`ENOENT: path=${path}`);
  }
}

/** Returns an error like the rejection of a native promise. */
export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

// index.js uses the file system as soon as it is imported.
installFileSystem();

beforeEach(() => {
  nativeMethods.forEach(method => method.mockReset());
  installFileSystem();
});
