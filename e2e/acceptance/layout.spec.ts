import { expect, TABLET_VIEWPORT, test } from '../support/fixtures';

test.use({ viewport: TABLET_VIEWPORT });

test('check 4: Cmd+2 shows the split layout and Cmd+3 the preview', async ({
  app,
  page,
}) => {
  const shownPages = page.locator('iframe:not([inert] *)');
  await app.openNote('# Title');

  await app.editor.press('ControlOrMeta+2');
  await expect(shownPages).toHaveCount(2);
  await page.keyboard.press('ControlOrMeta+3');

  await expect(shownPages).toHaveCount(1);
  await expect(shownPages).toHaveAttribute('title', 'Markdown preview');
  await expect(app.preview.getByRole('heading')).toHaveText('Title');
});
