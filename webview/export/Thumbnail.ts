import pTimeout from 'p-timeout';
import type { ExportOptions } from '../../src/export/model';
import {
  getPageLayout,
  PAGE_NUMBER_FONT_SIZE,
} from '../../src/export/pageLayout';
import { lightPalette } from '../../src/theme/palette';
import { createElement } from '../content/createElement';

/** More characters, and more blocks or table rows, than fit on a page with any options. */
export const MAX_PAGE_TEXT_LENGTH = 12_000;
const MAX_PAGE_BLOCK_COUNT = 80;
/** In CSS pixels, around the paper. */
const PAPER_INSET = 14;
/** A page that is scrolled out of view gets no animation frames. */
const PAINT_TIMEOUT_MS = 100;

function copyFirstBlocks(rendering: HTMLElement): HTMLElement {
  const copy = document.importNode(rendering, false);
  for (const chunk of [...rendering.children].slice(0, MAX_PAGE_BLOCK_COUNT)) {
    copy.append(chunk.cloneNode(true));
  }
  copy
    .querySelectorAll(`tr:nth-child(n + ${MAX_PAGE_BLOCK_COUNT})`)
    .forEach(row => row.remove());
  return copy;
}

/** The first page at its real size, scaled down to fit the window. */
export class Thumbnail {
  private readonly content = createElement('div', 'paper-content');
  private readonly footer = createElement('div', 'paper-footer');
  private readonly paper = createElement(
    'div',
    'paper',
    this.content,
    this.footer,
  );

  constructor() {
    this.paper.inert = true;
    this.paper.style.background = lightPalette.surface;
    this.paper.style.setProperty('--shadow', lightPalette.shadow);
    this.footer.style.color = lightPalette.onSurfaceVariant;
    this.footer.style.fontSize = `${PAGE_NUMBER_FONT_SIZE}pt`;
    document.body.append(this.paper);
    window.addEventListener('resize', () => this.updateScale());
  }

  setOptions(options: ExportOptions): void {
    const { width, height, margins } = getPageLayout(options);
    this.paper.style.width = `${width}pt`;
    this.paper.style.height = `${height}pt`;
    this.content.style.margin = `${margins.top}pt 0 0 ${margins.left}pt`;
    this.footer.style.lineHeight = `${margins.bottom}pt`;
    this.footer.textContent = options.pageNumbers ? '1' : '';
    this.updateScale();
  }

  showDocument(rendering: HTMLElement): void {
    this.content.replaceChildren(copyFirstBlocks(rendering));
  }

  waitForPaint(): Promise<void> {
    const paint = new Promise<void>(resolve => {
      requestAnimationFrame(() => setTimeout(resolve));
    });
    return pTimeout(paint, { milliseconds: PAINT_TIMEOUT_MS, message: false });
  }

  private updateScale(): void {
    const scale = Math.min(
      (window.innerWidth - 2 * PAPER_INSET) / this.paper.offsetWidth,
      (window.innerHeight - 2 * PAPER_INSET) / this.paper.offsetHeight,
    );
    this.paper.style.scale = String(scale);
  }
}
