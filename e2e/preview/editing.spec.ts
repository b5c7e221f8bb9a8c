import { NOTE_PATH } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openPreview } from './previewSupport';

const TABLE = '| n |\n|---|\n| 2 |\n| 3 |\n| 1 |\n';

test.use({ urlQuery: '?desktop' });

test('toggles exactly the tapped task, however it is nested', async ({
  app,
}) => {
  const createText = (state: string) =>
    `\`\`\`\n- [ ] code\n\`\`\`\n\n- [ ] outer[^1]\n  > 1. [${state}] inner [ ]\n\n[^1]: Note\n\n    - [${state}] footnote\n`;
  await openPreview(app, createText(' '));

  await app.preview.getByRole('checkbox', { name: 'inner' }).tap();
  await app.preview.getByRole('checkbox', { name: 'footnote' }).tap();

  await app.expectFileText(createText('x'));
});

test('applies taps that come faster than the editor answers', async ({
  app,
}) => {
  await openPreview(app, '- [ ] a\n- [X] b\n- [ ] c\n');
  const checkboxes = app.preview.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(3);

  await checkboxes.evaluateAll(elements =>
    elements.forEach(element => element.click()),
  );

  await app.expectFileText('- [x] a\n- [ ] b\n- [x] c\n');
});

test('undoes a saved order in one step', async ({ app }) => {
  await app.openNote(TABLE);
  await app.selectOption('Split');
  await app.preview.getByRole('button', { name: 'n' }).tap();
  await app.getButton('Save order to document').tap();
  await expect(app.getText('Sorted by n')).toBeHidden();

  await app.editor.press('ControlOrMeta+z');

  await expect(app.preview.getByRole('cell')).toHaveText(['2', '3', '1']);
});

test('cycles a column through ascending, descending and none from the keyboard', async ({
  app,
}) => {
  await openPreview(app, TABLE);
  await app.preview.getByRole('button', { name: 'n' }).focus();

  for (const expectedTexts of ['123', '321', '231']) {
    await app.page.keyboard.press('Enter');
    await expect(app.preview.getByRole('cell')).toHaveText([...expectedTexts]);
  }
});

test('table-cjk-width: saving the order swaps the rows byte for byte', async ({
  app,
}) => {
  await openPreview(
    app,
    '| 都市 | n |\n| ---- | - |\n| 京都 | 2 |\n| Oslo | 1 |\n',
  );

  await app.preview.getByRole('button', { name: 'n' }).tap();
  await app.getButton('Save order to document').tap();

  await app.expectFileText(
    '| 都市 | n |\n| ---- | - |\n| Oslo | 1 |\n| 京都 | 2 |\n',
  );
});

test('keeps a sort on its table after a reload', async ({ app, disk }) => {
  await openPreview(app, TABLE);
  await app.preview.getByRole('button', { name: 'n' }).tap();

  disk.writeFiles({
    [NOTE_PATH]: `| m |\n|-|\n| 9 |\n| 8 |\n\n${TABLE}| 0 |\n`,
  });

  await expect(app.preview.getByRole('cell')).toHaveText([...'980123']);
});

test('keeps a section open when a task inside it is toggled', async ({
  app,
}) => {
  await openPreview(
    app,
    '<details><summary>More</summary>\n\n- [ ] a\n\n</details>\n',
  );
  await app.preview.getByText('More').tap();

  await app.preview.getByRole('checkbox').tap();

  await expect(app.preview.locator('.task-checked')).toBeVisible();
});
