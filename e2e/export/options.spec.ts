import { expect, test } from '../support/fixtures';
import { fillMargins, getThumbnail, openExportSheet } from './exportDriver';
import { exportPdf } from './exportNote';

/** Short words fill each line to within a few millimeters of the margin. */
const DENSE_TEXT = 'i '.repeat(6000);

function getSmallestDistance(runs, edge: string) {
  return Math.min(...runs.map(run => run[edge]));
}

for (const [paper, expectedSize] of Object.entries({
  A4: [210, 297],
  B5: [176, 250],
  Letter: [216, 279],
})) {
  test(`${paper} pages have the chosen margins, font size and footer`, async ({
    app,
  }) => {
    await app.openNote(DENSE_TEXT);
    await openExportSheet(app);
    await app.selectOption(paper);
    await fillMargins(app, { Top: 40, Right: 30, Bottom: 20, Left: '12,5' });
    await app.getButton('Increase font size').click();

    const [{ size, runs }] = (await exportPdf(app)).pages;

    const footer = runs.pop();
    expect(size).toEqual(expectedSize);
    expect(runs[0].fontSize).toBeCloseTo(12, 1);
    expect(getSmallestDistance(runs, 'left')).toBeCloseTo(12.5, 0);
    for (const [edge, margin, maxGap] of [
      ['top', 40, 6],
      ['right', 30, 3],
      ['bottom', 20, 9],
    ]) {
      expect(getSmallestDistance(runs, edge)).toBeGreaterThan(margin - 0.5);
      expect(getSmallestDistance(runs, edge)).toBeLessThan(margin + maxGap);
    }
    expect(footer.text).toBe('1');
    expect(footer.left).toBeCloseTo(footer.right, 1);
  });
}

test('page numbers stay clear of the text with a bottom margin of 0', async ({
  app,
}) => {
  await app.openNote(DENSE_TEXT);
  await openExportSheet(app);
  await fillMargins(app, { Bottom: 0 });

  const [{ runs }] = (await exportPdf(app)).pages;

  const footer = runs.pop();
  expect(footer.text).toBe('1');
  expect(getSmallestDistance(runs, 'bottom')).toBeGreaterThan(
    footer.bottom + 5,
  );
});

test('without page numbers, text fills a bottom margin of 0', async ({
  app,
  page,
}) => {
  await app.openNote(DENSE_TEXT);
  await openExportSheet(app);
  await fillMargins(app, { Bottom: 0 });
  await page.getByRole('switch', { name: 'Page numbers' }).uncheck();

  const { text, pages } = await exportPdf(app);

  expect(text).not.toMatch(/\d/);
  expect(getSmallestDistance(pages[0].runs, 'bottom')).toBeLessThan(9);
});

test("the thumbnail follows the options and ends where the PDF's first page does", async ({
  app,
}) => {
  await app.openNote('Paragraph\n\n'.repeat(60));
  await openExportSheet(app);
  await app.selectOption('B5');
  await fillMargins(app, { Top: 50 });
  await app.getButton('Increase font size').click();
  const paragraphs = getThumbnail(app).locator('p');
  await expect(paragraphs.first()).toHaveCSS('font-size', '16px');
  const visibleCount = await paragraphs.evaluateAll(
    elements =>
      elements.filter(element => element.offsetLeft === elements[0].offsetLeft)
        .length,
  );

  const [firstPage] = (await exportPdf(app)).pages;

  expect(firstPage.text.match(/Paragraph/g)).toHaveLength(visibleCount);
});

test('Escape closes the sheet', async ({ app, page }) => {
  await app.openNote('Text');
  await openExportSheet(app);
  await expect(getThumbnail(app)).toContainText('Text');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});
