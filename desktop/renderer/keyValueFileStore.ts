import { FileError } from '../../src/services/FileError';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { PrivateFileStore } from '../../src/services/PrivateFileStore';

/** Keeps private files in `store`, which must hold nothing else. IndexedDB values have no size limit. */
export function createKeyValueFileStore(
  store: KeyValueStore,
): PrivateFileStore {
  return {
    readText: async fileName => {
      const text = await store.getItem(fileName);
      if (text === null) {
        throw new FileError('notFound', 'readText', fileName);
      }
      return text;
    },
    writeText: (fileName, text) => store.setItem(fileName, text),
    deleteFile: fileName => store.removeItem(fileName),
    listFileNames: () => store.getAllKeys(),
  };
}
