import type { PrivateFileStore } from '../services/PrivateFileStore';

/** A file is written before its record, so a killed app can leave one that nothing refers to. */
export async function deleteUnreferencedFiles(
  privateFiles: PrivateFileStore,
  fileNamePrefix: string,
  referencedNames: string[],
): Promise<void> {
  const keptNames = new Set(referencedNames);
  for (const fileName of await privateFiles.listFileNames()) {
    if (fileName.startsWith(fileNamePrefix) && !keptNames.has(fileName)) {
      await privateFiles.deleteFile(fileName);
    }
  }
}
