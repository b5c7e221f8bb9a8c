import { NOTE_PATH } from '../support/AppDriver';
import { expect, TABLET_VIEWPORT, test } from '../support/fixtures';
import {
  createDiagram,
  expectAtTop,
  getHeading,
  openPreview,
  scrollToTop,
  STEPS_TEXT,
} from './previewSupport';

test.use({ urlQuery: '?desktop', viewport: TABLET_VIEWPORT });

test('watch-scroll-position: an external insertion leaves the preview where it was', async ({
  app,
  disk,
}) => {
  await openPreview(app, STEPS_TEXT);
  await scrollToTop(getHeading(app, 'Step 150'));

  disk.writeFiles({ [NOTE_PATH]: 'Inserted\n\n'.repeat(10) + STEPS_TEXT });

  await expect(app.preview.getByText('Inserted')).toHaveCount(10);
  await expectAtTop(getHeading(app, 'Step 150'));
});

test('follows a growing file when the reader is at its end', async ({
  app,
  disk,
}) => {
  await openPreview(app, STEPS_TEXT);
  await scrollToTop(getHeading(app, 'Step 300'));

  disk.writeFiles({
    [NOTE_PATH]: `${STEPS_TEXT}${'Output\n\n'.repeat(100)}# Done`,
  });

  await expect(getHeading(app, 'Done')).toBeInViewport();
});

test('keeps the reading position when the window is resized', async ({
  app,
  page,
}) => {
  await openPreview(
    app,
    STEPS_TEXT.replaceAll('Details.', 'Details. '.repeat(30)),
  );
  const heading = getHeading(app, 'Step 150');
  await scrollToTop(heading);

  await page.setViewportSize({ width: 760, height: 600 });

  await expect.poll(() => heading.evaluate(() => innerWidth)).toBeLessThan(760);
  await expectAtTop(heading);
});

test('keeps the reading position when a diagram above it is drawn', async ({
  app,
}) => {
  const diagram = createDiagram('flowchart TD\n  A --> B --> C --> D --> E');
  await openPreview(
    app,
    `[Jump](#target)\n\n${STEPS_TEXT}${diagram}# Target\n\n${STEPS_TEXT}`,
  );

  await app.preview.getByRole('link', { name: 'Jump' }).click();

  await expect(
    app.preview.getByRole('img', { name: 'Diagram' }),
  ).toBeAttached();
  await expectAtTop(getHeading(app, 'Target'));
});

test('scrolls the editor with the preview in the split layout', async ({
  app,
}) => {
  await app.openNote(STEPS_TEXT);
  await app.selectOption('Split');

  await scrollToTop(getHeading(app, 'Step 150'));

  await expectAtTop(app.editor.locator('.cm-line', { hasText: 'Step 150' }));
  await expectAtTop(getHeading(app, 'Step 150'));
});

test('scrolls the preview with the editor in the split layout', async ({
  app,
  page,
}) => {
  await app.openNote(STEPS_TEXT);
  await app.selectOption('Split');
  await expect(getHeading(app, 'Step 1')).toBeVisible();
  const line = app.editor.locator('.cm-line', { hasText: /Step 8$/ });

  await app.editor.getByText('Details.').first().hover();
  await page.mouse.wheel(
    0,
    await line.evaluate(element => element.getBoundingClientRect().top),
  );

  await expectAtTop(getHeading(app, 'Step 8'));
});
