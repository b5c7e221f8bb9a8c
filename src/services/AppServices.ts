import type { FolderStore } from './FolderStore';
import type { KeyValueStore } from './KeyValueStore';
import type { PrivateFileStore } from './PrivateFileStore';
import type { WebViewHost } from './WebViewHost';

/** Everything platform-specific. Each entry point builds one and hands it to `App`. */
export interface AppServices {
  folderStore: FolderStore;
  keyValueStore: KeyValueStore;
  privateFileStore: PrivateFileStore;
  WebViewHost: WebViewHost;
}
