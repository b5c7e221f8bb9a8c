import { expect, TABLET_VIEWPORT, test } from '../support/fixtures';
import { enterQuery, SEARCH_LABEL } from './enterQuery';

const RESULT_NAME = 'Line 1: the budget';
const SEARCH_SHORTCUT = 'ControlOrMeta+Shift+F';

async function openResult(app) {
  await app.launchWithFiles({ 'Notes/a.md': 'the budget' });
  await enterQuery(app, 'budget');
  await app.getButton(RESULT_NAME).click();
  await expect(app.editor).toHaveText('the budget');
}

test('Back returns to the results, and then to the Library', async ({
  app,
}) => {
  await openResult(app);

  await app.getButton('Back').click();
  await expect(app.getButton(RESULT_NAME)).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getButton('New file')).toBeVisible();
});

test('the shortcut leaves the document for the focused search field', async ({
  app,
}) => {
  await app.openNote('text');

  await app.editor.press(SEARCH_SHORTCUT);

  await expect(app.getField(SEARCH_LABEL)).toBeFocused();
});

test('widening the window moves the results beside the document', async ({
  app,
  page,
}) => {
  await openResult(app);

  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(app.getField(SEARCH_LABEL)).toHaveValue('budget');
  await expect(app.getButton(RESULT_NAME)).toBeVisible();
  await expect(app.editor).toBeVisible();
});

test.describe('wide layout', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('the shortcut focuses the search field beside the document', async ({
    app,
  }) => {
    await app.openNote('text');

    await app.editor.press(SEARCH_SHORTCUT);

    await expect(app.getField(SEARCH_LABEL)).toBeFocused();
    await expect(app.editor).toBeVisible();
  });

  test('narrowing the window puts the results behind the document', async ({
    app,
    page,
  }) => {
    await openResult(app);

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(app.getButton(RESULT_NAME)).toBeHidden();
    await app.getButton('Back').click();

    await expect(app.getButton(RESULT_NAME)).toBeVisible();
  });
});

for (const [layout, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  wide: TABLET_VIEWPORT,
})) {
  test(`a result far down the list stays in view after it is opened (${layout})`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.launchWithFiles({ 'Notes/a.md': 'budget\n'.repeat(100) });
    await enterQuery(app, 'budget');
    const lastResult = app.getButton('Line 100: budget');
    await app.getButton('Line 1: budget').hover();
    await page.mouse.wheel(0, 100_000);

    await lastResult.click();
    await expect(app.editor).toBeVisible();
    await app.editor.press(SEARCH_SHORTCUT);

    await expect(lastResult).toBeInViewport();
  });
}
