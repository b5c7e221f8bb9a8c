import type { Page } from '@playwright/test';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  createBridge,
  PAGE_READY_MESSAGE,
} from '../../src/bridge/createBridge';
import type { EditorPageApi } from '../../src/bridge/editorApi';
import type { RendererPageApi } from '../../src/bridge/rendererApi';
import { expect, test } from '../support/fixtures';

const FILE_COUNT = 200;
const BATCH_SIZE = 25;
const LINE_STEPS = { rich: 75, plain: 500, preview: 500 };
const PAGES_URL = pathToFileURL('build/pages').href;

function readPackageReadmes(startIndex) {
  return fs
    .readdirSync('node_modules')
    .map(name => `node_modules/${name}/README.md`)
    .filter(filePath => fs.existsSync(filePath))
    .slice(startIndex, startIndex + BATCH_SIZE)
    .map(filePath => ({
      documentId: filePath,
      revision: 0,
      text: fs.readFileSync(filePath, 'utf8').replace(/\r\n?/g, '\n'),
    }));
}

/** Gives the test the app's role towards a page that is loaded alone, as in a phone's WebView. */
async function connectToPage(page: Page) {
  const bridge = createBridge<EditorPageApi & RendererPageApi>(
    {
      readImage: () => ({ failure: 'Image not found' }),
      reportCounts: () => {},
      reportFindStatus: () => {},
      reportFormatState: () => {},
      reportScroll: () => {},
      reportTableSort: () => {},
    },
    message => page.evaluate(data => window.postMessage(data, '*'), message),
  );
  await page.exposeFunction('postToApp', message => {
    if (message !== PAGE_READY_MESSAGE) {
      bridge.receiveMessage(message);
    }
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: postToApp }',
  );
  return bridge;
}

async function loadPage(page: Page, pageName) {
  await page.goto(`${PAGES_URL}/${pageName}.html`);
  // Layout is under test. Painting would take most of the time.
  await page.addStyleTag({ content: 'body { visibility: hidden }' });
}

/** Returns a live list of the page's exceptions, warnings and network requests. */
function collectFaults(page: Page) {
  const faults = [];
  page.on('pageerror', error => faults.push(error));
  // CodeMirror logs the exceptions of its plugins, and warns of a viewport that keeps moving.
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      faults.push(message.text());
    }
  });
  page.on('request', request => {
    if (!request.url().startsWith(PAGES_URL)) {
      faults.push(request.url());
    }
  });
  return faults;
}

async function scrollThrough(page: Page, bridge, text, lineStep) {
  const lineCount = text.split('\n').length;
  for (let line = 1; line <= lineCount; line += lineStep) {
    await bridge.request('scrollToLine', line);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

for (let startIndex = 0; startIndex < FILE_COUNT; startIndex += BATCH_SIZE) {
  test(`READMEs ${startIndex + 1} to ${startIndex + BATCH_SIZE} show in both modes and the preview with no fault and no change`, async ({
    page,
  }) => {
    const snapshots = readPackageReadmes(startIndex);
    const faults = collectFaults(page);
    const bridge = await connectToPage(page);

    await loadPage(page, 'editor');
    for (const snapshot of snapshots) {
      bridge.notify('loadDocument', snapshot);
      for (const mode of ['rich', 'plain'] as const) {
        bridge.notify('setMode', mode);
        await scrollThrough(page, bridge, snapshot.text, LINE_STEPS[mode]);
      }
      expect(
        await bridge.request('getNewerSnapshot', { ...snapshot, revision: -1 }),
      ).toEqual(snapshot);
    }
    await loadPage(page, 'renderer');
    for (const snapshot of snapshots) {
      await bridge.request('renderDocument', snapshot, null);
      await scrollThrough(page, bridge, snapshot.text, LINE_STEPS.preview);
    }

    expect(snapshots).toHaveLength(BATCH_SIZE);
    expect(faults).toEqual([]);
  });
}
