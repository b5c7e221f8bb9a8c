import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect } from '../support/fixtures';
import { createDiagram, openPreview } from './previewSupport';

const test = base.extend({
  /** A loopback server that logs the path of each request. */
  loggingServer: async ({ app }, provide) => {
    const requestedPaths = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    });
    const { hostname } = new URL(app.url);
    await once(server.listen(0, hostname), 'listening');
    await provide({
      url: `http://${hostname}:${server.address().port}`,
      requestedPaths,
    });
    server.close();
  },
});

test('a document causes no request', async ({
  app,
  page,
  loggingServer: { url, requestedPaths },
}) => {
  // The content security policy is the second line of defense, and reports what reaches it.
  const blockedRequests = [];
  page.on('console', message => {
    if (message.text().includes(url)) {
      blockedRequests.push(message.text());
    }
  });
  const blocks = [
    `![](${url}/markdown.png)`,
    `<picture><source srcset="${url}/source.png"><img src="${url}/img.png" srcset="${url}/srcset.png 2x"></picture>`,
    `<link rel="stylesheet" href="${url}/link.css"><link rel="prefetch" href="${url}/prefetch">`,
    `<style>@import "${url}/import.css";</style>`,
    `<p style="background: url(${url}/style.png)">Styled</p>`,
    `<table background="${url}/table.png"><tr><td>Cell</td></tr></table>`,
    `<video src="${url}/video" poster="${url}/poster.png"></video><audio src="${url}/audio"></audio>`,
    `<iframe src="${url}/frame"></iframe><object data="${url}/object"></object><input type="image" src="${url}/input.png">`,
    `<svg><image href="${url}/svg.png"/></svg>`,
    `<meta http-equiv="refresh" content="0; url=${url}/refresh">`,
    `<script src="${url}/script.js"></script>`,
    `$\\includegraphics{${url}/math.png}$ ![Local](local.svg)`,
    createDiagram(`flowchart LR\n  Start --> B@{ img: "${url}/diagram.png" }`),
  ];

  await openPreview(app, blocks.join('\n\n'), {
    'Notes/local.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><image href="${url}/nested.png"/></svg>`,
  });
  await expect(
    app.preview.getByText("Remote images aren't loaded"),
  ).toHaveCount(2);
  await expect(app.preview.locator('.katex, img, .diagram svg')).toHaveCount(3);
  await page.request.get(`${url}/end-of-test`);

  expect(requestedPaths).toEqual(['/end-of-test']);
  expect(blockedRequests).toEqual([]);
});

test('a document runs no script', async ({ app }) => {
  const script = "document.title='changed'";
  const blocks = [
    `<script>${script}</script>`,
    `<img src="missing.png" onerror="${script}">`,
    `<a href="javascript:${script}" onclick="${script}">Trigger</a>`,
    `<details ontoggle="${script}"><summary>Trigger</summary></details>`,
    createDiagram(
      `flowchart LR\n  Trigger\n  click Trigger "javascript:${script}"`,
    ),
  ];
  await openPreview(app, blocks.join('\n\n'));
  const triggers = app.preview.getByText('Trigger', { exact: true });
  await expect(triggers).toHaveCount(3);

  for (const trigger of await triggers.all()) {
    await trigger.click();
  }

  expect(await triggers.first().evaluate(() => document.title)).toBe(
    'Markdown preview',
  );
});
