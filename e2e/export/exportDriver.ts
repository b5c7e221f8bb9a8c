import fs from 'node:fs';
import type { AppDriver } from '../support/AppDriver';

export function getThumbnail(app: AppDriver) {
  return app.page.frameLocator('iframe[title="First page"]').locator('.paper');
}

export async function openExportSheet(app: AppDriver, menuItem = 'Export PDF') {
  // In the wide layout, the library's menu comes first.
  await app.getButton('More options').last().click();
  await app.getButton(menuItem).click();
  await app.page.getByRole('heading', { name: menuItem }).waitFor();
}

/** `margins` maps the label of a field to its value. */
export async function fillMargins(
  app: AppDriver,
  margins: Record<string, number | string>,
) {
  for (const [label, value] of Object.entries(margins)) {
    await app.getField(label).fill(String(value));
  }
}

/** Presses a button of the open sheet. The share sheet's stand-in downloads the file. */
export async function downloadPdf(app: AppDriver, buttonName = 'Export') {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton(buttonName).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: new Uint8Array(fs.readFileSync(await download.path())),
  };
}
