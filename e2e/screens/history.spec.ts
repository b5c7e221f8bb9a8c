import { NOTE_PATH } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

const TEXT =
  '# Packing\n\n## Clothes\n\n- Rain jacket\n- Wool layers\n- Sleep mask\n\n## Papers\n\nTickets';

test('empty history', async ({ app, page }) => {
  await app.openNote(TEXT);

  await app.selectDocumentMenuItem('Version history');

  await expect(app.getText('No earlier versions')).toBeVisible();
  await captureState(page, 'history-empty');
});

test('overwritten save, versions and diff', async ({ app, disk, page }) => {
  await app.openNote(TEXT);
  await app.typeAtEnd(' and passport');
  await app.expectFileText(`${TEXT} and passport`);
  disk.writeFiles({ [NOTE_PATH]: `${TEXT} and map` });
  await app.setAppState('active');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'history-overwritten');

  await app.getButton('Version history').click();
  await expect(app.getText('Today')).toBeVisible();
  await captureState(page, 'history-list');

  await app.getRow('Last saved on this device').click();
  await expect(app.getButton('Restore this version')).toBeVisible();
  await captureState(page, 'history-diff');
});

test('unreadable version', async ({ app, page }) => {
  await app.openNote(TEXT);
  await app.typeAtEnd('.');
  await app.selectDocumentMenuItem('Version history');
  await expect(app.getText('Today')).toBeVisible();
  await page.evaluate(
    () => void Object.assign(IDBDatabase.prototype, { transaction: null }),
  );

  await app.getRow('Before you started editing').click();

  await expect(app.getButton('Try again')).toBeVisible();
  await captureState(page, 'history-error');
});

test('recently deleted', async ({ app, page }) => {
  await app.launchWithFiles({
    'Notes/Travel/Ferry.md': '',
    'Notes/Travel/Packing.md': TEXT,
  });
  await app.selectMenuItem('Travel', 'Delete');
  await expect(app.getText('Delete Travel?')).toBeVisible();
  await app.getButton('Delete').click();
  await expect(app.getText('0 items')).toBeVisible();
  await app.getButton('Settings').click();

  await app.getButton('Recently deleted').click();
  await expect(app.getText('Ferry.md')).toBeVisible();
  await captureState(page, 'history-deleted');

  await app.getButton('Back').click();
  await app.getButton('Clear history').click();
  await captureState(page, 'history-clear');
  await app.getButton('Clear').click();
  await app.getButton('Recently deleted').click();
  await expect(app.getText('No deleted files')).toBeVisible();
  await captureState(page, 'history-deleted-empty');
});
