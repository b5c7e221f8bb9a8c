import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { logFailure } from '../utils/logFailure';

// They are one directory on Android.
const TEMPORARY_DIRECTORIES = new Set([
  CachesDirectoryPath,
  TemporaryDirectoryPath,
]);

/** Deletes the temporary files and directories whose names start with `namePrefix`. Never rejects. */
export async function deleteTemporaryEntries(
  namePrefix: string,
): Promise<void> {
  try {
    for (const directory of TEMPORARY_DIRECTORIES) {
      const entries = await readDir(directory);
      await Promise.all(
        entries
          .filter(({ name }) => name.startsWith(namePrefix))
          .map(({ path }) => unlink(path)),
      );
    }
  } catch (error) {
    logFailure('deleteTemporaryEntries', error);
  }
}
