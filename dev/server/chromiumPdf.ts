import { chromium, type Browser } from '@playwright/test';
import { addPageRule } from '../../src/export/addPageRule';
import type { PageLayout } from '../../src/services/PdfService';
import { findChromium } from './findChromium';

// Playwright closes the browser when the process exits.
let browserLaunch: Promise<Browser> | undefined;

/** Stands in for a platform's PDF engine. */
export async function createPdf(
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  browserLaunch ??= chromium.launch({ executablePath: findChromium() });
  const page = await (
    await browserLaunch
  ).newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(addPageRule(html, layout));
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}
