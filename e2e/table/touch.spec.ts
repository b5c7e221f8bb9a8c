import { expect, test } from '../support/fixtures';
import { getCells, getRows, HEAD, tapCell } from './tableDriver';

for (const [name, body, expectedBody] of [
  ['padded', '| 1   |   2 |', '| (1)   |   (2) |'],
  ['unpadded', '|1||', '|(1)|()|'],
  ['pipeless', '1 | 2', '(1) | (2)'],
]) {
  test(`a tap at either edge of a ${name} row's cell edits that cell`, async ({
    app,
    page,
  }) => {
    await app.openNote(HEAD + body);

    for (const columnIndex of [0, 1]) {
      await tapCell(app, 1, columnIndex, 'left');
      await page.keyboard.type('(');
    }
    for (const columnIndex of [0, 1]) {
      await tapCell(app, 0, columnIndex);
      await tapCell(app, 1, columnIndex, 'right');
      await page.keyboard.type(')');
    }

    await app.expectFileText(HEAD + expectedBody);
  });
}

test('a cell edit in a quoted CRLF table changes no other byte', async ({
  app,
  page,
}) => {
  const text = '> | 都市 | n |\r\n> |:--|--:|  \r\n> | 京都 |  2 |\r\n';
  await app.openNote(text);

  await tapCell(app, 1, 0);
  await page.keyboard.insertText('市');

  await app.expectFileText(text.replace('京都', '京都市'));
});

test("a short row's missing cell can be added", async ({ app, page }) => {
  await app.openNote(`${HEAD}| 1 |\n| 3 | 4 |`);

  await app.editor.getByRole('button', { name: 'Add cell' }).tap();
  await page.keyboard.type('2');

  await app.expectFileText(`${HEAD}| 1 | 2 |\n| 3 | 4 |`);
});

test('a button leads out of a table that ends the file', async ({
  app,
  page,
}) => {
  await app.openNote(`${HEAD}| 1 | 2 |`);

  await app.editor.getByRole('button', { name: 'Write below the table' }).tap();
  await page.keyboard.type('Done');

  await app.expectFileText(`${HEAD}| 1 | 2 |\n\nDone`);
});

test('a wide table scrolls to the active cell, and the text stays', async ({
  app,
  page,
}) => {
  await app.openNote(
    `Title\n\n${'| a heading '.repeat(6)}|\n${'|-'.repeat(6)}|`,
  );
  await tapCell(app, 0, 0);

  for (let count = 0; count < 5; count++) {
    await page.keyboard.press('Tab');
  }

  await expect(getCells(app, 0).last()).toBeInViewport({ ratio: 0.99 });
  await expect(app.editor.getByText('Title')).toBeInViewport({ ratio: 1 });
});

test('a long table draws only the rows near the screen', async ({ app }) => {
  await app.openNote(`${HEAD}${'| 1 | 2 |\n'.repeat(1000)}| last | row |`);

  await app.typeAtEnd('s');

  await expect(getCells(app, -1)).toHaveText([/last/, /rows/]);
  expect(await getRows(app).count()).toBeLessThan(200);
});

test('a long, wide table stays scrolled sideways as its rows change', async ({
  app,
}) => {
  const row = `${'| a heading '.repeat(6)}|\n`;
  await app.openNote(`${row}${'|-'.repeat(6)}|\n${row.repeat(300)}`);
  await tapCell(app, 1, 5);

  await app.editorFrame
    .locator('.cm-scroller')
    .evaluate(scroller => scroller.scrollTo(0, 4000));

  await expect(app.editor.locator('.cm-tableHeader')).toHaveCount(0);
  await expect(app.editor.locator('.cm-table').last()).not.toHaveJSProperty(
    'scrollLeft',
    0,
  );
});
