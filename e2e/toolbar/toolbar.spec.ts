import { expect, test } from '../support/fixtures';

function getToolbar(app) {
  return app.page.getByRole('toolbar', { name: 'Formatting' });
}

function getToggle(app, name) {
  return app.page.getByRole('switch', { name, exact: true });
}

for (const gesture of ['tap', 'click']) {
  test(`a ${gesture} on Bold leaves focus in the editor`, async ({ app }) => {
    await app.openNote('Pack ');
    await app.editor.press('ControlOrMeta+End');

    await getToggle(app, 'Bold')[gesture]();
    await expect(getToggle(app, 'Bold')).toBeChecked();
    await app.page.keyboard.type('light');

    await app.expectFileText('Pack **light**');
  });

  test(`a ${gesture} on a disabled button leaves focus in the editor`, async ({
    app,
  }) => {
    await app.openNote('Pack ');
    await app.editor.press('ControlOrMeta+End');
    await expect(app.getButton('Undo')).toBeDisabled();

    await app.getButton('Undo')[gesture]({ force: true });
    await app.page.keyboard.type('light');

    await expect(app.editor).toHaveText('Pack light');
  });
}

test('a table is inserted and filled from the toolbar', async ({ app }) => {
  await app.openNote('Costs');
  await app.editor.press('ControlOrMeta+End');

  await app.getButton('Insert').tap();
  await app.getButton('Table').tap();
  await expect(app.getButton('Next cell')).toBeVisible();
  await app.page.keyboard.type('Item');
  await app.getButton('Align column').tap();
  await getToggle(app, 'Align right').tap();

  await expect
    .poll(() => app.disk.readText('Notes/note.md'))
    .toMatch(/^Costs\n\n\| Item \| Column 2 \|\n\| -+: \| --- \|/);
});

test('a math symbol is typed at the caret', async ({ app }) => {
  await app.openNote('$x$');
  await app.editor.press('ControlOrMeta+End');
  await app.editor.press('ArrowLeft');

  await app.getButton('^').tap();

  await app.expectFileText('$x^$');
});

test('Hide keyboard takes focus from the editor', async ({ app }) => {
  await app.openNote('Pack');
  await app.editor.tap();

  await app.getButton('Hide keyboard').tap();

  await expect(app.editor).not.toBeFocused();
  await expect(getToolbar(app)).toBeHidden();
});

test('the toolbar and its menus work by keyboard alone', async ({ app }) => {
  await app.openNote('Pack');
  await app.editor.press('ControlOrMeta+End');
  await expect(getToolbar(app)).toBeVisible();

  await app.page.keyboard.press('Tab');
  await expect(app.getButton('Insert')).toBeFocused();
  for (const key of ['Tab', 'Enter', 'Tab', 'Tab', 'Space']) {
    await app.page.keyboard.press(key);
  }

  await expect(app.editor).toBeFocused();
  await app.expectFileText('# Pack');
});
