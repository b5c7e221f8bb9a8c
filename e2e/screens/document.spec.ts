import { NOTE_PATH } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { failFileOperation, stallFileOperation } from '../support/fileFaults';
import { expect, test } from '../support/fixtures';

const TEXT =
  '# Lofoten trip\n\nSix days in June, with **no fixed plan** after the ferry';
const LONG_NAME =
  'Minutes of the annual general meeting of the rowing clubs.md';

test('empty file', async ({ app, page }) => {
  await app.openNote('');

  await captureState(page, 'document-empty');
});

test('60-character name', async ({ app, page }) => {
  await app.launchWithFiles({ [`Notes/${LONG_NAME}`]: TEXT });
  await app.openFile(LONG_NAME);
  await captureState(page, 'document-long-name');

  await app.getButton('More options').last().click();
  await captureState(page, 'document-menu');

  await app.launchApp();
  await expect(app.getText('1 item')).toBeVisible();
  await captureState(page, 'library-long-name');
});

test('slow read', async ({ app, page }) => {
  await app.launchWithFiles({ [NOTE_PATH]: TEXT });
  await stallFileOperation(page, 'readFile');

  await app.getRow('note.md').click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'document-loading');
});

for (const [state, changeDisk] of Object.entries({
  missing: disk => disk.deleteEntry(NOTE_PATH),
  'not-utf8': disk => disk.writeFiles({ [NOTE_PATH]: Uint8Array.of(0xe8) }),
  'too-large': disk =>
    disk.writeFiles({ [NOTE_PATH]: new Uint8Array(25_000_000) }),
})) {
  test(`${state} file`, async ({ app, disk, page }) => {
    await app.launchWithFiles({ [NOTE_PATH]: '' });
    await expect(app.getRow('note.md')).toBeVisible();
    changeDisk(disk);

    await app.getRow('note.md').click();

    await expect(app.getButton('Try again')).toBeVisible();
    await captureState(page, `document-${state}`);
  });
}

test('pending and saving', async ({ app, page }) => {
  await app.openNote(TEXT);
  await stallFileOperation(page, 'writeFile');

  await app.typeAtEnd('.');

  await captureState(page, 'document-pending');
  await expect(app.getText('Saving…')).toBeVisible();
  await captureState(page, 'document-saving');
});

test('save error and recovery', async ({ app, disk, page }) => {
  await app.openNote(TEXT, { 'Work/': '' });
  disk.setMode(NOTE_PATH, 0o444);
  await app.typeAtEnd('.');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'document-save-error');

  await failFileOperation(page, 'createFile', 'readOnly');
  await app.getButton('Save as copy').click();
  await expect(app.getButton('Save copy')).toBeVisible();
  await captureState(page, 'document-save-as-copy');

  await app.launchApp();
  await expect(app.getText('Unsaved edits')).toBeVisible();
  await captureState(page, 'library-unsaved-edits');

  disk.setMode(NOTE_PATH, 0o644);
  await app.openFile('note.md');
  await captureState(page, 'document-recovered');
});

test('conflict', async ({ app, disk, page }) => {
  await app.openNote(TEXT);
  disk.writeFiles({
    [NOTE_PATH]: `${TEXT.replace('Six', 'Seven')}.\n\n- Book the cabin`,
  });
  await app.typeAtEnd('.');
  await expect(app.getText('Both versions kept')).toBeVisible();
  await captureState(page, 'document-conflict');

  await app.getButton('Open my copy').click();
  await app.getButton('Compare with original').click();
  await expect(app.getText('In your copy')).toBeVisible();
  await captureState(page, 'document-conflict-comparison');
});

test('crash screen', async ({ app, page }) => {
  await app.openNote(TEXT);
  await page.evaluate(
    () =>
      void Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value: null,
      }),
  );

  await app.editor.press('x');

  await expect(app.getText('Something went wrong')).toBeVisible();
  await captureState(page, 'app-crash');
});

test('split layout with the monospaced font', async ({ app, disk, page }) => {
  disk.copySamples();
  await app.launchWithFiles({ 'Notes/': '' });
  await app.getButton('Settings').click();
  await page.getByRole('switch', { name: 'Monospaced font' }).click();
  await app.getButton('Back').click();
  await app.getRow('Travel').click();
  await app.openFile('Lofoten trip.md');

  await app.selectOption('Plain');
  await app.selectOption('Split');

  await expect(app.preview.locator('.katex').first()).toBeAttached();
  await captureState(page, 'document-split');
});

test.describe('on the desktop', () => {
  test.use({ urlQuery: '?desktop' });

  test('unsaved changes', async ({ app, page }) => {
    await app.launchWithFiles({ [NOTE_PATH]: TEXT });
    await app.getButton('Settings').click();
    await page.getByRole('switch', { name: 'Autosave' }).click();
    await app.getButton('Back').click();
    await app.openFile('note.md');
    await app.typeAtEnd('.');
    await expect(app.getText('Unsaved changes')).toBeVisible();
    await captureState(page, 'document-unsaved');

    await page.evaluate(() => dispatchEvent(new Event('requestclose')));

    await expect(app.getButton("Don't save")).toBeVisible();
    await captureState(page, 'document-unsaved-prompt');
  });
});
