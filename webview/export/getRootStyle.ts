import type { ExportOptions } from '../../src/export/model';
import { getPageLayout } from '../../src/export/pageLayout';

/** Returns the declarations that print.css needs on the root element. */
export function getRootStyle(options: ExportOptions): string {
  const { width, height, margins } = getPageLayout(options);
  // Rounded down, because an engine rounds the page size and shrinks content that is any wider.
  const contentWidth = Math.floor(width - margins.left - margins.right);
  const contentHeight = Math.floor(height - margins.top - margins.bottom);
  return `font-size: ${options.fontSize}pt; --contentWidth: ${contentWidth}pt; --contentHeight: ${contentHeight}pt`;
}
