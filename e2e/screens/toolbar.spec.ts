import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

const INTRODUCTION =
  '# Lofoten trip\n\nSix days in June, with **no fixed plan**';
const TABLE_NOTE = `${INTRODUCTION}\n\n| Item | Cost |\n| --- | --- |\n| Ferry | 95 |`;

/** Opens `text` with the caret `offset` characters before its end. */
async function editNote(app, text, offset = 0) {
  await app.openNote(text);
  await app.editor.press('ControlOrMeta+End');
  for (let index = 0; index < offset; index += 1) {
    await app.editor.press('ArrowLeft');
  }
}

test('toolbar in text', async ({ app }) => {
  await editNote(app, INTRODUCTION, 4);
  await expect(app.page.getByRole('switch', { name: 'Bold' })).toBeChecked();
  await captureState(app.page, 'toolbar-text');
});

test('toolbar insert menu', async ({ app }) => {
  await editNote(app, INTRODUCTION);
  await app.getButton('Insert').tap();
  await captureState(app.page, 'toolbar-insert-menu');
});

test('toolbar heading menu', async ({ app }) => {
  await editNote(app, '# Lofoten trip');
  await app.getButton('Heading').tap();
  await expect(
    app.page.getByRole('switch', { name: 'Heading 1' }),
  ).toBeChecked();
  await captureState(app.page, 'toolbar-heading-menu');
});

test('toolbar in a table', async ({ app }) => {
  await editNote(app, TABLE_NOTE, 2);
  await expect(app.getButton('Insert row')).toBeVisible();
  await captureState(app.page, 'toolbar-table');
});

test('toolbar delete menu', async ({ app }) => {
  await editNote(app, TABLE_NOTE, 2);
  await app.getButton('Delete').tap();
  await captureState(app.page, 'toolbar-delete-menu');
});

test('toolbar in math', async ({ app }) => {
  await editNote(app, `${INTRODUCTION}\n\n$$\nc = \\frac{855}{6}\n$$`, 4);
  await expect(app.getButton('^')).toBeVisible();

  await captureState(app.page, 'toolbar-math');
});
