import { captureState } from '../support/captureState';
import { failFileOperation, stallFileOperation } from '../support/fileFaults';
import { expect, test } from '../support/fixtures';

test('first launch', async ({ app, page }) => {
  await app.launchApp();

  await expect(app.getText('Your notes, your folders')).toBeVisible();
  await captureState(page, 'library-first-launch');
});

test('tree with a recent file and a lost root', async ({ app, disk, page }) => {
  disk.copySamples();
  await app.launchWithFiles({ 'Notes/': '', 'Work/': '' });
  await app.getRow('Travel').click();
  await app.openFile('Lofoten trip.md');
  disk.renameEntry('Work', 'Moved');

  await app.launchApp();

  await expect(app.getRow('Travel')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureState(page, 'library-tree');
});

test('empty, failed and slow directories', async ({ app, page }) => {
  await app.launchWithFiles({
    'Notes/Archive/': '',
    'Notes/Drafts/': '',
    'Notes/Shared/': '',
  });
  await app.getRow('Archive').click();
  await expect(app.getText('No Markdown files here')).toBeVisible();
  await failFileOperation(page, 'listDirectory', 'timeout');
  await app.getRow('Drafts').click();
  await expect(app.getText('Try again')).toBeVisible();
  await stallFileOperation(page, 'listDirectory');

  await app.getRow('Shared').click();

  await captureState(page, 'library-loading');
  await expect(app.getText('Still loading…')).toBeVisible();
  await captureState(page, 'library-slow');
});

test('menus', async ({ app, page }) => {
  await app.launchWithFiles({ 'Notes/Travel/': '', 'Notes/Budget.md': '' });

  await app.getButton('Sort').click();
  await captureState(page, 'library-sort-menu');
  await page.keyboard.press('Escape');
  await app.getRow('Travel').click({ button: 'right' });
  await captureState(page, 'library-entry-menu');
});

test('name dialog', async ({ app, page }) => {
  await app.launchWithFiles({ 'Notes/Budget.md': '', 'Work/': '' });
  await app.getButton('New file').click();
  await captureState(page, 'library-name');

  for (const [state, name] of Object.entries({
    empty: '',
    character: 'Trip 6/7',
    dot: '.plans',
    taken: 'budget',
  })) {
    await app.getField('Name').fill(name);
    await app.getField('Name').press('Enter');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, `library-name-${state}`);
  }
});

test('delete confirmation and failure', async ({ app, page }) => {
  await app.launchWithFiles({ 'Notes/Travel/': '' });
  await failFileOperation(page, 'deleteEntry', 'readOnly');

  await app.selectMenuItem('Travel', 'Delete');
  await expect(app.getText('Delete Travel?')).toBeVisible();
  await captureState(page, 'library-delete');
  await app.getButton('Delete').click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureState(page, 'library-failed-operation');
});
