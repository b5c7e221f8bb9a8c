import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { FileError } from '../services/FileError';
import type { PrivateFileStore } from '../services/PrivateFileStore';
import { decodeBase64 } from '../text/base64';
import { decodeUtf8, encodeUtf8 } from '../text/utf8';
import { writeAppFile } from './writeAppFile';

const DATA_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath;
const PRIVATE_DIRECTORY = `${DATA_DIRECTORY}/private`;

/** Calls `runOperation` with the path of `fileName`, once its directory exists. */
async function runOnFile<Result>(
  operation: string,
  fileName: string,
  runOperation: (path: string) => Promise<Result>,
): Promise<Result> {
  try {
    // On iOS this covers AsyncStorage too, so a restored device has no record without its file.
    await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(PRIVATE_DIRECTORY);
    return await runOperation(`${PRIVATE_DIRECTORY}/${fileName}`);
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError('unknown', operation, fileName, error);
  }
}

export const nativePrivateFileStore: PrivateFileStore = {
  readText: fileName =>
    runOnFile('readText', fileName, async path => {
      if (!(await exists(path))) {
        throw new FileError('notFound', 'readText', fileName);
      }
      // The library's own "utf8" encoding loops over every character in JavaScript.
      const text = decodeUtf8(decodeBase64(await readFile(path, 'base64')));
      if (text === null) {
        throw new Error('The content is not valid UTF-8');
      }
      return text;
    }),
  writeText: (fileName, text) =>
    runOnFile('writeText', fileName, path =>
      writeAppFile(path, encodeUtf8(text)),
    ),
  deleteFile: fileName =>
    runOnFile('deleteFile', fileName, async path => {
      if (await exists(path)) {
        await unlink(path);
      }
    }),
  listFileNames: () =>
    runOnFile('listFileNames', '', () => readdir(PRIVATE_DIRECTORY)),
};
