import type { Page } from '@playwright/test';
import { test as base, expect, TABLET_VIEWPORT } from '../support/fixtures';

/** Operates and observes what the dev preview has in place of the Electron shell. */
class DesktopDriver {
  /** The absolute paths shown in the file browser, oldest first. */
  readonly revealedPaths: string[] = [];

  constructor(private readonly page: Page) {
    page.on('console', message => {
      const match = /^Revealed (.*)/.exec(message.text());
      if (match) {
        this.revealedPaths.push(match[1]);
      }
    });
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Presses the window's close button. */
  async requestClose() {
    await this.page.evaluate(() => dispatchEvent(new Event('requestclose')));
  }

  async expectClosed() {
    await expect(this.page).toHaveURL('about:blank');
  }
}

export const test = base.extend<{ desktop: DesktopDriver }>({
  urlQuery: '?desktop',
  viewport: TABLET_VIEWPORT,
  hasTouch: false,
  desktop: async ({ page, context }, provide) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(new DesktopDriver(page));
  },
});

export { expect };
