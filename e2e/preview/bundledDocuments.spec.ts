import { expect, test } from '../support/fixtures';

for (const [title, expectedText] of [
  ['Markdown guide', 'A task'],
  ['Open-source licenses', 'Birchmark is built with'],
]) {
  test(`shows the bundled document "${title}"`, async ({ app, page }) => {
    await app.launchApp();

    await app.getButton('Settings').click();
    await app.getText(title).click();

    await expect(
      page.frameLocator(`iframe[title="${title}"]`).getByRole('main'),
    ).toContainText(expectedText);
  });
}
