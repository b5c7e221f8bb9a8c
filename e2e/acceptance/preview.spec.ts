import {
  createDiagram,
  expectLoadedImages,
  IMAGE_BYTES,
  openPreview,
} from '../preview/previewSupport';
import { expect, test } from '../support/fixtures';

test('check 5: math and diagrams render, and a malformed diagram shows an error', async ({
  app,
}) => {
  await openPreview(
    app,
    `$$E=mc^2$$\n\n${createDiagram('flowchart LR\n  Soak --> Boil')}${createDiagram('flowchart LR\n  Soak -->')}`,
  );

  await expect(app.preview.locator('.katex-display')).toBeVisible();
  await expect(app.preview.getByRole('img', { name: 'Diagram' })).toContainText(
    'Boil',
  );
  await expect(
    app.preview.getByText("Couldn't draw this diagram"),
  ).toBeVisible();
});

test('check 6: a table sorts in the preview, and in the source on request', async ({
  app,
}) => {
  const text = '| Count |\n|---|\n| 10 |\n| 9 |\n| 100 |\n';
  await openPreview(app, text);

  await app.preview.getByRole('columnheader', { name: 'Count' }).tap();
  await expect(app.preview.getByRole('cell')).toHaveText(['9', '10', '100']);
  await expect(app.getText('Saved')).toBeVisible();
  await app.expectFileText(text);

  await app.getButton('Save order to document').tap();
  await app.expectFileText('| Count |\n|---|\n| 9 |\n| 10 |\n| 100 |\n');
  await expect(app.getText('Sorted by Count')).toBeHidden();
});

test('check 12: a relative image shows in the preview', async ({ app }) => {
  await openPreview(app, '![](img/a.png)\n', {
    'Notes/img/a.png': IMAGE_BYTES,
  });

  await expectLoadedImages(app, 1);
});
