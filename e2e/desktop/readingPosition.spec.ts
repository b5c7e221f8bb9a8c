import type { Locator } from '@playwright/test';
import fs from 'node:fs';
import { NOTE_PATH, type AppDriver } from '../support/AppDriver';
import { expect, test } from './desktopFixtures';

const LINE_HEIGHT = 26;

function createSteps(firstIndex: number, lastIndex: number) {
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => `## Step ${firstIndex + offset}\n\nDetails.\n\n`,
  ).join('');
}

const STEPS = createSteps(1, 300);

/** Returns the heading in the editor and in the preview. */
function getHeadings(app: AppDriver, stepIndex: number) {
  const name = new RegExp(`Step ${stepIndex}$`);
  return [app.editor.getByText(name), app.preview.getByText(name)];
}

async function getTop(heading: Locator) {
  return (await heading.boundingBox()).y;
}

async function openAtStep(app: AppDriver, stepIndex: number) {
  await app.openNote(`[Jump](#step-${stepIndex})\n\n${STEPS}`);
  await app.selectOption('Split');
  await app.preview.getByRole('link', { name: 'Jump' }).click();
  for (const heading of getHeadings(app, stepIndex)) {
    await expect(heading).toBeInViewport();
  }
}

const rewrites = {
  'watch-scroll-position: inserting lines at the start': text =>
    `${'Inserted\n\n'.repeat(9)}Changed\n\n${text}`,
  'appending text': text => `${text}Changed\n`,
  'changing every paragraph': text =>
    `Changed\n\n${text.replaceAll('Details.', 'Details,\n\nin two paragraphs.')}`,
};

for (const [name, rewriteText] of Object.entries(rewrites)) {
  test(`${name} keeps the reading position`, async ({ app, disk }) => {
    await openAtStep(app, 150);
    const headings = getHeadings(app, 150);
    const expectedTops = await Promise.all(headings.map(getTop));

    disk.writeFiles({ [NOTE_PATH]: rewriteText(disk.readText(NOTE_PATH)) });

    await expect(app.preview.getByText('Changed')).toBeAttached();
    for (const [index, heading] of headings.entries()) {
      await expect(heading).toBeInViewport();
      await expect
        .poll(async () =>
          Math.abs((await getTop(heading)) - expectedTops[index]),
        )
        .toBeLessThan(LINE_HEIGHT);
    }
  });
}

test('follows a growing file when the reader is at its end', async ({
  app,
  disk,
}) => {
  await openAtStep(app, 300);

  for (const lastIndex of [320, 340]) {
    fs.appendFileSync(
      disk.resolvePath(NOTE_PATH),
      createSteps(lastIndex - 19, lastIndex),
    );

    for (const heading of getHeadings(app, lastIndex)) {
      await expect(heading).toBeInViewport();
    }
  }
});

test('follows a file that grows past the height of the window', async ({
  app,
  disk,
}) => {
  await app.openNote(createSteps(1, 1));
  await app.selectOption('Split');
  await expect(app.preview.getByText('Step 1')).toBeVisible();

  fs.appendFileSync(disk.resolvePath(NOTE_PATH), createSteps(2, 40));

  await expect(app.preview.getByText('Step 40')).toBeInViewport();
});

test('keeps the sort order of a table whose rows change', async ({
  app,
  disk,
}) => {
  const table = '| Count |\n| --- |\n| 10 |\n| 9 |\n| 100 |\n';
  await app.openNote(table);
  await app.selectOption('Preview');
  await app.preview.getByText('Count').click();
  await expect(app.preview.getByRole('cell')).toHaveText(['9', '10', '100']);

  disk.writeFiles({ [NOTE_PATH]: `# Results\n\n${table}| 5 |\n` });

  await expect(app.preview.getByRole('cell')).toHaveText([
    '5',
    '9',
    '10',
    '100',
  ]);
});
