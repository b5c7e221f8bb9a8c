import { expect, test } from '../support/fixtures';

const NOTE =
  'Take the ferry.\n\n| Item | Cost |\n| --- | --- |\n| Ferry | 95 |\n\nThe last ferry is at six.\n';

async function findText(app, text) {
  await app.getButton('Find').click();
  await app.getField('Find').fill(text);
}

function getHighlights(app) {
  return app.editorFrame.locator('.cm-findMatch');
}

function getCurrentMatch(app) {
  return app.editorFrame.locator('.cm-findMatch-current');
}

test('highlights matches in prose and in table cells', async ({ app }) => {
  await app.openNote(NOTE);

  await findText(app, 'ferry');

  await expect(getHighlights(app)).toHaveText(['ferry', 'Ferry', 'ferry']);
});

test('Shift+Enter and Enter wrap around', async ({ app }) => {
  await app.openNote(NOTE);
  await findText(app, 'ferry');

  await app.page.keyboard.press('Shift+Enter');
  await expect(app.getText('3 of 3')).toBeVisible();
  await app.page.keyboard.press('Enter');

  await expect(app.getText('1 of 3')).toBeVisible();
});

test('Escape returns to the editor with the match selected', async ({
  app,
}) => {
  await app.openNote('Take the ferry.');
  await findText(app, 'ferry');

  await app.page.keyboard.press('Escape');
  await expect(app.editor).toBeFocused();
  await app.page.keyboard.type('bus');

  await expect(app.editor).toHaveText('Take the bus.');
});

test('Escape in the editor closes the find bar', async ({ app }) => {
  await app.openNote(NOTE);
  await findText(app, 'ferry');
  await expect(getHighlights(app)).toHaveCount(3);

  await app.editor.press('Escape');

  await expect(app.getField('Find')).toBeHidden();
  await expect(getHighlights(app)).toHaveCount(0);
});

test('the shortcut moves focus to a find bar that is already open', async ({
  app,
}) => {
  await app.openNote(NOTE);
  await findText(app, 'ferry');
  await app.editor.click();

  await app.page.keyboard.press('ControlOrMeta+f');

  await expect(app.getField('Find')).toBeFocused();
});

test('scrolls to a match far below the viewport', async ({ app }) => {
  await app.openNote(`${'A **quiet** day.\n\n'.repeat(5000)}Puffins!\n`);

  await findText(app, 'puffins');

  await expect(getCurrentMatch(app)).toBeInViewport();
});

test('shows a current match that is inside hidden syntax', async ({ app }) => {
  await app.openNote('# Trip\n\nSee the [timetable](routes/ferry.md).\n');

  await findText(app, 'routes');

  await expect(getCurrentMatch(app)).toBeVisible();
});

test('Replace all keeps the BOM, line endings and unmatched NFD text', async ({
  app,
}) => {
  await app.openNote('\uFEFFcafe\u0301\r\nthe\u0301\ncaf\u00E9\r\n');
  await findText(app, 'caf\u00E9');
  await app.getField('Replace with').fill('$& \\n');

  await app.getButton('Replace all').click();

  await app.expectFileText('\uFEFF$& \\n\r\nthe\u0301\n$& \\n\r\n');
});

test('Find in the Preview layout shows the editor until it closes', async ({
  app,
}) => {
  await app.openNote(NOTE);
  await app.selectOption('Preview');
  const hiddenEditor = app.page.locator(
    '[inert] iframe[title="Markdown editor"]',
  );

  await findText(app, 'ferry');
  await expect(hiddenEditor).toHaveCount(0);
  await app.getButton('Close').click();

  await expect(hiddenEditor).toHaveCount(1);
});

test('typing replaces a query that was suggested from the selection', async ({
  app,
}) => {
  await app.openNote('ferry');
  await app.editor.press('ControlOrMeta+a');
  await app.editor.press('ControlOrMeta+f');
  await expect(app.getField('Find')).toHaveValue('ferry');
  await expect(app.getField('Find')).toHaveJSProperty('selectionStart', 0);
  await expect(app.getField('Find')).toHaveJSProperty('selectionEnd', 5);

  await app.page.keyboard.type('bus');

  await expect(app.getField('Find')).toHaveValue('bus');
});
