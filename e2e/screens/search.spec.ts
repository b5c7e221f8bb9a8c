import { MAX_SEARCHED_BYTE_COUNT } from '../../src/search/model';
import { enterQuery, SEARCH_LABEL } from '../search/enterQuery';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

async function launchWithSamples(app, otherFiles = {}) {
  app.disk.copySamples();
  await app.launchWithFiles({ 'Notes/': '', 'Work/': '', ...otherFiles });
}

test('search with no open folders', async ({ app, page }) => {
  await app.launchApp();
  await app.getButton(SEARCH_LABEL).click();

  await expect(app.getText('No open folders')).toBeVisible();
  await captureState(page, 'search-no-folders');
});

test('search with a query that is too short', async ({ app, page }) => {
  await launchWithSamples(app);
  await enterQuery(app, 'b');

  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await captureState(page, 'search-short-query');
});

test('search results', async ({ app, page }) => {
  await launchWithSamples(app);
  await enterQuery(app, 'budget');

  await expect(app.getText('In text · 5')).toBeVisible();
  await captureState(page, 'search-results');
});

test('an opened search result', async ({ app, page }) => {
  await launchWithSamples(app);
  await enterQuery(app, 'the budget');
  await page.getByRole('button', { name: 'The worktop takes half' }).click();

  await expect(app.editor).toContainText('The worktop takes half');
  await captureState(page, 'search-opened-result');
});

test('search without results', async ({ app, page }) => {
  await launchWithSamples(app);
  await enterQuery(app, 'zeppelin');

  await expect(app.getText('No results')).toBeVisible();
  await captureState(page, 'search-no-results');
});

for (const [stateName, query] of [
  ['search-in-progress', 'zeppelin'],
  ['search-partial-results', 'budget'],
]) {
  test(`search for "${query}" while reads are pending`, async ({
    app,
    page,
  }) => {
    await launchWithSamples(app);
    await page.route('**/api/readFile', () => undefined);
    await enterQuery(app, query);

    await expect(page.getByText(/^Searched 0 of \d+ files/)).toBeVisible();
    await captureState(page, stateName);
  });
}

test('search at the result cap', async ({ app, page }) => {
  await app.launchWithFiles({
    'Notes/Minutes of the annual meeting about the renovation budget.md':
      '\n'.repeat(997) +
      'After a long discussion of the roof, the board moved the budget item to the next meeting, as it did last year.\n'.repeat(
        600,
      ),
  });
  await enterQuery(app, 'budget');

  await expect(page.getByText('Showing the first 500 results')).toBeVisible();
  await captureState(page, 'search-cap');
});

test('search with skipped files and a lost root', async ({
  app,
  disk,
  page,
}) => {
  await launchWithSamples(app, {
    'Notes/Log.md': 'a'.repeat(MAX_SEARCHED_BYTE_COUNT + 1),
    'Notes/Legacy.md': new Uint8Array([0xff]),
  });
  await expect(app.getText('Notes').first()).toBeVisible();
  disk.deleteEntry('Work');
  await enterQuery(app, 'budget');

  await expect(page.getByRole('alert')).toHaveText(
    "Couldn't search Work: access to the folder was lost. Skipped 1 file over 5 MB and 1 file that couldn't be read.",
  );
  await captureState(page, 'search-skipped');
});
