import { createDiagram, openPreview } from '../preview/previewSupport';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

async function openSample(app, directoryName: string, fileName: string) {
  app.disk.copySamples();
  await app.launchApp();
  await app.addFolder('Notes');
  await app.getRow(directoryName).click();
  await app.openFile(fileName);
}

test('preview with math, a diagram and code', async ({ app, page }) => {
  await openSample(app, 'Lectures', 'Fourier series.md');
  await app.selectOption('Preview');
  for (const selector of ['.katex', '.diagram svg', '.hljs-keyword']) {
    await expect(app.preview.locator(selector).first()).toBeVisible();
  }
  await captureState(page, 'preview');
});

test('sorted table', async ({ app, page }) => {
  await openSample(app, 'Travel', 'Lofoten trip.md');
  await app.selectOption('Preview');
  await app.preview.getByRole('button', { name: 'Cost' }).click();
  await expect(app.getText('Sorted by Cost')).toBeVisible();
  await captureState(page, 'preview-sorted-table');
});

test('nothing to preview', async ({ app, page }) => {
  await openPreview(app, '');
  await expect(app.getText('Nothing to preview')).toBeVisible();
  await expect(app.preview.locator('main')).toBeAttached();
  await captureState(page, 'preview-empty');
});

test('math and diagram errors', async ({ app, page }) => {
  await openPreview(
    app,
    `# Drafts\n\n$$\\frac{1}{$$\n\n${createDiagram('flowchart LR\n  Signal -->')}The angle $\\thetta$ is small.`,
  );
  await expect(app.preview.getByText(/^Couldn't/)).toHaveCount(3);
  await captureState(page, 'preview-errors');
});

test('missing and remote images', async ({ app, page }) => {
  await openPreview(
    app,
    `# Photos\n\n![](img/harbor%20at%20dawn.png)\n\n![](${app.url}map.png)\n\n![](../private/scan.png)`,
  );
  await expect(app.preview.locator('.notice-title')).toHaveText([
    'Image not found',
    "Remote images aren't loaded",
    'Outside this folder',
  ]);
  await captureState(page, 'preview-image-placeholders');
});

test('link to a missing file', async ({ app, page }) => {
  await openPreview(app, '# Plans\n\nSee the [[Reading list]].');
  await app.preview.getByRole('link', { name: 'Reading list' }).click();
  await expect(app.getText("This note doesn't exist yet")).toBeVisible();
  await captureState(page, 'preview-missing-link');
});
