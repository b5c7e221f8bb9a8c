import { Platform } from 'react-native';
import {
  appFiles,
  createNativeError,
  fileSystem,
} from '../../test/fakeNativeModules';
import { nativePrivateFileStore as store } from '../../src/native/nativePrivateFileStore';
import { getFileErrorCode } from '../../src/services/FileError';

const dataDirectory = Platform.select({
  android: '/data/files',
  ios: '/data/Library/Application Support',
});

it.each(['', '\uFEFFblåbær 🌲\0\r\n'])('reads back the text %j', async text => {
  await store.writeText('a.json', text);

  expect(await store.readText('a.json')).toBe(text);
});

it('writes to a directory that the system does not purge', async () => {
  await store.writeText('a.json', 'text');

  expect(appFiles.get(`${dataDirectory}/private/a.json`)).toBe(btoa('text'));
});

it('excludes its files from iCloud backups', async () => {
  await store.writeText('a.json', 'text');

  expect(fileSystem.mkdir).toHaveBeenCalledWith(dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists the files that are not deleted', async () => {
  await store.writeText('a.json', 'first');
  await store.writeText('b.json', 'second');

  await store.deleteFile('a.json');

  expect(await store.listFileNames()).toEqual(['b.json']);
});

it('deletes a missing file without an error', async () => {
  await expect(store.deleteFile('a.json')).resolves.toBeUndefined();
});

it('rejects a read of a missing file with notFound', async () => {
  expect(await store.readText('a.json').catch(getFileErrorCode)).toBe(
    'notFound',
  );
});

it('rejects a read of a file that ends inside a character', async () => {
  appFiles.set(`${dataDirectory}/private/a.json`, btoa('bl\xC3'));

  expect(await store.readText('a.json').catch(getFileErrorCode)).toBe(
    'unknown',
  );
});

it.each([
  ['write failed: ENOSPC (No space left on device)', 10 ** 10, 'diskFull'],
  ['ENOENT: no such file or directory', 1000, 'diskFull'],
  ['ENOENT: no such file or directory', 10 ** 10, 'unknown'],
])(
  'reports "%s" with %d free bytes as %s',
  async (message, freeSpace, expectedCode) => {
    fileSystem.writeFile.mockRejectedValue(createNativeError('RNFS', message));
    fileSystem.getFSInfo.mockResolvedValue({ freeSpace });

    expect(
      await store.writeText('a.json', 'text').catch(getFileErrorCode),
    ).toBe(expectedCode);
  },
);
