import { expect, test } from '../support/fixtures';

const otherFiles = {
  'Notes/Travel/Ferry.md': 'Leaves at six',
  'Notes/Packing.md': '',
};

test('a tap on a link offers to open it', async ({ app }) => {
  await app.openNote('Take the [[Ferry|boat]].', otherFiles);

  await app.editor.getByText('boat').tap();
  await app.editorFrame.getByRole('button', { name: 'Open Ferry' }).tap();

  await expect(app.editor).toHaveText('Leaves at six');
});

test('a click with Cmd or Ctrl opens a link', async ({ app }) => {
  await app.openNote('Take the [boat](Travel/Ferry.md).', otherFiles);

  await app.editor.getByText('boat').click({ modifiers: ['ControlOrMeta'] });

  await expect(app.editor).toHaveText('Leaves at six');
});

test('a suggestion completes a new wiki link', async ({ app, page }) => {
  await app.openNote('', otherFiles);

  await app.typeAtEnd('[[fe');
  await app.editorFrame.getByRole('option', { name: 'Ferry' }).tap();
  await page.keyboard.type('.');

  await app.expectFileText('[[Ferry]].');
});

test('a suggestion keeps the label of an existing wiki link', async ({
  app,
  page,
}) => {
  await app.openNote('[[Old|boat]]', otherFiles);
  await app.editor.press('ArrowRight');
  await app.editor.press('ArrowRight');

  await page.keyboard.type('fe');
  await app.editorFrame.getByRole('option', { name: 'Ferry' }).tap();

  await app.expectFileText('[[Ferry|boat]]');
});
