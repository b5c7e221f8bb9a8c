import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { TestDisk } from '../e2e/support/TestDisk';

/** Returns a real directory that is empty at the start of each Jest test. */
export function createTemporaryDisk() {
  const disk = new TestDisk(
    fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'birchmark-'))),
  );
  afterEach(() => disk.deleteAllEntries());
  afterAll(() => disk.deleteEntry(''));
  return disk;
}
