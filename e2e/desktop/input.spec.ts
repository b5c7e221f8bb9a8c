import type { Locator } from '@playwright/test';
import { expect, test } from './desktopFixtures';

const MAX_TAB_COUNT = 40;

async function pressUntilFocused(target: Locator, key = 'Tab') {
  const hasFocus = () => target.evaluate(element => element.matches(':focus'));
  for (
    let count = 0;
    count < MAX_TAB_COUNT && !(await hasFocus());
    count += 1
  ) {
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

test.describe('the keyboard alone', () => {
  test('opens a file in a directory and edits it', async ({ app, page }) => {
    await app.launchWithFiles({ 'Notes/Travel/Ferry.md': '' });

    await pressUntilFocused(app.getRow('Travel'));
    await page.keyboard.press('ArrowRight');
    await pressUntilFocused(app.getRow('Ferry.md'), 'ArrowDown');
    await page.keyboard.press('Enter');
    await pressUntilFocused(app.editor);
    await page.keyboard.type('- Bodo');

    await app.expectFileText('- Bodo', 'Notes/Travel/Ferry.md');
  });

  test('leaves the editor from a list, where Tab indents', async ({
    app,
    page,
  }) => {
    await app.openNote('- Bodo');

    await app.editor.press('Escape');
    await page.keyboard.press('Shift+Tab');

    await expect(app.getButton('More options').last()).toBeFocused();
  });

  test('renames a file through its menu', async ({ app, disk, page }) => {
    await app.launchWithFiles({ 'Notes/old.md': '' });

    await app.getRow('old.md').press('Shift+F10');
    await pressUntilFocused(app.getButton('Rename'), 'ArrowDown');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type('new\n');

    await expect.poll(() => disk.listNames('Notes')).toEqual(['new.md']);
  });

  test('returns to the row after its menu is dismissed', async ({
    app,
    page,
  }) => {
    await app.launchWithFiles({ 'Notes/a.md': '' });
    await app.getRow('a.md').press('ContextMenu');
    await pressUntilFocused(app.getButton('Rename'), 'ArrowDown');

    await page.keyboard.press('Escape');

    await expect(app.getRow('a.md')).toBeFocused();
  });

  test('visits the rows of a long tree in order', async ({ app, page }) => {
    const names = Array.from({ length: 60 }, (_, index) => `${index}.md`);
    await app.launchWithFiles(
      Object.fromEntries(names.map(name => [`Notes/${name}`, ''])),
    );
    await app.getRow('0.md').focus();

    for (const name of names.slice(1, 35)) {
      await app.getText(name).waitFor();
      await page.keyboard.press('ArrowDown');
    }

    await expect(app.getRow('34.md')).toBeFocused();
  });

  for (const [startName, key] of [
    ['Split', 'Space'],
    ['Editor', 'ArrowRight'],
  ]) {
    test(`selects a segment with ${key}`, async ({ app, page }) => {
      await app.openNote('text');

      await page.getByRole('radio', { name: startName }).press(key);

      await expect(page.getByRole('radio', { name: 'Split' })).toBeChecked();
    });
  }
});

test.describe('a tooltip', () => {
  test('names the focused icon until Escape', async ({ app, page }) => {
    await app.launchWithFiles({ 'Notes/a.md': '' });
    await page.mouse.move(0, 0);

    await pressUntilFocused(app.getButton('Settings'));
    await expect(page.getByRole('tooltip')).toHaveText('Settings');
    await page.keyboard.press('Escape');

    await expect(page.getByRole('tooltip')).toBeHidden();
  });

  test('shows the whole of a truncated name', async ({ app, page }) => {
    const name = 'Minutes of the annual meeting of the housing association.md';
    await app.launchWithFiles({ [`Notes/${name}`]: '' });

    await app.getRow(name).hover();

    await expect(page.getByRole('tooltip')).toHaveText(name);
  });
});

test('cancels the default action of a dropped file, which is to navigate', async ({
  app,
}) => {
  await app.launchApp();

  const isDefaultAllowed = await app
    .getButton('Add a folder')
    .evaluate(element => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([''], 'dropped.md'));
      return element.dispatchEvent(
        new DragEvent('drop', {
          dataTransfer,
          bubbles: true,
          cancelable: true,
        }),
      );
    });

  expect(isDefaultAllowed).toBe(false);
});
