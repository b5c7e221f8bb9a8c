import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeSystemUi from '../../modules/platform/src/NativeSystemUi';
import type { AppServices } from '../services/AppServices';
import { nativeFolderStore } from './nativeFolderStore';
import { createNativePdfService } from './nativePdfService';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePrivateFileStore } from './nativePrivateFileStore';
import { nativeShortcutSource } from './nativeShortcutSource';
import NativeWebViewHost from './NativeWebViewHost';

export function createNativeServices(): AppServices {
  return {
    folderStore: nativeFolderStore,
    keyValueStore: createAsyncStorage('birchmark'),
    privateFileStore: nativePrivateFileStore,
    pdfService: createNativePdfService(),
    photoPicker: nativePhotoPicker,
    shortcutSource: nativeShortcutSource,
    WebViewHost: NativeWebViewHost,
    setLaunchTheme: theme => NativeSystemUi.setLaunchTheme(theme),
  };
}
