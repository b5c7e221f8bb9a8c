import { expect, test } from './desktopFixtures';

for (const name of ['note.md', 'Travel']) {
  test.describe(`the right-click menu of ${name}`, () => {
    test.beforeEach(async ({ app }) => {
      await app.launchWithFiles({ 'Notes/note.md': '', 'Notes/Travel/': '' });
      await app.getRow(name).click({ button: 'right' });
    });

    test('reveals it in the file browser', async ({ app, desktop, disk }) => {
      await app.getButton('Reveal in file browser').click();

      await expect
        .poll(() => desktop.revealedPaths)
        .toEqual([disk.resolvePath(`Notes/${name}`)]);
    });

    test('copies its absolute path', async ({ app, desktop, disk }) => {
      await app.getButton('Copy path').click();

      await expect
        .poll(() => desktop.readClipboard())
        .toBe(disk.resolvePath(`Notes/${name}`));
    });
  });
}
