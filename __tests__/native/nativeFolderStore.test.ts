import { Platform } from 'react-native';
import {
  createNativeError,
  documentPicker,
  folderAccess,
} from '../../test/fakeNativeModules';
import { nativeFolderStore as store } from '../../src/native/nativeFolderStore';
import {
  FILE_ERROR_CODES,
  getFileErrorCode,
} from '../../src/services/FileError';

const location = { accessGrant: 'grant', path: 'sub/a.md' };

it('has atomic writes on iOS only', () => {
  expect(store.isWriteAtomic).toBe(
    Platform.select({ android: false, ios: true }),
  );
});

describe('pickFolder', () => {
  const grant = {
    displayName: 'Notes',
    uri: 'canonical',
    accessGrant: 'grant',
  };

  beforeEach(() => {
    documentPicker.pickDirectory.mockResolvedValue({
      uri: 'picked',
      bookmarkStatus: 'success',
      bookmark: 'grant',
    });
    folderAccess.restoreGrant.mockResolvedValue(grant);
  });

  it('asks for access that survives a relaunch', async () => {
    await store.pickFolder();

    expect(documentPicker.pickDirectory).toHaveBeenCalledWith(
      expect.objectContaining({ requestLongTermAccess: true }),
    );
  });

  it('returns the grant as a relaunch would restore it', async () => {
    expect(await store.pickFolder()).toEqual(grant);
  });

  it("closes the picker's own access", async () => {
    await store.pickFolder();

    expect(documentPicker.releaseSecureAccess).toHaveBeenCalledWith(['picked']);
  });

  it('returns null when the picker is dismissed', async () => {
    documentPicker.pickDirectory.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await store.pickFolder()).toBeNull();
  });

  it('rejects a directory whose grant cannot be persisted', async () => {
    documentPicker.pickDirectory.mockResolvedValue({
      uri: 'picked',
      bookmarkStatus: 'error',
    });

    expect(await store.pickFolder().catch(getFileErrorCode)).toBe(
      'permissionDenied',
    );
  });
});

describe('operations', () => {
  it('lists entries, with null for what the provider omits', async () => {
    folderAccess.listDirectory.mockResolvedValue([
      { name: 'a.md', isDirectory: false, modifiedAt: 5, size: 0 },
      { name: 'img', isDirectory: true },
    ]);

    expect(await store.listDirectory({ ...location, path: '' })).toEqual([
      { name: 'a.md', kind: 'file', modifiedAt: 5, size: 0 },
      { name: 'img', kind: 'folder', modifiedAt: null, size: null },
    ]);
  });

  it('decodes the bytes that it reads', async () => {
    folderAccess.readFile.mockResolvedValue('AP8K');

    expect(await store.readFile(location, 3)).toEqual(
      Uint8Array.of(0, 255, 10),
    );
  });

  it.each([
    ['readFile', [20], [20]],
    ['writeFile', [Uint8Array.of(0, 255, 10)], ['AP8K']],
    ['createFile', [], []],
    ['createDirectory', [], []],
    ['renameEntry', ['b.md'], ['b.md']],
    ['deleteEntry', [], []],
  ])('passes %s to the module', async (operation, args, expectedArgs) => {
    folderAccess[operation].mockResolvedValue('');

    await store[operation](location, ...args);

    expect(folderAccess[operation]).toHaveBeenCalledWith(
      'grant',
      'sub/a.md',
      ...expectedArgs,
    );
  });

  it('reports an entry that exists', async () => {
    folderAccess.statEntry.mockResolvedValue({
      name: 'a.md',
      isDirectory: false,
    });

    expect(await store.hasEntry(location)).toBe(true);
  });

  it('reports a missing entry', async () => {
    folderAccess.statEntry.mockRejectedValue(createNativeError('notFound'));

    expect(await store.hasEntry(location)).toBe(false);
  });

  it('does not take lost access for a missing entry', async () => {
    folderAccess.statEntry.mockRejectedValue(
      createNativeError('permissionDenied'),
    );

    expect(await store.hasEntry(location).catch(getFileErrorCode)).toBe(
      'permissionDenied',
    );
  });
});

describe('failures', () => {
  it.each([
    ...FILE_ERROR_CODES.map(code => [code, code]),
    ['EUNSPECIFIED', 'unknown'],
  ])(
    'converts the native code %s to the FileError %s',
    async (nativeCode, expectedCode) => {
      folderAccess.readFile.mockRejectedValue(createNativeError(nativeCode));

      expect(await store.readFile(location, 1).catch(getFileErrorCode)).toBe(
        expectedCode,
      );
    },
  );

  it.each(['', '.', '../a.md', 'sub/..', '/a.md', 'sub/', 'sub\0/a.md'])(
    'refuses to delete the path %j',
    async path => {
      folderAccess.deleteEntry.mockResolvedValue(null);

      expect(
        await store.deleteEntry({ ...location, path }).catch(getFileErrorCode),
      ).toBe('permissionDenied');
    },
  );

  it.each(['', '..', 'other/a.md'])(
    'refuses the new name %j',
    async newName => {
      folderAccess.renameEntry.mockResolvedValue(null);

      expect(
        await store.renameEntry(location, newName).catch(getFileErrorCode),
      ).toBe('permissionDenied');
    },
  );
});
