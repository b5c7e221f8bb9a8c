import { test } from '@playwright/test';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { DriverService } from 'selenium-webdriver/remote';
import { defineSmokeTests, type BrowserEngine } from './defineSmokeTests';

defineSmokeTests(
  test.extend<object, { driverCommand: string; engine: BrowserEngine }>({
    driverCommand: ['WebKitWebDriver', { scope: 'worker' }],
    engine: [
      async ({ driverCommand }, provide) => {
        const port = await findFreePort('127.0.0.1');
        const service = new DriverService(driverCommand, {
          hostname: '127.0.0.1',
          port,
          args: [`--port=${port}`],
        });
        const driver = await new Builder()
          .usingServer(await service.start())
          .withCapabilities({ browserName: 'MiniBrowser' })
          .build();
        await provide({
          openUrl: url => driver.get(url),
          runScript: (script, argument = null) =>
            driver.executeScript(script, argument),
          clickElement: selector =>
            driver.findElement({ css: selector }).click(),
          typeText: text => driver.actions().sendKeys(text).perform(),
        });
        await driver.quit();
        await service.kill();
      },
      { scope: 'worker' },
    ],
  }),
);
