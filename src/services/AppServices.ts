import type { DesktopService } from './DesktopService';
import type { FolderStore } from './FolderStore';
import type { KeyValueStore } from './KeyValueStore';
import type { PdfService } from './PdfService';
import type { PhotoPicker } from './PhotoPicker';
import type { PrivateFileStore } from './PrivateFileStore';
import type { ShortcutSource } from './ShortcutSource';
import type { WebViewHost } from './WebViewHost';

export type ThemeSetting = 'system' | 'light' | 'dark';

/** Everything platform-specific. Each entry point builds one and hands it to `App`. */
export interface AppServices {
  folderStore: FolderStore;
  keyValueStore: KeyValueStore;
  privateFileStore: PrivateFileStore;
  pdfService: PdfService;
  photoPicker: PhotoPicker;
  shortcutSource: ShortcutSource;
  WebViewHost: WebViewHost;
  /** Stores the theme where the next launch can apply it before any JavaScript has run. */
  setLaunchTheme: (theme: ThemeSetting) => void;
  desktop?: DesktopService;
}
