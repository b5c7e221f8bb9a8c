import { expect, test } from '../support/fixtures';
import { getLine, getTop } from './editorDriver';

test('a tap on a checkbox toggles it without focusing the editor', async ({
  app,
}) => {
  await app.openNote('- [ ] one\n- [X] two');

  await app.editor.getByRole('checkbox').first().tap();
  await app.editor.getByRole('checkbox').last().tap();

  await app.expectFileText('- [x] one\n- [ ] two');
  await expect(app.editor).not.toBeFocused();
});

test('markers stay hidden until the pointer is released', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openNote('Some **bold** text');

  await app.editor.getByText('bold').hover();
  await page.mouse.down();
  await page.clock.runFor(1000);
  await expect(app.editor).toHaveText('Some bold text');
  await page.mouse.up();

  await expect(app.editor).toHaveText('Some **bold** text');
});

test('a tapped line stays in position when a link above it collapses', async ({
  app,
}) => {
  const filler = 'Filler\n\n'.repeat(10);
  await app.openNote(
    `${filler}[link](${'long/'.repeat(20)})\n\n${'Filler\n\n'.repeat(3)}Target\n\n${filler}`,
  );
  await app.editorFrame
    .locator('.cm-scroller')
    .evaluate(scroller => scroller.scrollTo(0, 200));
  await app.editor.getByText('link').tap();
  await expect(app.editor).toContainText('long/');
  const expectedTop = await getTop(getLine(app, 'Target'));

  await getLine(app, 'Target').tap();
  await expect(app.editor).not.toContainText('long/');

  await expect
    .poll(async () =>
      Math.abs((await getTop(getLine(app, 'Target'))) - expectedTop),
    )
    .toBeLessThan(2);
});

test('math-currency-dollars: rich mode renders the formula and no price', async ({
  app,
}) => {
  await app.openNote(
    'Lunch was $12 and the taxi $8.50.\n\nUse `$HOME` or `$PWD`; pay \\$4.\n\nArea is $r^2$.\n',
  );

  await expect(app.editor.locator('.katex annotation')).toHaveText(['r^2']);
  expect((await app.editor.textContent()).match(/\$/g)).toHaveLength(5);
});

test('a tap on inline math shows its source', async ({ app }) => {
  await app.openNote('Area is $r^2$.');

  await app.editor.locator('.katex').tap();

  await expect(app.editor).toHaveText('Area is $r^2$.');
});

test('the diagram under a raw block follows its source', async ({
  app,
  page,
}) => {
  await app.openNote('```mermaid\nflowchart LR\n  Soak --> Boil\n```');
  await expect(app.editor.locator('svg')).toContainText('Boil');

  await getLine(app, '-->').click();
  await page.keyboard.type(' --> Serve');

  await expect(app.editor.locator('svg')).toContainText('Serve');
});

test('typed code is highlighted, also inside a quote', async ({ app }) => {
  await app.openNote('> ```js\n> let a;\n> ');

  await app.typeAtEnd('const b');

  await expect(app.editor.locator('.hljs-keyword')).toHaveText([
    'let',
    'const',
  ]);
});

test('each line takes the direction of its first letter', async ({ app }) => {
  await app.openNote('Hello עולם\n\n- [x] שלום world');

  await expect(getLine(app, 'Hello')).toHaveCSS('direction', 'ltr');
  await expect(getLine(app, 'world')).toHaveCSS('direction', 'rtl');
});

test('encoding-utf8-bom: the first line is listed as a heading', async ({
  app,
  page,
}) => {
  await app.openNote('\uFEFF# Agenda\n\nItem\n');

  await app.getButton('Headings').click();

  await expect(page.getByRole('button', { name: 'Agenda' })).toHaveText(
    'AgendaH1',
  );
});

test('typing continues in a formula after a tap on its rendered result', async ({
  app,
}) => {
  await app.openNote('$$\nx\n$$');
  await app.editor.getByText('x', { exact: true }).first().tap();
  await app.page.keyboard.press('End');

  await app.editor.locator('.cm-blockPreview .katex').tap();
  await app.page.keyboard.type('^2');

  await app.expectFileText('$$\nx^2\n$$');
});
