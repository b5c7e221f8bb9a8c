import { waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { watchDirectory } from '../../desktop/main/watchDirectory';
import { watchPath } from '../../desktop/main/watchPath';
import { createTemporaryDisk } from '../../test/createTemporaryDisk';

let controller: AbortController;
afterEach(() => controller.abort());

const disk = createTemporaryDisk();

beforeEach(() => {
  controller = new AbortController();
  disk.writeFiles({ 'Notes/out/log.md': 'first' });
});

/** Returns an assertion on what `readState` saw at the latest report. It sees null if it throws. */
async function startWatch(watchEntry, relativePath: string, readState) {
  let reportedState;
  await watchEntry({
    rootPath: disk.resolvePath('Notes'),
    relativePath,
    signal: controller.signal,
    onChange: () => {
      try {
        reportedState = readState(`Notes/${relativePath}`);
      } catch {
        reportedState = null;
      }
    },
  });
  return expectedState =>
    waitFor(() => expect(reportedState).toEqual(expectedState), {
      timeout: 15_000,
      interval: 5,
    });
}

describe('watchPath', () => {
  const watchText = (relativePath: string) =>
    startWatch(watchPath, relativePath, path => disk.readText(path));

  it('reports once when the watch starts', async () => {
    const expectReport = await watchText('out/log.md');

    await expectReport('first');
  });

  it('reports each save by rename', async () => {
    const expectReport = await watchText('out/log.md');

    for (const text of ['second', 'third']) {
      disk.writeFiles({ 'Notes/out/log.tmp': text });
      disk.renameEntry('Notes/out/log.tmp', 'Notes/out/log.md');
      await expectReport(text);
    }
  });

  it.each(['Notes/out/log.md', 'Notes/out', 'Notes'])(
    'continues after %s is deleted and created again',
    async deletedPath => {
      const expectReport = await watchText('out/log.md');
      disk.deleteEntry(deletedPath);
      await expectReport(null);

      for (const text of ['second', 'third']) {
        disk.writeFiles({ 'Notes/out/log.md': text });
        await expectReport(text);
      }
    },
  );

  it('follows the target of a symbolic link through its deletion', async () => {
    fs.symlinkSync('out/log.md', disk.resolvePath('Notes/link.md'));
    const expectReport = await watchText('link.md');
    disk.deleteEntry('Notes/out/log.md');
    await expectReport(null);

    disk.writeFiles({ 'Notes/out/log.md': 'second' });

    await expectReport('second');
  });

  it('starts on a link cycle', async () => {
    fs.symlinkSync('loop.md', disk.resolvePath('Notes/loop.md'));

    const expectReport = await watchText('loop.md');

    await expectReport(null);
  });

  it('denies a path outside the root', async () => {
    await expect(watchText('../other.md')).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('watchDirectory', () => {
  it.each([
    [
      'an added file',
      () => disk.writeFiles({ 'Notes/out/a.md': '' }),
      ['a.md', 'log.md'],
    ],
    [
      'an added directory',
      () => disk.writeFiles({ 'Notes/out/a/': '' }),
      ['a', 'log.md'],
    ],
    [
      'a renamed file',
      () => disk.renameEntry('Notes/out/log.md', 'Notes/out/b.md'),
      ['b.md'],
    ],
    ['a removed file', () => disk.deleteEntry('Notes/out/log.md'), []],
    [
      'the renaming of the root',
      () => disk.renameEntry('Notes', 'Moved'),
      null,
    ],
  ])('reports %s', async (_description, changeDisk, expectedNames) => {
    const expectReport = await startWatch(watchDirectory, 'out', path =>
      disk.listNames(path),
    );
    await expectReport(['log.md']);

    changeDisk();

    await expectReport(expectedNames);
  });

  it('reports a write to a note, which changes its time in the tree', async () => {
    const expectReport = await startWatch(watchDirectory, 'out', path =>
      disk.readText(`${path}/log.md`),
    );
    await expectReport('first');

    disk.writeFiles({ 'Notes/out/log.md': 'second' });

    await expectReport('second');
  });
});
