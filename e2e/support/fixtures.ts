import { test as base, expect } from '@playwright/test';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startPreviewServer } from '../../dev/server/previewServer';
import { AppDriver } from './AppDriver';
import { TestDisk } from './TestDisk';

export const TABLET_VIEWPORT = { width: 1280, height: 800 };

export const test = base.extend<
  { disk: TestDisk; app: AppDriver; urlQuery: string },
  { server: { url: string; disk: TestDisk } }
>({
  urlQuery: ['', { option: true }],
  server: [
    async ({ browserName }, provide) => {
      const disk = new TestDisk(
        fs.mkdtempSync(path.join(os.tmpdir(), `birchmark-${browserName}-`)),
      );
      const server = await startPreviewServer(disk.rootDirectory);
      await provide({ url: server.url, disk });
      await server.close();
      disk.deleteAllEntries();
      disk.deleteEntry('');
    },
    { scope: 'worker' },
  ],
  disk: async ({ server }, provide) => {
    server.disk.deleteAllEntries();
    await provide(server.disk);
  },
  app: async ({ page, disk, server, urlQuery }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new AppDriver(page, disk, `${server.url}/${urlQuery}`));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
