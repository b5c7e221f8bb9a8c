import { NOTE_PATH } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { MODES, scrollToMiddle, selectMode } from './editorDriver';

for (const mode of MODES) {
  test(`large-file-typing: 50 characters typed into 1 MB are saved in order in ${mode} mode`, async ({
    app,
    disk,
    page,
  }) => {
    const text = Array.from(
      { length: 15_000 },
      (_entry, index) =>
        `Entry ${index}: a **short** remark with \`code\` and a [link](a.md).\n\n`,
    ).join('');
    const typedText = 'abcdefghijklmnopqrstuvwxyABCDEFGHIJKLMNOPQRSTUVWXY';
    await app.openNote(text);
    await selectMode(app, mode);
    await scrollToMiddle(app);

    await app.editorFrame.locator('.cm-scroller').click();
    await page.keyboard.type(typedText);

    await expect
      .poll(() => disk.readText(NOTE_PATH).indexOf(typedText))
      .toBeGreaterThan(text.length / 3);
    expect(disk.readText(NOTE_PATH).replace(typedText, '') === text).toBe(true);
  });
}

for (const [name, text] of Object.entries({
  'a 1 MB line': 'A **bold** [link](a.md), '.repeat(40_000),
  '1,000 nested quotes': `${'> '.repeat(1000)}deep`,
  '200 diagrams': '```mermaid\nflowchart LR\n  A --> B\n```\n\n'.repeat(200),
})) {
  test(`a file with ${name} can be edited`, async ({ app, disk }) => {
    await app.openNote(text);

    await app.typeAtEnd('end');

    await expect
      .poll(() => disk.readText(NOTE_PATH) === `${text}end`)
      .toBe(true);
  });
}
