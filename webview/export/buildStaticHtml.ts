import katexCss from 'katex/dist/katex.css?inline';
import type { ExportOptions } from '../../src/export/model';
import { createElement } from '../content/createElement';
import fontsCss from '../shared/fonts.css?inline';
import { fitContent } from './fitContent';
import { getRootStyle } from './getRootStyle';
import printCss from './print.css?inline';
import { removeUnusedFonts } from './removeUnusedFonts';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; base-uri 'none'; form-action 'none'";

/** Returns the blocks that need no layout: they have nothing to fit, and the fonts of an earlier block. */
function listRedundantChunks(element: HTMLElement): Element[] {
  const structures = new Set<string>();
  return [...element.children].filter(chunk => {
    const structure = [chunk, ...chunk.querySelectorAll('*')]
      .map(
        node =>
          `${node.tagName} ${node.classList.value} ${node.childNodes.length}`,
      )
      .join();
    const isRepeated = structures.has(structure);
    structures.add(structure);
    return isRepeated && !chunk.querySelector('table, .katex');
  });
}

/** Lays out a copy of `rendering` out of sight, which also loads the fonts that it needs. */
async function createFittedCopy(rendering: HTMLElement): Promise<HTMLElement> {
  const copy = document.importNode(rendering, true);
  const redundantChunks = listRedundantChunks(copy);
  redundantChunks.forEach(chunk => chunk.setAttribute('hidden', ''));
  const container = createElement('div', 'measurement-container', copy);
  document.body.append(container);
  // Reading a size forces the layout that `fonts.ready` depends on.
  const maxHeight = container.offsetHeight;
  await document.fonts.ready;
  fitContent(copy, maxHeight);
  container.remove();
  redundantChunks.forEach(chunk => chunk.removeAttribute('hidden'));
  return copy;
}

/** Resolves to a document that has no script and loads nothing. */
export async function buildStaticHtml(
  rendering: HTMLElement,
  title: string,
  options: ExportOptions,
): Promise<string> {
  const rootStyle = getRootStyle(options);
  document.documentElement.style.cssText = rootStyle;
  const content = await createFittedCopy(rendering);
  const libraryCss = content.querySelector('.katex')
    ? fontsCss + katexCss
    : fontsCss;

  return `<!doctype html>
<html lang="en" style="${rootStyle}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
${createElement('title', '', title).outerHTML}
<style>${removeUnusedFonts(libraryCss, content.textContent)}${printCss}</style>
</head>
<body>${content.outerHTML}</body>
</html>`;
}
