import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

// axe-core does not see that a wide table is inside the editor, where it scrolls with the caret.
const EDITABLE_SCROLL_REGION =
  /^scrollable-region-focusable: <div [^>]*\bcm-table\b/;

/** Saves a picture of the current state to build/screenshots, and checks the state with axe-core. */
export async function captureState(page: Page, stateName: string) {
  await page.mouse.move(0, 0);
  await Promise.all(
    page.frames().map(frame => frame.evaluate(() => document.fonts.ready)),
  );
  const variant = test.info().project.name.replace('screens-', '');
  await page.screenshot({
    path: `build/screenshots/${variant}/${stateName}.png`,
  });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
    .filter(violation => !EDITABLE_SCROLL_REGION.test(violation));
  expect.soft(seriousViolations, stateName).toEqual([]);
}
