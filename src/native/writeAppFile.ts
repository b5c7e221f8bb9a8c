import { getFSInfo, writeFile } from '@dr.pogodin/react-native-fs';
import { FileError } from '../services/FileError';
import { encodeBase64 } from '../text/base64';

// A file system refuses writes before its free space reaches zero.
const RESERVED_BYTE_COUNT = 50 * 1024 * 1024;

/** Android names the errno. On iOS the library reports every failed write as ENOENT. */
async function isDiskFull(error: unknown, byteCount: number): Promise<boolean> {
  if (String(error).includes('ENOSPC')) {
    return true;
  }
  return getFSInfo().then(
    ({ freeSpace }) => freeSpace < byteCount + RESERVED_BYTE_COUNT,
    () => false,
  );
}

/** Writes a file in one of the app's own directories. Rejects with a `FileError`. */
export async function writeAppFile(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await writeFile(path, encodeBase64(bytes), 'base64');
  } catch (error) {
    const code = (await isDiskFull(error, bytes.length))
      ? 'diskFull'
      : 'unknown';
    throw new FileError(code, 'writeAppFile', path, error);
  }
}
