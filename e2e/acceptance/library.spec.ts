import { expect, test } from '../support/fixtures';

test('check 1: an added folder shows its files and survives a relaunch', async ({
  app,
}) => {
  await app.launchWithFiles({ 'Notes/a.md': 'A', 'Notes/b.md': 'B' });
  await expect(app.getRow('a.md')).toBeVisible();

  await app.launchApp();

  await expect(app.getRow('Notes')).toBeVisible();
  await expect(app.getRow('a.md')).toBeVisible();
  await expect(app.getRow('b.md')).toBeVisible();
});

test('check 2: text typed into a new file reaches the disk', async ({
  app,
  page,
}) => {
  await app.launchWithFiles({ 'Notes/': '' });

  await app.getButton('New file').click();
  await app.getField('Name').fill('notes.md');
  await app.getButton('Create').click();
  await expect(app.editor).toBeFocused();
  await page.keyboard.type('# Hi');

  await app.expectFileText('# Hi', 'Notes/notes.md');
  await expect(app.getText('Saved')).toBeVisible();
});
