import type { AppDriver } from '../support/AppDriver';
import { downloadPdf, openExportSheet } from './exportDriver';
import { readPdf } from './readPdf';

export async function exportPdf(app: AppDriver) {
  return readPdf((await downloadPdf(app)).bytes);
}

/** Opens a note that holds `text`, and exports it with the default options. */
export async function exportNote(
  app: AppDriver,
  text: string,
  otherFiles = {},
) {
  await app.openNote(text, otherFiles);
  await openExportSheet(app);
  return exportPdf(app);
}

/** Joins the results of `createText` for the numbers 1 to `count`. */
export function repeatText(
  count: number,
  createText: (number: number) => string,
  separator = '',
) {
  return Array.from({ length: count }, (_text, index) =>
    createText(index + 1),
  ).join(separator);
}
