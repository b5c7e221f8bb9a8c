import { expect, test } from '../support/fixtures';
import { MODES, selectMode, startComposition } from './editorDriver';

for (const mode of MODES) {
  test(`ime-android-duplicate-text: a composed word is inserted once in ${mode} mode`, async ({
    app,
    page,
  }) => {
    await app.openNote('**set** ');
    await selectMode(app, mode);
    await app.editor.press('End');

    const commitText = await startComposition(page, ['v', 've', 'vec', 'vec3']);
    await commitText('vec3');
    await page.keyboard.press('Backspace');
    await page.keyboard.type('!');

    await app.expectFileText('**set** vec!');
  });
}

test('a composition is not interrupted in any construct', async ({
  app,
  page,
}) => {
  const lines = [
    '# ‸',
    '**a‸**',
    '`a‸`',
    '[a‸](b)',
    '$a‸$',
    '- ‸',
    '- [x] ‸',
    '1. ‸',
    '> ‸',
    '‸',
    '```js',
    '"a‸"',
    '```',
  ];
  await app.openNote(lines.join('\n').replaceAll('‸', ''));
  const startEvents = await app.editor.evaluateHandle(editor => {
    const events = [];
    editor.addEventListener('compositionstart', event => events.push(event));
    return events;
  });

  await app.editor.press('ControlOrMeta+Home');
  for (const line of lines) {
    await page.keyboard.press('End');
    if (line.includes('‸')) {
      for (let index = line.length - 1; line[index] !== '‸'; index -= 1) {
        await page.keyboard.press('ArrowLeft');
      }
      const commitText = await startComposition(page, ['n', 'に', 'にほん']);
      await commitText('日本');
    }
    await page.keyboard.press('End');
    await page.keyboard.press('ArrowRight');
  }

  await app.expectFileText(lines.join('\n').replaceAll('‸', '日本'));
  expect(await startEvents.evaluate(events => events.length)).toBe(11);
});

test('text that is still being composed is saved', async ({ app, page }) => {
  await app.openNote('');
  await app.editor.click();

  await startComposition(page, ['ㅎ', '하', '한']);

  await app.expectFileText('한');
});

test('formatting appears when a composition ends', async ({ app, page }) => {
  await app.openNote('');
  await app.editor.click();

  const commitText = await startComposition(page, ['*a', '*a*']);
  await expect(app.editor).toHaveText('*a*');
  await expect(app.editor.locator('.cm-emphasis')).toHaveCount(0);
  await commitText('*a*');

  await expect(app.editor.locator('.cm-emphasis')).toHaveText('a');
});
