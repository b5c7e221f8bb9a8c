import { nanoid } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { PrivateFileStore } from '../services/PrivateFileStore';
import { deleteUnreferencedFiles } from '../storage/deleteUnreferencedFiles';
import type { JsonStorage } from '../storage/jsonStorage';
import { encodeUtf8 } from '../text/utf8';
import { applyRename, isWithinUri, type UriRename } from '../utils/uri';
import {
  snapshotSchema,
  type FileSnapshot,
  type Snapshot,
  type SnapshotCause,
} from './model';
import {
  appendSnapshot,
  canReplaceEqualSnapshot,
  findEvictedSnapshots,
  isReloadThrottled,
  retireSnapshot,
} from './retention';
import {
  parseSnapshot,
  serializeSnapshot,
  type SnapshotContent,
} from './snapshotFormat';

const KEY_PREFIX = 'history:';
const FILE_NAME_PREFIX = 'history-';

/** Private snapshots of the user's files. Operations run in call order. */
export class HistoryStore {
  private readonly runSerially = pLimit(1);
  private readonly snapshotsByUri = new Map<string, Snapshot[]>();
  private isLoaded = false;

  constructor(
    private readonly storage: JsonStorage,
    private readonly privateFiles: PrivateFileStore,
  ) {}

  /** Returns the snapshots of every file, newest first. */
  listSnapshots(): Promise<FileSnapshot[]> {
    return this.runOperation(async () => {
      await this.evictSnapshots();
      return [...this.snapshotsByUri]
        .flatMap(([uri, snapshots]) =>
          snapshots.map(snapshot => ({ ...snapshot, uri })),
        )
        .reverse()
        .sort((first, second) => second.createdAt - first.createdAt);
    });
  }

  findLastSave(uri: string): Promise<Snapshot | undefined> {
    return this.runOperation(() =>
      this.getSnapshots(uri).find(({ cause }) => cause === 'lastSave'),
    );
  }

  async readContent({ fileName }: Snapshot): Promise<SnapshotContent> {
    return parseSnapshot(await this.privateFiles.readText(fileName));
  }

  addSnapshot(
    uri: string,
    cause: SnapshotCause,
    content: SnapshotContent,
  ): Promise<void> {
    const createdAt = Date.now();
    return this.runOperation(async () => {
      const snapshots = this.getSnapshots(uri);
      if (cause === 'reload' && isReloadThrottled(snapshots, createdAt)) {
        return;
      }
      const fileText = serializeSnapshot(content);
      const byteCount = encodeUtf8(fileText).length;
      const newest = snapshots.at(-1);
      const isRepeated =
        newest?.byteCount === byteCount &&
        (await this.readContent(newest).catch(() => null)) === content;
      if (isRepeated && cause === 'reload') {
        return;
      }
      const earlier =
        isRepeated && canReplaceEqualSnapshot(cause, newest)
          ? snapshots.slice(0, -1)
          : snapshots;

      const fileName = `${FILE_NAME_PREFIX}${nanoid()}.json`;
      await this.privateFiles.writeText(fileName, fileText);
      await this.setSnapshots(
        uri,
        appendSnapshot(earlier, {
          fileName,
          createdAt,
          byteCount,
          cause,
          isResolved: false,
        }),
      );
      await this.evictSnapshots();
    });
  }

  resolveSnapshot({ uri, fileName }: FileSnapshot): Promise<void> {
    return this.runOperation(() =>
      this.setSnapshots(
        uri,
        this.getSnapshots(uri).map(snapshot =>
          snapshot.fileName === fileName
            ? { ...snapshot, isResolved: true }
            : snapshot,
        ),
      ),
    );
  }

  moveSnapshots(rename: UriRename): Promise<void> {
    return this.runOperation(async () => {
      const oldUris = [...this.snapshotsByUri.keys()].filter(uri =>
        isWithinUri(uri, rename.oldUri),
      );
      for (const oldUri of oldUris) {
        // A deleted file can have left snapshots under the new name.
        const newUri = applyRename(oldUri, rename);
        await this.writeIndex(newUri, [
          ...this.getSnapshots(newUri).map(retireSnapshot),
          ...this.getSnapshots(oldUri),
        ]);
        await this.writeIndex(oldUri, []);
      }
    });
  }

  deleteAllSnapshots(): Promise<void> {
    return this.runOperation(async () => {
      for (const uri of await this.storage.listUris(KEY_PREFIX)) {
        await this.writeIndex(uri, []);
      }
      await deleteUnreferencedFiles(this.privateFiles, FILE_NAME_PREFIX, []);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.runSerially(() => undefined);
  }

  private runOperation<Result>(
    runLoadedOperation: () => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runSerially(async () => {
      if (!this.isLoaded) {
        await this.loadIndex();
      }
      return runLoadedOperation();
    });
  }

  private async loadIndex(): Promise<void> {
    const { valuesByUri, isComplete } = await this.storage.readValuesByUri(
      KEY_PREFIX,
      z.array(snapshotSchema),
    );
    valuesByUri.forEach((snapshots, uri) =>
      this.snapshotsByUri.set(uri, snapshots),
    );
    this.isLoaded = true;
    await this.evictSnapshots();
    if (isComplete) {
      const fileNames = [...this.snapshotsByUri.values()]
        .flat()
        .map(({ fileName }) => fileName);
      await deleteUnreferencedFiles(
        this.privateFiles,
        FILE_NAME_PREFIX,
        fileNames,
      );
    }
  }

  private getSnapshots(uri: string): Snapshot[] {
    return this.snapshotsByUri.get(uri) ?? [];
  }

  private async writeIndex(uri: string, snapshots: Snapshot[]): Promise<void> {
    if (snapshots.length > 0) {
      await this.storage.writeValue(KEY_PREFIX + uri, snapshots);
      this.snapshotsByUri.set(uri, snapshots);
    } else {
      await this.storage.removeValue(KEY_PREFIX + uri);
      this.snapshotsByUri.delete(uri);
    }
  }

  /** Replaces the list of `uri`, then deletes the files of the snapshots that it no longer has. */
  private async setSnapshots(
    uri: string,
    snapshots: Snapshot[],
  ): Promise<void> {
    const keptFileNames = new Set(snapshots.map(({ fileName }) => fileName));
    const removed = this.getSnapshots(uri).filter(
      ({ fileName }) => !keptFileNames.has(fileName),
    );
    await this.writeIndex(uri, snapshots);
    await Promise.all(
      removed.map(({ fileName }) => this.privateFiles.deleteFile(fileName)),
    );
  }

  private async evictSnapshots(): Promise<void> {
    const evicted = findEvictedSnapshots(
      [...this.snapshotsByUri.values()].flat(),
      Date.now(),
    );
    for (const [uri, snapshots] of [...this.snapshotsByUri]) {
      const kept = snapshots.filter(snapshot => !evicted.has(snapshot));
      if (kept.length < snapshots.length) {
        await this.setSnapshots(uri, kept);
      }
    }
  }
}
