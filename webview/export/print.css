/* The preview's document, and what only paper needs. getRootStyle.ts gives the page's size. */
@import '../shared/page.css';
@import '../renderer/styles/document.css';

:root {
  /* Leaves room for a heading above the figure. */
  --maxFigureHeight: calc(var(--contentHeight) - 5rem);

  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.document {
  /* WebKit scales a page to the width of its content, so this also fixes the size of a point. */
  width: var(--contentWidth);
  color: var(--onSurface);
  /* Glyphs that are snapped to screen pixels are unevenly spaced on paper. */
  text-rendering: geometricPrecision;
}

.inactive-link {
  color: var(--primary);
  text-decoration-line: underline;
  text-decoration-thickness: 1px;
  text-underline-offset: 0.15em;
}

/* Page breaks */

:is(h1, h2, h3, h4, h5, h6),
summary,
dt,
thead,
.markdown-alert > :first-child {
  break-inside: avoid;
  break-after: avoid;
}

tr,
.first-footnote,
img,
.math-display,
.diagram,
.notice {
  break-inside: avoid;
}

/* Paper cannot scroll, so wide content wraps here or is scaled by fitContent.ts. */

pre,
.code-block,
.front-matter,
.table-frame,
.math-display,
.diagram {
  overflow: visible;
  box-decoration-break: clone;
}

pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.long-word-cell {
  min-width: 8em;
  overflow-wrap: anywhere;
}

.math-display .katex-display > .katex {
  white-space: normal;
}

/* An equation number would overlap the last line of a wrapped formula. */
.math-display .katex-display > .katex > .katex-html > .katex-tag {
  position: static;
  float: right;
}

.image img,
.document .diagram > svg {
  min-width: 0;
  max-height: var(--maxFigureHeight);
}

/* The frame no longer clips the header's background to its corners. */
table > :first-child > :first-child > th:first-child {
  border-start-start-radius: calc(var(--blockRadius) - 1px);
}

table > :first-child > :first-child > th:last-child {
  border-start-end-radius: calc(var(--blockRadius) - 1px);
}

/* Some PDF readers draw a hairline where a fill meets the edge of its mask. */
.notice::before,
.markdown-alert > :first-child::before,
input:checked::before {
  box-sizing: border-box;
  border: 1px solid transparent;
  background-clip: padding-box;
}
