import type { HLJSApi } from 'highlight.js';
import type katex from 'katex';
import type { Mermaid } from 'mermaid';
import type { BundledDocumentName } from '../../src/bridge/bundledDocumentApi';

declare global {
  // A classic script has no exports, so each script in webview/libraries sets one of these.
  interface Window {
    katexLibrary?: typeof katex;
    mermaidLibrary?: Mermaid;
    highlightLibrary?: HLJSApi;
    documentsLibrary?: Record<BundledDocumentName, string>;
  }
}

const fileNamesByLibrary = {
  katexLibrary: ['katex.css', 'katex.js'],
  mermaidLibrary: ['mermaid.js'],
  highlightLibrary: ['highlight.js'],
  documentsLibrary: ['documents.js'],
};

type Libraries = Required<Pick<Window, keyof typeof fileNamesByLibrary>>;

const requests = new Map<keyof Libraries, Promise<void>>();

async function loadFiles(fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    const element = fileName.endsWith('.css')
      ? Object.assign(document.createElement('link'), {
          rel: 'stylesheet',
          href: fileName,
        })
      : Object.assign(document.createElement('script'), { src: fileName });
    await new Promise((resolve, reject) => {
      element.onload = resolve;
      element.onerror = () =>
        reject(new Error(`loadFiles failed: fileName=${fileName}`));
      document.head.append(element);
    });
  }
}

/** Loads a library once. After that it is also available without waiting, as `window[name]`. */
export async function loadLibrary<Name extends keyof Libraries>(
  name: Name,
): Promise<Libraries[Name]> {
  const request = requests.get(name) ?? loadFiles(fileNamesByLibrary[name]);
  requests.set(name, request);
  await request;
  return window[name] as Libraries[Name];
}
