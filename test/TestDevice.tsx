import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createKeyValueFileStore } from '../desktop/renderer/keyValueFileStore';
import type { AppServices } from '../src/services/AppServices';
import { FakeEditorPage } from './FakeEditorPage';
import { createGrant, FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakePage } from './FakePage';

/** What outlives one launch of the app: the user's files and the app's storage. */
export class TestDevice {
  readonly fileSystem: FakeFileSystem;
  readonly keyValueStore = new FakeKeyValueStore();
  readonly privateFiles = new FakeKeyValueStore();
  isWriteAtomic = true;

  /** Each top-level directory is a granted root whose `id` is its name, so a path is also a `uri`. */
  constructor(files: Record<string, string | Uint8Array> = {}) {
    this.fileSystem = new FakeFileSystem(files);
    const rootNames = new Set(
      Object.keys(files).map(path => path.split('/')[0]),
    );
    this.storeValue(
      'folders',
      [...rootNames].map(id => ({
        ...createGrant(id),
        id,
        addedAt: '2027-01-01T00:00:00.000Z',
        expanded: true,
      })),
    );
  }

  storeValue(key: string, value: unknown) {
    this.keyValueStore.values.set(key, JSON.stringify(value));
  }

  listRecoveryTexts() {
    return [...this.keyValueStore.values]
      .filter(([key]) => key.startsWith('recovery:'))
      .map(
        ([, record]) =>
          JSON.parse(this.privateFiles.values.get(JSON.parse(record).fileName))
            .content,
      );
  }

  /** Returns the services and pages of one launch. */
  createLaunch(overrides: Partial<AppServices> = {}) {
    const pages = {
      editor: new FakeEditorPage(),
      renderer: new FakePage(),
      export: new FakePage(),
    };

    function WebViewHost({ ref, pageName, title, onMessage, onCrash }) {
      const page = pages[pageName];
      const postToApp = useEffectEvent(onMessage);
      useImperativeHandle(ref, () => ({
        postMessage: message => page.app.receiveMessage(message),
        requestFocus: () =>
          page.calls.push({ method: 'requestFocus', args: [] }),
      }));
      useEffect(() => page.loadPage(postToApp), [page]);
      return <View aria-label={title} onCrash={onCrash} />;
    }

    const services: AppServices = {
      folderStore: this.fileSystem.createFolderStore({
        isWriteAtomic: this.isWriteAtomic,
      }),
      keyValueStore: this.keyValueStore,
      privateFileStore: createKeyValueFileStore(this.privateFiles),
      pdfService: {
        createPdf: jest.fn(),
        sharePdf: jest.fn(),
        printPdf: jest.fn(),
      },
      photoPicker: { hasCamera: true, pickPhoto: jest.fn() },
      shortcutSource: { addListener: jest.fn(() => jest.fn()) },
      WebViewHost,
      setLaunchTheme: jest.fn(),
      ...overrides,
    };
    return { ...pages, services, device: this, fileSystem: this.fileSystem };
  }
}
