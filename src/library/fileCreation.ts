import { FileError, getFileErrorCode } from '../services/FileError';
import { logFailure } from '../utils/logFailure';
import { getParentUri, isRootUri, joinUri } from '../utils/uri';
import { findAvailableName, type NameTemplate } from './entryNames';
import type { FileAccess } from './fileAccess';

/** Creates `directoryUri` and any of its ancestors that do not exist. */
export async function ensureDirectory(
  files: FileAccess,
  directoryUri: string,
): Promise<void> {
  if (isRootUri(directoryUri) || (await files.hasEntry(directoryUri))) {
    return;
  }
  await ensureDirectory(files, getParentUri(directoryUri));
  await files.createDirectory(directoryUri);
}

/** Writes `bytes`, then rejects unless reading the file returns them. */
export async function writeVerifiedFile(
  files: FileAccess,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.writeFile(uri, bytes);
  const storedBytes = await files.readFile(uri, bytes.length);
  if (
    storedBytes.length !== bytes.length ||
    storedBytes.some((byte, index) => byte !== bytes[index])
  ) {
    throw new FileError('unknown', 'writeVerifiedFile', uri);
  }
}

interface NewFile {
  directoryUri: string;
  name: NameTemplate;
  bytes: Uint8Array;
  /** Names to avoid although no file has them. */
  reservedNames?: string[];
}

/**
 * Writes a verified file under the first available name and returns its URI.
 * It overwrites nothing, and leaves no incomplete file if it can delete it.
 */
export async function createUniqueFile(
  files: FileAccess,
  { directoryUri, name, bytes, reservedNames = [] }: NewFile,
): Promise<string> {
  const siblings = await files.listDirectory(directoryUri);
  const availableName = findAvailableName(name, [
    ...reservedNames,
    ...siblings.map(sibling => sibling.name),
  ]);
  const uri = joinUri(directoryUri, availableName);

  try {
    await files.createFile(uri);
  } catch (error) {
    if (getFileErrorCode(error) !== 'alreadyExists') {
      throw error;
    }
    // Another program took the name after the listing.
    return createUniqueFile(files, {
      directoryUri,
      name,
      bytes,
      reservedNames: [...reservedNames, availableName],
    });
  }

  try {
    await writeVerifiedFile(files, uri, bytes);
  } catch (error) {
    await files
      .deleteEntry(uri)
      .catch((deleteError: unknown) => logFailure('deleteEntry', deleteError));
    throw error;
  }
  return uri;
}
