import { startComposition } from '../rich/editorDriver';
import { test } from '../support/fixtures';
import { HEAD, tapCell } from './tableDriver';

for (const [name, body, expectedBody] of [
  ['after text', '| 1 | 2 |', '| 1日本 | 2 |'],
  ['in an empty cell', '|  | 2 |', '| 日本 | 2 |'],
  ['between adjacent pipes', '||2|', '|日本|2|'],
]) {
  test(`a composition ${name} is inserted once`, async ({ app, page }) => {
    await app.openNote(HEAD + body);
    await tapCell(app, 1, 0);

    const commitText = await startComposition(page, ['に', 'にほ', 'にほん']);
    await commitText('日本');

    await app.expectFileText(HEAD + expectedBody);
  });
}

test('a composed pipe is escaped after the commit', async ({ app, page }) => {
  await app.openNote(HEAD);
  await tapCell(app, 0, 0);

  const commitText = await startComposition(page, ['x', 'x|', 'x|y']);
  await commitText('x|y');

  await app.expectFileText(HEAD.replace('a', 'ax\\|y'));
});

test('a composition directly below a table starts a paragraph', async ({
  app,
  page,
}) => {
  await app.openNote(HEAD);
  await app.editor.press('ControlOrMeta+End');

  const commitText = await startComposition(page, ['に', 'にほ', 'にほん']);
  await commitText('日本');

  await app.expectFileText(`${HEAD}\n日本`);
});
