import {
  downloadPdf,
  fillMargins,
  openExportSheet,
} from '../export/exportDriver';
import { repeatText } from '../export/exportNote';
import { readPdf } from '../export/readPdf';
import { expect, test } from '../support/fixtures';

test('check 7: an export shares a PDF with A4 pages and numbered footers', async ({
  app,
  page,
}) => {
  await app.openNote(repeatText(70, number => `Paragraph ${number}.\n\n`));
  await openExportSheet(app);
  await app.selectOption('A4');
  await fillMargins(app, { Top: 20, Right: 20, Bottom: 20, Left: 20 });
  await page.getByRole('switch', { name: 'Page numbers' }).check();

  const { fileName, bytes } = await downloadPdf(app);

  const { pages } = await readPdf(bytes);
  expect(fileName).toBe('note.pdf');
  expect(
    pages.map(({ size, runs }) => ({
      size,
      footer: runs.filter(run => run.bottom < 20).map(run => run.text),
    })),
  ).toEqual([
    { size: [210, 297], footer: ['1'] },
    { size: [210, 297], footer: ['2'] },
    { size: [210, 297], footer: ['3'] },
  ]);
});
