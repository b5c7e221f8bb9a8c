import { test } from '@playwright/test';
import { defineSmokeTests, type BrowserEngine } from './defineSmokeTests';

test.use({ viewport: { width: 800, height: 600 } });

defineSmokeTests(
  test.extend<{ engine: BrowserEngine }>({
    engine: ({ page }, provide) =>
      provide({
        openUrl: url => page.goto(url),
        runScript: (script, argument) => page.evaluate(script, argument),
        clickElement: selector => page.locator(selector).first().click(),
        typeText: text => page.keyboard.type(text),
      }),
  }),
);
