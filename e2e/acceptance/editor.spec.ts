import { selectMode } from '../rich/editorDriver';
import { NOTE_PATH } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('check 3: switching modes leaves the bytes of a file with a table unchanged', async ({
  app,
  disk,
}) => {
  const bytes = Buffer.from(
    '\uFEFFCosts\r\n===\r\n\r\nItem|Cost\r\n:-|--:\r\n__Cabin__   |640',
  );
  await app.openNote(bytes);
  await selectMode(app, 'Plain');

  await selectMode(app, 'Rich');
  await expect(app.editor.locator('.cm-table')).toBeVisible();
  await selectMode(app, 'Plain');
  await expect(app.getText('Saved')).toBeVisible();
  await app.closeFile();
  await expect(app.getRow('note.md')).toBeVisible();

  expect(disk.readBytes(NOTE_PATH)).toEqual(bytes);
});

test('check 11: the footer counts the selection and the sheet lists the headings', async ({
  app,
  page,
}) => {
  await app.openNote('# One\n\n## Two\n\n### Three\n\nhello');

  await app.editor.press('ControlOrMeta+End');
  await app.editor.press('Shift+Home');
  await expect(app.getText('5 selected')).toBeVisible();
  await app.getButton('Headings').click();

  await expect(
    page.getByRole('dialog').getByRole('button', { name: /H\d$/ }),
  ).toHaveText(['OneH1', 'TwoH2', 'ThreeH3']);
});
