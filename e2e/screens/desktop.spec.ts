import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

test.use({ urlQuery: '?desktop', hasTouch: false });

test('keyboard focus with a tooltip', async ({ app, disk, page }) => {
  disk.copySamples();
  await app.launchWithFiles({ 'Notes/': '' });
  await app.openFile('Budget 2027.md');
  await page.mouse.move(0, 0);

  await app.getButton('Headings').press('Tab');

  await expect(page.getByRole('tooltip')).toHaveText(/^Find \((Ctrl\+|⌘)F\)$/);
  await captureState(page, 'desktop-tooltip');
});
