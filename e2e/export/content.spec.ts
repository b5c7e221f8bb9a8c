import { lightPalette } from '../../src/theme/palette';
import { NOTE_PATH } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openExportSheet } from './exportDriver';
import { exportNote, exportPdf, repeatText } from './exportNote';

const TABLE = '| Fruit |\n| --- |\n| Pear |\n| Apple |\n| Mango |\n';

async function listFillColors(page) {
  const colors = await page.listOperations('setFillRGBColor');
  return colors.map(channels => `#${Buffer.from(channels).toString('hex')}`);
}

/** Reads the line above the page number from left to right. A formula is drawn in another order. */
function getLastLine({ runs }) {
  const { bottom } = runs.at(-2);
  return runs
    .filter(run => Math.abs(run.bottom - bottom) < 3)
    .sort((first, second) => first.left - second.left)
    .map(run => run.text.trim())
    .join('');
}

/** Resolves to the request that the PDF engine gets, which contains the finished HTML. */
async function captureEngineInput(app, text: string) {
  const request = app.page.waitForRequest('**/api/createPdf');
  await exportNote(app, text);
  return (await request).postDataBuffer().toString();
}

test('pdf-unrendered-diagram: draws a diagram and a formula that were never on screen', async ({
  app,
}) => {
  const { text, pages } = await exportNote(
    app,
    repeatText(200, number => `Paragraph ${number}.\n\n`) +
      '```mermaid\nflowchart TD\n  Soak --> Boil --> Serve\n```\n\n$$a^2+b^2$$\n',
  );

  const diagramPage = pages.find(page => page.text.includes('Soak'));
  expect(diagramPage.text).toMatch(/Soak\s*Boil\s*Serve/);
  expect(getLastLine(pages.at(-1))).toBe('a2+b2');
  expect(text).not.toContain('flowchart TD');
});

test('text is extracted as it was written', async ({ app }) => {
  const { text } = await exportNote(
    app,
    'The office café in Tromsø opens at 07:30 (ISO-8601), 3x4 -> Привет',
  );

  expect(text).toContain(
    'The office café in Tromsø opens at 07:30 (ISO-8601), 3x4 -> Привет',
  );
});

test('includes edits that could not be saved', async ({ app, disk }) => {
  await app.openNote('first');
  disk.setMode(NOTE_PATH, 0o444);
  await app.typeAtEnd(' edit');
  await openExportSheet(app);

  expect((await exportPdf(app)).text).toContain('first edit');
});

test('keeps the sort of a table that moved while the preview was hidden', async ({
  app,
  page,
}) => {
  await app.openNote(`Intro\n\nMore\n\n${TABLE}`);
  await app.selectOption('Plain');
  await app.selectOption('Preview');
  await app.preview.getByRole('button', { name: 'Fruit' }).click();
  await app.selectOption('Editor');
  await app.editor.press('ControlOrMeta+Home');
  await page.keyboard.insertText('| Other |\n| --- |\n| Zebra |\n| Bear |\n\n');
  await openExportSheet(app);

  expect((await exportPdf(app)).text).toMatch(
    /Zebra\s+Bear[^]*Apple\s+Mango\s+Pear/,
  );
});

test('uses the light colors in the dark theme', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  const { pages } = await exportNote(app, 'Text');

  const colors = await listFillColors(pages[0]);
  expect(colors.filter(color => color !== '#ffffff')).toEqual([
    lightPalette.onSurface.toLowerCase(),
    lightPalette.onSurfaceVariant.toLowerCase(),
  ]);
});

test('prints the text of closed sections', async ({ app }) => {
  const { text } = await exportNote(
    app,
    repeatText(
      2,
      number =>
        `<details name="faq"><summary>Question</summary>\n\nAnswer ${number}\n\n</details>\n\n`,
    ),
  );

  expect(text).toMatch(/Answer 1[^]*Answer 2/);
});

test('draws a wiki embed', async ({ app }) => {
  const { pages } = await exportNote(app, '![[square.svg]]', {
    'Notes/img/square.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><rect width="80" height="80" fill="#123456"/></svg>',
  });

  expect(await listFillColors(pages[0])).toContain('#123456');
});

test('links to the web and within the document, and not to other files', async ({
  app,
}) => {
  const { pages } = await exportNote(
    app,
    '[web](https://example.com/) [costs](#costs) [[#Day one]] [[Other]] [file](other.md)\n\n# Costs\n\n# Day one',
  );

  expect(pages[0].links).toEqual([
    'https://example.com/',
    'user-content-costs',
    'user-content-day-one',
  ]);
});

test('gives the engine no script and no remote resource', async ({ app }) => {
  const html = await captureEngineInput(
    app,
    `![remote](${app.url}a.png)\n\n<img src="${app.url}b.png" onerror="alert(1)"><script>alert(1)</script>`,
  );

  expect(html.match(/Remote images aren't loaded/g)).toHaveLength(2);
  expect(html.match(/<script|onerror=|src="http|url\("?http/)).toBeNull();
});

test('inlines only the fonts that the text needs', async ({ app }) => {
  const html = await captureEngineInput(app, 'Plain\n\nPlain\n\n*Italic*');

  expect(html.match(/@font-face/g)).toHaveLength(2);
});
