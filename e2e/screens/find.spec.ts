import fs from 'node:fs';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

const SAMPLE_NOTE = fs.readFileSync(
  'dev/samples/Notes/Travel/Lofoten trip.md',
  'utf8',
);

test('find bar, from empty to the count after Replace all', async ({ app }) => {
  await app.openNote(SAMPLE_NOTE);
  await app.getButton('Find').click();
  await expect(app.getField('Find')).toBeFocused();
  await captureState(app.page, 'find-empty');

  await app.page.getByRole('switch', { name: 'Whole word' }).click();
  await app.getField('Replace with').fill('boat');
  await app.getField('Find').fill('ferry');
  await expect(app.page.getByText(/^1 of \d+$/)).toBeVisible();
  await captureState(app.page, 'find-matches');

  await app.getButton('Replace all').click();
  await expect(app.page.getByText(/^Replaced \d+ matches$/)).toBeVisible();
  await expect(app.getText('0 of 0')).toBeVisible();
  await captureState(app.page, 'find-replaced');
});

test('find bar with thousands of matches', async ({ app }) => {
  await app.openNote('The weather held.\n\n'.repeat(12_000));
  await app.getButton('Find').click();
  await app.getField('Find').fill('weather');
  await app.getButton('Previous match').click();
  await expect(app.getText('12,000 of 12,000')).toBeVisible();

  await captureState(app.page, 'find-many-matches');
});
