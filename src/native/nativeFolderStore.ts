import {
  errorCodes,
  isErrorWithCode,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import NativeFolderAccess, {
  type NativeEntry,
} from '../../modules/platform/src/NativeFolderAccess';
import {
  FILE_ERROR_CODES,
  FileError,
  getFileErrorCode,
} from '../services/FileError';
import type {
  DirectoryEntry,
  EntryLocation,
  FolderGrant,
  FolderStore,
} from '../services/FolderStore';
import { decodeBase64, encodeBase64 } from '../text/base64';

function convertError(error: unknown, operation: string, path = ''): FileError {
  const nativeCode = isErrorWithCode(error) ? error.code : null;
  const code = FILE_ERROR_CODES.find(candidate => candidate === nativeCode);
  return new FileError(code ?? 'unknown', operation, path, error);
}

function convertEntry(entry: NativeEntry): DirectoryEntry {
  return {
    name: entry.name,
    kind: entry.isDirectory ? 'folder' : 'file',
    modifiedAt: entry.modifiedAt ?? null,
    size: entry.size ?? null,
  };
}

/** A string can be cut at NUL on its way to native code. */
function isEntryName(name: string): boolean {
  return (
    !['', '.', '..'].includes(name) &&
    !name.includes('/') &&
    !name.includes('\0')
  );
}

/** Calls `runOperation` only if `path` names an entry below the root. */
async function runOnEntry<Result>(
  operation: string,
  path: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  if (!path.split('/').every(isEntryName)) {
    throw new FileError('permissionDenied', operation, path);
  }
  return convertRejection(runOperation(), operation, path);
}

function runOnEntryOrRoot<Result>(
  operation: string,
  path: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  return path === ''
    ? convertRejection(runOperation(), operation)
    : runOnEntry(operation, path, runOperation);
}

function convertRejection<Result>(
  result: Promise<Result>,
  operation: string,
  path?: string,
): Promise<Result> {
  return result.catch((error: unknown) => {
    throw convertError(error, operation, path);
  });
}

async function statEntry({
  accessGrant,
  path,
}: EntryLocation): Promise<DirectoryEntry> {
  return convertEntry(
    await runOnEntryOrRoot('statEntry', path, () =>
      NativeFolderAccess.statEntry(accessGrant, path),
    ),
  );
}

async function hasEntry(location: EntryLocation): Promise<boolean> {
  try {
    await statEntry(location);
    return true;
  } catch (error) {
    if (getFileErrorCode(error) === 'notFound') {
      return false;
    }
    throw error;
  }
}

async function pickFolder(): Promise<FolderGrant | null> {
  try {
    const directory = await pickDirectory({ requestLongTermAccess: true });
    // The picker leaves its own access open. The module gets its access from the bookmark.
    await releaseSecureAccess([directory.uri]);
    if (directory.bookmarkStatus !== 'success') {
      throw new FileError(
        'permissionDenied',
        'createBookmark',
        directory.uri,
        directory.bookmarkError,
      );
    }
    return await NativeFolderAccess.restoreGrant(directory.bookmark);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw convertError(error, 'pickFolder');
  }
}

export const nativeFolderStore: FolderStore = {
  // An Android document provider cannot replace one file with another.
  isWriteAtomic: Platform.OS === 'ios',
  pickFolder,
  restoreGrant: accessGrant =>
    convertRejection(
      NativeFolderAccess.restoreGrant(accessGrant),
      'restoreGrant',
    ),
  releaseGrant: accessGrant =>
    convertRejection(
      NativeFolderAccess.releaseGrant(accessGrant),
      'releaseGrant',
    ),
  statEntry,
  hasEntry,
  listDirectory: async ({ accessGrant, path }) => {
    const entries = await runOnEntryOrRoot('listDirectory', path, () =>
      NativeFolderAccess.listDirectory(accessGrant, path),
    );
    return entries.map(convertEntry);
  },
  readFile: async ({ accessGrant, path }, maxByteCount) =>
    decodeBase64(
      await runOnEntry('readFile', path, () =>
        NativeFolderAccess.readFile(accessGrant, path, maxByteCount),
      ),
    ),
  writeFile: ({ accessGrant, path }, bytes) =>
    runOnEntry('writeFile', path, () =>
      NativeFolderAccess.writeFile(accessGrant, path, encodeBase64(bytes)),
    ),
  createFile: ({ accessGrant, path }) =>
    runOnEntry('createFile', path, () =>
      NativeFolderAccess.createFile(accessGrant, path),
    ),
  createDirectory: ({ accessGrant, path }) =>
    runOnEntry('createDirectory', path, () =>
      NativeFolderAccess.createDirectory(accessGrant, path),
    ),
  renameEntry: async ({ accessGrant, path }, newName) => {
    if (!isEntryName(newName)) {
      throw new FileError('permissionDenied', 'renameEntry', newName);
    }
    await runOnEntry('renameEntry', path, () =>
      NativeFolderAccess.renameEntry(accessGrant, path, newName),
    );
  },
  deleteEntry: ({ accessGrant, path }) =>
    runOnEntry('deleteEntry', path, () =>
      NativeFolderAccess.deleteEntry(accessGrant, path),
    ),
};
