import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createNodeFileService } from '../../desktop/main/nodeFileService';
import { createTemporaryDisk } from '../../test/createTemporaryDisk';

const disk = createTemporaryDisk();
const service = createNodeFileService(async grant => disk.resolvePath(grant));
const NEW_BYTES = Buffer.from('new');

const getLocation = (path: string) => ({ accessGrant: 'Notes', path });

function createLink(linkPath: string, target: string) {
  fs.symlinkSync(target, disk.resolvePath(`Notes/${linkPath}`));
}

async function listFilesRecursively(path = '.') {
  const entries = await service.listDirectory(getLocation(path));
  const paths = await Promise.all(
    entries.map(({ name, kind }) =>
      kind === 'file'
        ? `${path}/${name}`
        : listFilesRecursively(`${path}/${name}`),
    ),
  );
  return paths.flat().sort();
}

beforeEach(() => {
  disk.writeFiles({ 'Notes/a/note.md': 'old', 'Private/secret.md': 'secret' });
});

afterEach(() => jest.restoreAllMocks());

describe('writeFile', () => {
  it.each(['600', '664', '777'])('keeps the mode %s', async mode => {
    disk.setMode('Notes/a/note.md', parseInt(mode, 8));

    await service.writeFile(getLocation('a/note.md'), NEW_BYTES);

    const stats = fs.statSync(disk.resolvePath('Notes/a/note.md'));
    expect(stats.mode.toString(8).slice(-3)).toBe(mode);
  });

  it('rejects a read-only file', async () => {
    disk.setMode('Notes/a/note.md', 0o444);

    await expect(
      service.writeFile(getLocation('a/note.md'), NEW_BYTES),
    ).rejects.toMatchObject({ code: 'readOnly' });
  });

  it('writes to the target of a symbolic link inside the root', async () => {
    createLink('link.md', 'a/note.md');

    await service.writeFile(getLocation('link.md'), NEW_BYTES);

    expect(disk.readText('Notes/a/note.md')).toBe('new');
    expect(fs.readlinkSync(disk.resolvePath('Notes/link.md'))).toBe(
      'a/note.md',
    );
  });

  it('leaves the directory as it was after a failure', async () => {
    jest.spyOn(fs.promises, 'rename').mockRejectedValue({ code: 'ENOSPC' });

    await expect(
      service.writeFile(getLocation('a/note.md'), NEW_BYTES),
    ).rejects.toMatchObject({ code: 'diskFull' });

    expect(disk.listNames('Notes/a')).toEqual(['note.md']);
    expect(disk.readText('Notes/a/note.md')).toBe('old');
  });
});

describe('listDirectory', () => {
  it('follows a link to another directory of the root', async () => {
    createLink('link', 'a');

    expect(await listFilesRecursively()).toEqual([
      './a/note.md',
      './link/note.md',
    ]);
  });

  it.each([
    ['its own directory', '.'],
    ['an ancestor', '..'],
    ['itself', 'link'],
    ['a missing entry', 'missing'],
    ['a directory outside the root', '../../Private'],
  ])('omits a link to %s', async (_description, target) => {
    createLink('a/link', target);

    expect(await listFilesRecursively()).toEqual(['./a/note.md']);
  });

  it('ends a traversal of directories that link to each other', async () => {
    disk.writeFiles({ 'Notes/b/': '' });
    createLink('a/toB', '../b');
    createLink('b/toA', '../a');

    expect(await listFilesRecursively()).toEqual([
      './a/note.md',
      './b/toA/note.md',
    ]);
  });
});

it('does not wait for the writer of a named pipe', async () => {
  execFileSync('mkfifo', [disk.resolvePath('Notes/pipe.md')]);

  await expect(
    service.readFile(getLocation('pipe.md'), 100),
  ).rejects.toMatchObject({ code: 'notFound' });
});

describe.each(['../Private', 'link'])(
  'outside the root, through "%s"',
  directoryPath => {
    it.each([
      ['listDirectory', '', undefined],
      ['statEntry', '/secret.md', undefined],
      ['readFile', '/secret.md', 100],
      ['writeFile', '/secret.md', NEW_BYTES],
      ['createFile', '/new.md', undefined],
      ['createDirectory', '/new', undefined],
      ['renameEntry', '/secret.md', 'new.md'],
      ['deleteEntry', '/secret.md', undefined],
    ])('denies %s', async (operation, suffix, argument) => {
      createLink('link', '../Private');

      await expect(
        service[operation](getLocation(directoryPath + suffix), argument),
      ).rejects.toMatchObject({ code: 'permissionDenied' });
    });
  },
);

it('denies a new name that is a path', async () => {
  await expect(
    service.renameEntry(getLocation('a'), '../moved'),
  ).rejects.toMatchObject({ code: 'permissionDenied' });
});

it.each(['', '.', 'a/..'])('denies deleting the root as "%s"', async path => {
  await expect(service.deleteEntry(getLocation(path))).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
