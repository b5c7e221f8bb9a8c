import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';

export const MODES = ['Rich', 'Plain'];

export async function selectMode(app: AppDriver, mode: string) {
  await app.selectOption(mode);
  await expect(app.editorFrame.locator('.cm-rich')).toHaveCount(
    mode === 'Rich' ? 1 : 0,
  );
}

export function getLine(app: AppDriver, text: string | RegExp) {
  return app.editor.locator('.cm-line', { hasText: text });
}

/** Returns the distance from the editor's top edge to `locator`. */
export function getTop(locator: Locator) {
  return locator.evaluate(element => element.getBoundingClientRect().top);
}

/** Shows each of `drafts` in one IME composition. The returned function commits it. */
export async function startComposition(page: Page, drafts: string[]) {
  const session = await page.context().newCDPSession(page);
  for (const text of drafts) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  return (text: string) => session.send('Input.insertText', { text });
}

export async function scrollToMiddle(app: AppDriver) {
  await app.editorFrame.locator('.cm-scroller').evaluate(async scroller => {
    scroller.scrollTop = scroller.scrollHeight / 2;
    await new Promise(resolve =>
      scroller.addEventListener('scrollend', resolve),
    );
  });
}
