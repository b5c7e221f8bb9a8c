import {
  fillMargins,
  getThumbnail,
  openExportSheet,
} from '../export/exportDriver';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

async function openSampleSheet(app, menuItem?: string) {
  app.disk.copySamples();
  await app.launchApp();
  await app.addFolder('Notes');
  await app.getRow('Travel').click();
  await app.openFile('Lofoten trip.md');
  await openExportSheet(app, menuItem);
  await expect(getThumbnail(app)).toContainText('Lofoten trip');
}

test('export options', async ({ app, page }) => {
  await openSampleSheet(app);

  await captureState(page, 'export-options');
});

test('print with a margin out of range', async ({ app, page }) => {
  await openSampleSheet(app, 'Print');

  await fillMargins(app, { Bottom: 60 });

  await expect(app.getText('Enter a margin from 0 to 50 mm.')).toBeInViewport();
  await captureState(page, 'export-out-of-range');
});

test('export in progress', async ({ app, page }) => {
  await page.route('**/api/createPdf', () => {});
  await openSampleSheet(app);

  await app.getButton('Export').click();

  await expect(app.getText('Creating pages…')).toBeInViewport();
  await captureState(page, 'export-progress');
});

test('failed export', async ({ app, page }) => {
  await page.route('**/api/createPdf', route => route.abort());
  await openSampleSheet(app);

  await app.getButton('Export').click();

  await expect(app.getButton('Retry')).toBeInViewport();
  await captureState(page, 'export-failed');
});
