import { expect, test } from '../support/fixtures';

test('Enter and Tab build a nested list in a CRLF file', async ({ app }) => {
  await app.openNote('# Gear\r\n\r\n- tent');

  await app.typeAtEnd('\n');
  await app.page.keyboard.press('Tab');
  await app.page.keyboard.type('pegs\n\nstove\n\nDone');

  await app.expectFileText(
    '# Gear\r\n\r\n- tent\r\n  - pegs\r\n- stove\r\n\r\nDone',
  );
});

test('a line break without a key event continues a task list', async ({
  app,
}) => {
  await app.openNote('- [x] tent');
  await app.editor.press('ControlOrMeta+End');

  await app.page.keyboard.insertText('\n');

  await app.expectFileText('- [x] tent\n- [ ] ');
});

test('Escape and then Tab leaves the editor from a list', async ({ app }) => {
  await app.openNote('- tent\n- stove');
  await app.editor.press('ControlOrMeta+End');
  await expect(app.getButton('Insert')).toBeVisible();

  await app.page.keyboard.press('Escape');
  await app.page.keyboard.press('Tab');

  await expect(app.getButton('Insert')).toBeFocused();
});

test('the shortcuts for bold, italic, link and undo work', async ({ app }) => {
  await app.openNote('ferry');

  for (const key of ['a', 'b', 'i', 'z', 'k']) {
    await app.editor.press(`ControlOrMeta+${key}`);
  }
  await app.page.keyboard.type('Ferry.md');

  await app.expectFileText('**[ferry](Ferry.md)**');
});

test('a URL pasted over a selection makes a link', async ({ app }) => {
  await app.openNote('https://example.com/tides');
  await app.editor.press('ControlOrMeta+a');
  await app.editor.press('ControlOrMeta+x');
  await app.page.keyboard.type('tides');
  await app.editor.press('ControlOrMeta+a');

  await app.editor.press('ControlOrMeta+v');

  await app.expectFileText('[tides](https://example.com/tides)');
});

test('a toolbar command commits the text in IME composition', async ({
  app,
}) => {
  await app.openNote('Pack ');
  await app.editor.press('ControlOrMeta+End');
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.imeSetComposition', {
    text: 'tent',
    selectionStart: 4,
    selectionEnd: 4,
  });

  const toggle = app.page.getByRole('switch', { name: 'Bulleted list' });
  await toggle.tap();
  await expect(toggle).toBeChecked();
  await app.page.keyboard.insertText('s');

  await app.expectFileText('- Pack tents');
});
