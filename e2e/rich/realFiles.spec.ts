import type { Page } from '@playwright/test';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  createBridge,
  PAGE_READY_MESSAGE,
} from '../../src/bridge/createBridge';
import type { EditorPageApi } from '../../src/bridge/editorApi';
import { expect, test, TABLET_VIEWPORT } from '../support/fixtures';

const FILE_COUNT = 200;
const LINES_PER_SCREEN = 200;

test.use({ viewport: { ...TABLET_VIEWPORT, height: 4000 } });

function readPackageReadmes() {
  return fs
    .readdirSync('node_modules')
    .map(name => `node_modules/${name}/README.md`)
    .filter(filePath => fs.existsSync(filePath))
    .slice(0, FILE_COUNT)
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
  return editor;
}

test('200 READMEs show in both modes with no exception and no change', async ({
  page,
}) => {
  test.slow();
  const snapshots = readPackageReadmes();
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  // CodeMirror catches and logs the exceptions of its plugins.
  page.on('console', message => errors.push(message.text()));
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

  expect(snapshots).toHaveLength(FILE_COUNT);
  expect(errors).toEqual([]);
});
