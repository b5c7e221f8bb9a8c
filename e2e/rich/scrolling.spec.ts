import { NOTE_PATH } from '../support/AppDriver';
import { expect, TABLET_VIEWPORT, test } from '../support/fixtures';
import {
  getLine,
  getTop,
  MODES,
  scrollToMiddle,
  selectMode,
} from './editorDriver';

const STEPS = Array.from(
  { length: 300 },
  (_step, index) =>
    `## Step ${index + 1}\n\nDetails that wrap on a phone, but not in a wider window.\n\n`,
).join('');
const TEXT = `[Jump](#step-150)\n\n${STEPS}`;
const TOP_PADDING = 20;

async function expectStepAtTop(app) {
  await expect
    .poll(async () =>
      Math.abs((await getTop(getLine(app, 'Step 150'))) - TOP_PADDING),
    )
    .toBeLessThan(3);
}

test.beforeEach(async ({ app }) => {
  await app.openNote(TEXT, { 'Notes/other.md': 'Other\n'.repeat(200) });
  await app.editor.getByText('Jump').click({ modifiers: ['ControlOrMeta'] });
  await expectStepAtTop(app);
});

for (const mode of MODES) {
  test(`watch-scroll-position: a reload keeps the reading position in ${mode} mode`, async ({
    app,
    disk,
    page,
  }) => {
    await selectMode(app, mode);
    const counts = page.getByText(/ characters$/);
    const oldCounts = await counts.textContent();

    await app.setAppState('background');
    disk.writeFiles({ [NOTE_PATH]: 'New line\n'.repeat(20) + TEXT });
    await app.setAppState('active');
    await expect(counts).not.toHaveText(oldCounts);

    await expectStepAtTop(app);
  });
}

test('a mode switch keeps the top line', async ({ app }) => {
  await selectMode(app, 'Plain');
  await expectStepAtTop(app);

  await selectMode(app, 'Rich');
  await expectStepAtTop(app);
});

test('a rotation keeps the top line', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => app.editor.evaluate(() => innerWidth)).toBe(844);

  await expectStepAtTop(app);
});

test('a file reopens where the user scrolled to', async ({ app, page }) => {
  const heading = getLine(app, 'Step 153');
  await page.mouse.wheel(0, (await getTop(heading)) - TOP_PADDING);
  await expect.poll(() => getTop(heading)).toBeLessThan(TOP_PADDING + 1);

  await app.closeFile();
  await app.openFile('note.md');

  await expect.poll(() => getTop(heading)).toBeCloseTo(TOP_PADDING, -1);
});

test('a file reopens at its line after another scrolled file', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.openFile('other.md');
  await expect(app.editor).toContainText('Other');
  await scrollToMiddle(app);

  await app.openFile('note.md');

  await expectStepAtTop(app);
});
