import { expect } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { PAGES_DIRECTORY } from '../../scripts/pageBuild';
import { createBridge } from '../../src/bridge/createBridge';
import { applyTextChanges } from '../../src/text/textChange';
import { lightPalette } from '../../src/theme/palette';

/** What the smoke tests need from a browser. */
export interface BrowserEngine {
  openUrl: (url: string) => Promise<unknown>;
  runScript: (
    script: (argument) => unknown,
    argument?: unknown,
  ) => Promise<unknown>;
  clickElement: (selector: string) => Promise<unknown>;
  typeText: (text: string) => Promise<unknown>;
}

const IMAGE = {
  mimeType: 'image/svg+xml',
  base64: btoa(
    '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>',
  ),
};

/** Loads a built page from file:// and talks to it through the calls that react-native-webview uses. */
async function openPage(
  engine: BrowserEngine,
  pageName: string,
  hostMethods = {},
) {
  await engine.openUrl(
    pathToFileURL(path.resolve(PAGES_DIRECTORY, `${pageName}.html`)).href,
  );
  await engine.runScript(() => {
    window.postedMessages = [];
    window.ReactNativeWebView = {
      postMessage: message => window.postedMessages.push(message),
    };
  });

  const outgoingMessages = [];
  const host = new Proxy(hostMethods, {
    get: (methods, name) => methods[name] ?? (() => null),
  });
  const bridge = createBridge(host, message => outgoingMessages.push(message));
  bridge.notify('setAppearance', {
    palette: lightPalette,
    isDark: false,
    isWideLayout: false,
    fontSize: 16,
    monospace: false,
  });

  async function exchangeMessages() {
    const incomingMessages = await engine.runScript(messages => {
      messages.forEach(data =>
        window.dispatchEvent(new MessageEvent('message', { data })),
      );
      return window.postedMessages.splice(0);
    }, outgoingMessages.splice(0));
    incomingMessages.forEach(bridge.receiveMessage);
  }

  function pollValue(readValue) {
    return expect.poll(() => exchangeMessages().then(readValue), {
      intervals: [50],
      timeout: 40_000,
    });
  }

  function pollElement(selector: string, property = 'textContent') {
    return pollValue(() =>
      engine.runScript(
        ([query, name]) => document.querySelector(query)?.[name] ?? '',
        [selector, property],
      ),
    );
  }

  return { bridge, pollValue, pollElement };
}

/** `test` has an `engine` fixture. */
export function defineSmokeTests(test) {
  test('the renderer page loads its libraries and images from file://', async ({
    engine,
  }) => {
    const text =
      '$$E=mc^2$$\n\n```js\nconst a = 1;\n```\n\n![](a.svg)\n\n```mermaid\nflowchart LR\n  Soak --> Boil\n```\n';
    const { bridge, pollElement } = await openPage(engine, 'renderer', {
      readImage: () => IMAGE,
    });

    bridge.notify(
      'renderDocument',
      { documentId: 'smoke', revision: 0, text },
      1,
    );

    await pollElement('.katex').toContain('E=mc');
    await pollElement('.hljs-keyword').toBe('const');
    await pollElement('img', 'naturalWidth').toBe(40);
    await pollElement('.diagram svg').toContain('Boil');
  });

  test('the editor page edits a table cell from file://', async ({
    engine,
  }) => {
    let text = 'Costs\n\n| Item | Where |\n| --- | --- |\n| Ferry | Reine |\n';
    const { bridge, pollElement, pollValue } = await openPage(
      engine,
      'editor',
      {
        reportEdit: ({ changes }) => (text = applyTextChanges(text, changes)),
      },
    );
    const firstBodyCell = '.cm-tableRow:not(.cm-tableHeader) .cm-tableCell';
    bridge.notify('setMode', 'rich');
    bridge.notify('loadDocument', { documentId: 'smoke', revision: 0, text });
    await pollElement(firstBodyCell).toContain('Ferry');

    await engine.clickElement(firstBodyCell);
    await engine.typeText('boat');

    await pollValue(() => text).toBe(
      'Costs\n\n| Item | Where |\n| --- | --- |\n| Ferryboat | Reine |\n',
    );
  });
}
