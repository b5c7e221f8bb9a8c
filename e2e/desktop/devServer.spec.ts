import { decode, encode } from '@msgpack/msgpack';
import { expect, test } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';
import { createServer, mergeConfig } from 'vite';
import { createDevServerPlugin } from '../../dev/server/devServerPlugin';
import { createViteConfig } from '../../dev/server/viteConfig';
import { TestDisk } from '../support/TestDisk';

const SECRET_TEXT = 'secret text';

let disk: TestDisk;
let server;
let ownOrigin: string;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  // Inside the project, like the default dev root.
  disk = new TestDisk(fs.mkdtempSync(path.resolve('build/dev-server-')));
  disk.writeFiles({
    'root/Notes/a.md': SECRET_TEXT,
    'outside/a.md': SECRET_TEXT,
    'outside/a.html': SECRET_TEXT,
  });
  fs.symlinkSync('../../outside', disk.resolvePath('root/Notes/link'));
  fs.symlinkSync('../outside', disk.resolvePath('root/Linked'));
  server = await createServer(
    mergeConfig(
      createViteConfig('development', [
        createDevServerPlugin(disk.resolvePath('root')),
      ]),
      {
        cacheDir: '../build/vite-test-cache',
        logLevel: 'silent',
        server: { port: 0 },
      },
    ),
  );
  await server.listen();
  ownOrigin = new URL(server.resolvedUrls.local[0]).origin;
});

test.afterAll(async () => {
  await server.close();
  disk.deleteEntry('');
});

function requestFile(
  accessGrant: string,
  filePath: string,
  headers = { origin: ownOrigin },
) {
  return fetch(`${ownOrigin}/api/readFile`, {
    method: 'POST',
    headers,
    body: encode({
      method: 'readFile',
      args: [{ accessGrant, path: filePath }, 100],
    }),
  });
}

test('serves the app', async ({ page }) => {
  const failedUrls = [];
  page.on(
    'response',
    response => response.status() >= 400 && failedUrls.push(response.url()),
  );

  await page.goto(ownOrigin);

  await page.getByRole('button', { name: 'Add a folder' }).waitFor();
  expect(failedUrls).toEqual([]);
});

test('answers its own origin', async () => {
  const response = await requestFile('Notes', 'a.md');

  const { value } = decode(await response.arrayBuffer());
  expect(Buffer.from(value).toString()).toBe(SECRET_TEXT);
});

for (const headers of [
  { origin: 'https://example.test' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  {},
]) {
  test(`rejects a file request with the origin ${headers.origin}`, async () => {
    expect((await requestFile('Notes', 'a.md', headers)).status).toBe(403);
  });
}

test('rejects a window session for another origin', async () => {
  const response = await fetch(`${ownOrigin}/api/windows/1/events`, {
    method: 'POST',
    headers: { origin: 'https://example.test' },
  });

  expect(response.status).toBe(403);
});

for (const [accessGrant, filePath] of [
  ['Notes', '../../outside/a.md'],
  ['Notes', 'link/a.md'],
  ['../outside', 'a.md'],
  ['Linked', 'a.md'],
]) {
  test(`denies ${filePath} under the grant ${accessGrant}`, async () => {
    const response = await requestFile(accessGrant, filePath);

    expect(decode(await response.arrayBuffer())).toMatchObject({
      errorCode: 'permissionDenied',
    });
  });
}

for (const filePath of [
  'root/Notes/a.md',
  'root/Notes/link/a.md',
  'outside/a.md',
  'outside/a.html',
]) {
  test(`serves ${filePath} on none of the static routes`, async () => {
    const absolutePath = disk.resolvePath(filePath);
    const routes = [
      `/@fs${absolutePath}`,
      `/@fs${absolutePath}?raw`,
      `/@fs${absolutePath}?import&raw`,
      `/@id/${absolutePath}?import&raw`,
      `${absolutePath}?import&raw`,
      `/${encodeURIComponent(path.relative('dev', absolutePath))}`,
      `/pages/${encodeURIComponent(path.relative('build/pages', absolutePath))}`,
    ];

    for (const route of routes) {
      const response = await fetch(ownOrigin + route);
      expect(await response.text(), route).not.toContain(SECRET_TEXT);
    }
  });
}

test('has no route that opens an editor', async () => {
  expect((await fetch(`${ownOrigin}/__open-in-editor`)).status).toBe(404);
});
