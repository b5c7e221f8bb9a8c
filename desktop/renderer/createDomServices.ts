import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../../src/services/AppServices';
import type { FolderStore } from '../../src/services/FolderStore';
import type { PdfService } from '../../src/services/PdfService';
import { listenForShortcuts } from '../../src/shortcuts/domShortcuts';
import { createIpcClient, type SendRequest } from '../ipc';
import { filePhotoPicker } from './filePhotoPicker';
import IframeHost from './IframeHost';
import { createKeyValueFileStore } from './keyValueFileStore';
import { setLaunchTheme } from './launchTheme';

/** The services of an app that runs in a DOM, with its files in the process behind `sendRequest`. */
export function createDomServices(sendRequest: SendRequest): AppServices {
  const fileClient = createIpcClient<Omit<FolderStore, 'isWriteAtomic'>>(
    sendRequest,
    [
      'pickFolder',
      'restoreGrant',
      'releaseGrant',
      'listDirectory',
      'statEntry',
      'hasEntry',
      'readFile',
      'writeFile',
      'createFile',
      'createDirectory',
      'renameEntry',
      'deleteEntry',
    ],
  );
  return {
    folderStore: { ...fileClient, isWriteAtomic: true },
    keyValueStore: createAsyncStorage('birchmark'),
    privateFileStore: createKeyValueFileStore(
      createAsyncStorage('birchmark-files'),
    ),
    pdfService: createIpcClient<PdfService>(sendRequest, [
      'createPdf',
      'sharePdf',
      'printPdf',
    ]),
    photoPicker: filePhotoPicker,
    shortcutSource: {
      addListener: listener => listenForShortcuts(window, listener),
    },
    WebViewHost: IframeHost,
    setLaunchTheme,
  };
}
