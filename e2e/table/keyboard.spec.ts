import { expect, test } from '../support/fixtures';
import { getCells, getRows, HEAD, tapCell } from './tableDriver';

function getShownText(cell: Element) {
  const copy = cell.cloneNode(true) as Element;
  copy.querySelectorAll('.cm-tableSyntax').forEach(syntax => syntax.remove());
  return copy.textContent.trim();
}

test('table-pipe-in-cell: a typed pipe is stored escaped', async ({
  app,
  page,
}) => {
  const firstRows = '| op | note |\n|---|---|\n| `p\\|q` | or |\n';
  await app.openNote(`${firstRows}| yes | keep |\n`);

  await tapCell(app, 2, 0);
  await page.keyboard.type('|no');
  await app.expectFileText(`${firstRows}| yes\\|no | keep |\n`);
  await app.closeFile();
  await app.openFile('note.md');

  for (const rowIndex of [0, 1, 2]) {
    await expect(getCells(app, rowIndex)).toHaveCount(2);
  }
  expect(await getCells(app, 1).first().evaluate(getShownText)).toBe('p|q');
});

test('a table can be written with the keyboard alone', async ({
  app,
  page,
}) => {
  await app.openNote('');

  await app.typeAtEnd('| Item | Cost |\nNight ferry');
  await page.keyboard.press('Tab');
  await page.keyboard.type('95\n\nDone');

  await app.expectFileText(
    '| Item | Cost |\n| --- | --- |\n| Night ferry | 95 |\n\nDone',
  );
});

test('Backspace stops at the cell border', async ({ app, page }) => {
  await app.openNote(`${HEAD}| 1 | 2 |`);
  await tapCell(app, 1, 1);

  for (let count = 0; count < 5; count++) {
    await page.keyboard.press('Backspace');
  }

  await app.expectFileText(`${HEAD}| 1 |  |`);
});

test('ArrowDown keeps the column', async ({ app, page }) => {
  await app.openNote(`${HEAD}| ${'long text '.repeat(9)}| 2 |\n| 3 | 4 |`);
  await tapCell(app, 0, 1);

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');

  await expect(getRows(app).last()).toHaveCSS('--activeColumn', '2');
});

test('ArrowDown moves through the lines of a wrapped cell', async ({
  app,
  page,
}) => {
  await app.openNote(`${HEAD}| ${'long text '.repeat(9)}| 2 |\n| 3 | 4 |`);
  await tapCell(app, 1, 0, 'left');

  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('#');

  await expect(getCells(app, 1).first()).toHaveText(/long.*#.*text/);
});

test('typing over cells of two rows keeps the borders', async ({
  app,
  page,
}) => {
  await app.openNote(`${HEAD}| 1 | 2 |\n| 3 | 4 |`);
  await getCells(app, 1).first().click();
  await getCells(app, 2)
    .first()
    .click({ modifiers: ['Shift'] });

  await page.keyboard.type('x');

  await app.expectFileText(`${HEAD}| 1x |  |\n|  | 4 |`);
});

test('pasted pipes and line breaks stay in the cell', async ({ app }) => {
  await app.openNote(`${HEAD}|  | 2 |`);
  await tapCell(app, 1, 0);

  await app.editor.evaluate(editor => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'x|y\r\nz\r\n');
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });

  await app.expectFileText(`${HEAD}| x\\|y z | 2 |`);
});

test('typing goes into the header if plain mode left the caret in the delimiter row', async ({
  app,
}) => {
  await app.openNote(HEAD.trimEnd());
  await app.selectOption('Plain');
  await expect(getRows(app)).toHaveCount(0);
  await app.editor.press('ControlOrMeta+End');
  await app.selectOption('Rich');
  await expect(getRows(app)).toHaveCount(1);

  await app.editor.press('x');

  await app.expectFileText(HEAD.trimEnd().replace('b', 'bx'));
});
