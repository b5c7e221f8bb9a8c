import type { PageLayout } from '../services/PdfService';

/** Adds `layout` as an `@page` rule, for the PDF engines that are based on Chromium. */
export function addPageRule(
  html: string,
  { width, height, margins }: PageLayout,
): string {
  const { top, right, bottom, left } = margins;
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
