import fs from 'node:fs';
import { selectMode } from '../rich/editorDriver';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

function readSample(samplePath) {
  return fs.readFileSync(`dev/samples/Notes/${samplePath}`);
}

test.describe('a travel note', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithFiles({
      'Notes/Lofoten trip.md': readSample('Travel/Lofoten trip.md'),
      'Notes/Travel/Ferry.md': '',
      'Notes/Lectures/Fourier series.md': '',
    });
    await app.openFile('Lofoten trip.md');
  });

  test('rich mode', async ({ page }) => {
    await captureState(page, 'editor-rich');
  });

  test('plain mode', async ({ app, page }) => {
    await selectMode(app, 'Plain');
    await captureState(page, 'editor-plain');
  });

  test('a link at the caret', async ({ app, page }) => {
    await app.editor.getByText('ferry', { exact: true }).tap();
    await expect(
      app.editorFrame.getByRole('button', { name: 'Open' }),
    ).toBeVisible();
    await captureState(page, 'editor-link');
  });

  test('note suggestions', async ({ app, page }) => {
    await app.editor.getByText('Costs').click();
    await page.keyboard.type('\n[[f');
    await expect(app.editorFrame.getByRole('option')).toHaveCount(2);
    await captureState(page, 'editor-suggestions');
  });

  test('headings', async ({ app, page }) => {
    await app.getButton('Headings').click();
    await expect(app.getText('Costs')).toBeVisible();
    await captureState(page, 'headings');
  });
});

test('raw blocks', async ({ app, page }) => {
  await app.openNote(readSample('Lectures/Fourier series.md'));
  await expect(app.editor.locator('.diagram svg')).toBeAttached();
  await expect(app.editor.locator('.katex').first()).toBeVisible();
  await captureState(page, 'editor-raw-blocks');
});

test('no headings', async ({ app, page }) => {
  await app.openNote('Only text.');
  await app.getButton('Headings').click();
  await expect(app.getText('No headings')).toBeVisible();
  await captureState(page, 'headings-empty');
});
