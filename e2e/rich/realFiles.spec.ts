import type { Page } from '@playwright/test';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  createBridge,
  PAGE_READY_MESSAGE,
} from '../../src/bridge/createBridge';
import type { EditorPageApi } from '../../src/bridge/editorApi';
import { expect, test } from '../support/fixtures';

const FILE_COUNT = 200;
const BATCH_SIZE = 25;
const LINES_PER_SCREEN = 150;

test.use({ viewport: { width: 760, height: 2000 } });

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

/** Loads the editor page alone, as a phone's WebView does, with the test in the app's role. */
async function connectToEditorPage(page: Page) {
  const editor = createBridge<EditorPageApi>(
    {
      readImage: () => ({ failure: 'Image not found' }),
      reportCounts: () => {},
      reportFindStatus: () => {},
      reportFormatState: () => {},
      reportScroll: () => {},
    },
    message => page.evaluate(data => window.postMessage(data, '*'), message),
  );
  await page.exposeFunction('postToApp', message => {
    if (message !== PAGE_READY_MESSAGE) {
      editor.receiveMessage(message);
    }
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: postToApp }',
  );
  await page.goto(pathToFileURL('build/pages/editor.html').href);
  // Layout is under test. Painting would take most of the time.
  await page.addStyleTag({ content: 'body { visibility: hidden }' });
  return editor;
}

for (let startIndex = 0; startIndex < FILE_COUNT; startIndex += BATCH_SIZE) {
  test(`READMEs ${startIndex + 1} to ${startIndex + BATCH_SIZE} show in both modes with no exception and no change`, async ({
    page,
  }) => {
    const snapshots = readPackageReadmes(startIndex);
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    // CodeMirror catches and logs the exceptions of its plugins.
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    const editor = await connectToEditorPage(page);

    for (const snapshot of snapshots) {
      editor.notify('loadDocument', snapshot);
      const lineCount = snapshot.text.split('\n').length;
      for (const mode of ['rich', 'plain'] as const) {
        editor.notify('setMode', mode);
        for (let line = 1; line <= lineCount; line += LINES_PER_SCREEN) {
          await editor.request('scrollToLine', line);
          await page.evaluate(() => new Promise(requestAnimationFrame));
        }
      }
      expect(
        await editor.request('getNewerSnapshot', { ...snapshot, revision: -1 }),
      ).toEqual(snapshot);
    }

    expect(snapshots).toHaveLength(BATCH_SIZE);
    expect(errors).toEqual([]);
  });
}
