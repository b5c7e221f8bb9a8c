import { nanoid } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { PrivateFileStore } from '../services/PrivateFileStore';
import { deleteUnreferencedFiles } from '../storage/deleteUnreferencedFiles';
import type { JsonStorage } from '../storage/jsonStorage';
import { logFailure } from '../utils/logFailure';
import { isWithinUri, type UriRename } from '../utils/uri';
import type { TextBuffer } from './model';
import {
  parseBuffer,
  recoveryRecordSchema,
  serializeBuffer,
} from './recoveryFormat';

const KEY_PREFIX = 'recovery:';
const FILE_NAME_PREFIX = 'recovery-';

/**
 * Keeps unsaved buffers across launches. Operations run in call order. The text
 * is in a private file, because Android cannot read back an AsyncStorage value
 * above about 2 MB.
 */
export class RecoveryStore {
  private readonly runSerially = pLimit(1);
  private lastWrittenFile: { fileName: string; fileText: string } | null = null;

  constructor(
    private readonly storage: JsonStorage,
    private readonly privateFiles: PrivateFileStore,
  ) {}

  /** Returns the files that have a record, and deletes recovery files that have none. */
  loadUris(): Promise<string[]> {
    return this.runSerially(async () => {
      try {
        const { valuesByUri, isComplete } = await this.storage.readValuesByUri(
          KEY_PREFIX,
          recoveryRecordSchema,
        );
        if (isComplete) {
          const fileNames = [...valuesByUri.values()].map(
            ({ fileName }) => fileName,
          );
          await Promise.allSettled([
            deleteUnreferencedFiles(
              this.privateFiles,
              FILE_NAME_PREFIX,
              fileNames,
            ),
          ]);
        }
        return [...valuesByUri.keys()];
      } catch (error) {
        logFailure('loadUris', error);
        return [];
      }
    });
  }

  /** Returns null if `uri` has no record. Rejects if the record or its file cannot be read. */
  readBuffer(uri: string): Promise<TextBuffer | null> {
    return this.runSerially(async () => {
      const record = await this.storage.readValue(
        KEY_PREFIX + uri,
        recoveryRecordSchema,
      );
      this.storage.assertReadable(KEY_PREFIX + uri);
      return (
        record &&
        parseBuffer({
          ...record,
          fileText: await this.privateFiles.readText(record.fileName),
        })
      );
    });
  }

  /** The previous buffer stays readable until the new one is complete. */
  writeBuffer(uri: string, buffer: TextBuffer): Promise<void> {
    return this.runSerially(async () => {
      const { fileText, isContentAttempted } = serializeBuffer(buffer);
      const previousFileName = await this.readFileName(uri);

      let file = this.lastWrittenFile;
      if (file?.fileName !== previousFileName || file.fileText !== fileText) {
        file = { fileName: `${FILE_NAME_PREFIX}${nanoid()}.json`, fileText };
        await this.privateFiles.writeText(file.fileName, fileText);
        this.lastWrittenFile = file;
      }
      await this.storage.writeValue(KEY_PREFIX + uri, {
        fileName: file.fileName,
        isContentAttempted,
      });
      if (previousFileName && previousFileName !== file.fileName) {
        await this.privateFiles.deleteFile(previousFileName);
      }
    });
  }

  /** Deletes the record of the file at `entryUri`, or of every file below it. */
  deleteRecords(entryUri: string): Promise<void> {
    return this.runSerially(async () => {
      this.lastWrittenFile = null;
      const uris = await this.storage.listUris(KEY_PREFIX);
      for (const uri of uris.filter(candidate =>
        isWithinUri(candidate, entryUri),
      )) {
        const fileName = await this.readFileName(uri);
        await this.storage.removeValue(KEY_PREFIX + uri);
        if (fileName) {
          await this.privateFiles.deleteFile(fileName);
        }
      }
    });
  }

  moveRecords(rename: UriRename): Promise<void> {
    return this.runSerially(() => this.storage.moveValues(KEY_PREFIX, rename));
  }

  private async readFileName(uri: string): Promise<string | null> {
    const record = await this.storage.readValue(
      KEY_PREFIX + uri,
      recoveryRecordSchema,
    );
    return record?.fileName ?? null;
  }
}
