import { enterQuery } from '../search/enterQuery';
import { expect, test } from '../support/fixtures';

test('check 10: a search of two folders lists names and text, and opens the file at the line', async ({
  app,
}) => {
  const filler = 'Another day.\n\n'.repeat(150);
  await app.launchWithFiles({
    'Notes/Budget 2027.md': 'Rent and food.\n',
    'Work/Plans/trip.md': `${filler}Keep the budget low.\n\n${filler}`,
  });

  await enterQuery(app, 'budget');
  await expect(app.getButton('Budget 2027.md Notes')).toBeVisible();
  await expect(app.getButton('trip.md Work / Plans')).toBeVisible();
  await app.getButton('Line 301: Keep the budget low.').click();

  const markedMatch = app.editor.locator('.cm-markedRange');
  await expect(markedMatch).toHaveText('budget');
  await expect(markedMatch).toBeInViewport();
});
