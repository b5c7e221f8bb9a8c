import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.getButton('Settings').click();
});

test('settings', async ({ page }) => {
  await captureState(page, 'settings');
});

for (const [title, state, expectedText] of [
  ['Markdown guide', 'guide', 'Markdown is plain text'],
  ['Open-source licenses', 'licenses', 'JetBrainsMono'],
]) {
  test(title, async ({ app, page }) => {
    await app.getButton(title).click();

    await expect(
      page.frameLocator('iframe').getByText(expectedText).first(),
    ).toBeVisible();
    await captureState(page, `settings-${state}`);
  });
}
