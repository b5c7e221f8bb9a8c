import type { Locator } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';

const LINE_HEIGHT = 26;

/** A PNG of one pixel. */
export const IMAGE_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const STEPS_TEXT = Array.from(
  { length: 300 },
  (_step, index) => `## Step ${index + 1}\n\nDetails.\n\n`,
).join('');

export function createDiagram(source: string) {
  return `\`\`\`mermaid\n${source}\n\`\`\`\n\n`;
}

export async function openPreview(
  app: AppDriver,
  content: string,
  otherFiles = {},
) {
  await app.openNote(content, otherFiles);
  await app.selectOption('Preview');
}

export function getHeading(app: AppDriver, name: string) {
  return app.preview.getByRole('heading', { name, exact: true });
}

export async function scrollToTop(locator: Locator) {
  await locator.evaluate(async element => {
    element.scrollIntoView();
    await new Promise(requestAnimationFrame);
  });
}

/** Expects the element within one line of the top edge of its page. */
export async function expectAtTop(locator: Locator) {
  await expect
    .poll(() =>
      locator.evaluate(element =>
        Math.abs(element.getBoundingClientRect().top),
      ),
    )
    .toBeLessThan(LINE_HEIGHT);
}

export async function expectLoadedImages(
  app: AppDriver,
  expectedCount: number,
) {
  await expect
    .poll(() =>
      app.preview
        .locator('img')
        .evaluateAll(
          images => images.filter(image => image.naturalWidth > 0).length,
        ),
    )
    .toBe(expectedCount);
}
