import { expect, test } from '../support/fixtures';
import {
  createDiagram,
  expectLoadedImages,
  getHeading,
  IMAGE_BYTES,
  openPreview,
  scrollToTop,
  STEPS_TEXT,
} from './previewSupport';

test('encoding-utf8-bom: the first line is a heading', async ({ app }) => {
  await openPreview(app, '\ufeff# Agenda\n\nItem\n');

  await expect(app.preview.getByRole('heading', { level: 1 })).toHaveText(
    'Agenda',
  );
});

test('image-unicode-normalization: an NFC path finds an NFD file', async ({
  app,
}) => {
  await openPreview(app, '![](img/r\u00e9seau.png)\n', {
    'Notes/img/re\u0301seau.png': IMAGE_BYTES,
  });

  await expectLoadedImages(app, 1);
});

test('image-parent-directory: ../ resolves inside the root only', async ({
  app,
}) => {
  await app.launchWithFiles({
    'Notes/week1/a.md': '![](../assets/plot.png)\n![](../../outside.png)\n',
    'Notes/assets/plot.png': IMAGE_BYTES,
    'outside.png': IMAGE_BYTES,
  });
  await app.getRow('week1').click();
  await app.openFile('a.md');
  await app.selectOption('Preview');

  await expect(app.preview.getByText('../../outside.png')).toBeVisible();
  await expectLoadedImages(app, 1);
});

test('loads an image however its path is written', async ({ app }) => {
  const images = [
    '![](<img/a b.png>)',
    '![](img/a%20b.png)',
    '![](/img/写真.png)',
    '<img src="img/a b.png" width="20">',
    '![[a b.png]]',
  ];

  await openPreview(app, images.join('\n\n'), {
    'Notes/img/a b.png': IMAGE_BYTES,
    'Notes/img/写真.png': IMAGE_BYTES,
  });

  await expectLoadedImages(app, images.length);
});

test('loads an image only when the reader comes near it', async ({ app }) => {
  await openPreview(app, `![](a.png)\n\n${STEPS_TEXT}![](b.png)\n\n# End`, {
    'Notes/a.png': IMAGE_BYTES,
    'Notes/b.png': IMAGE_BYTES,
  });
  await expect(getHeading(app, 'End')).toBeAttached();
  await expectLoadedImages(app, 1);

  await scrollToTop(getHeading(app, 'End'));

  await expectLoadedImages(app, 2);
});

test('keeps the elements of unchanged formulas, images, code and diagrams in an edited block', async ({
  app,
}) => {
  await app.openNote(
    '> ```mermaid\n> flowchart LR\n> A\n> ```\n> ```js\n> let a\n> ```\n> $x$ ![](a.png) text',
    { 'Notes/a.png': IMAGE_BYTES },
  );
  await app.selectOption('Split');
  const embeds = app.preview.locator('svg, .hljs-keyword, .katex, img');
  await expect(embeds).toHaveCount(4);
  const elements = await embeds.elementHandles();

  await app.typeAtEnd(' edited');

  await expect(app.preview.getByText('text edited')).toBeVisible();
  for (const element of elements) {
    expect(await element.evaluate(node => node.isConnected)).toBe(true);
  }
});

test('scrolls wide blocks on their own, and never the page', async ({
  app,
}) => {
  const terms = Array.from({ length: 20 }, (_term, index) => `term${index}`);
  await openPreview(
    app,
    [
      `|${terms.join('|')}|\n${'|-'.repeat(20)}|`,
      `    ${terms}`,
      `$$${terms}$$`,
      createDiagram(`flowchart LR\n${terms.join('-->')}`),
      terms.join(''),
    ].join('\n\n'),
  );

  await expect
    .poll(() =>
      app.preview
        .locator('html, p, .table-frame, .code-block, .math-display, .diagram')
        .evaluateAll(elements =>
          elements
            .filter(element => element.scrollWidth > element.clientWidth)
            .map(element => element.className),
        ),
    )
    .toEqual(['table-frame', 'code-block', 'math-display', 'diagram']);
});

test('draws only the diagrams near the reader among 200', async ({ app }) => {
  const diagrams = Array.from({ length: 200 }, (_diagram, index) =>
    createDiagram(`flowchart TD\n  Start --> Node${index}`),
  );

  await openPreview(app, diagrams.join(''));

  await expect(app.preview.getByText('Node3', { exact: true })).toBeVisible();
  await expect(app.preview.locator('.diagram')).toHaveCount(200);
  expect(await app.preview.locator('svg').count()).toBeLessThan(30);
});

test('copies all of a long document, including the parts that were never shown', async ({
  app,
}) => {
  await openPreview(
    app,
    `# First\n\n${`${'word '.repeat(200)}\n\n`.repeat(400)}Last`,
  );
  await expect(app.preview.getByText('Last')).toBeAttached();

  await getHeading(app, 'First').click();
  await app.page.keyboard.press('ControlOrMeta+a');
  await app.page.keyboard.press('ControlOrMeta+c');

  await expect
    .poll(() =>
      getHeading(app, 'First').evaluate(
        () => String(getSelection()).match(/word/g)?.length,
      ),
    )
    .toBe(200 * 400);
});
