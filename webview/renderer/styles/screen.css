/* The preview page: the document, and what only a screen needs. */
@import '../../shared/page.css';
@import './document.css';

:root {
  /* view/Viewport.ts keeps the reading position, alike in every engine. */
  overflow-anchor: none;
  overflow-x: hidden;
}

.document {
  /* The bottom padding clears the app's "Sorted by" bar. */
  padding: 16px 0 80px;
}

.chunk-group {
  padding-inline: var(--columnPadding);
  contain: content;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

a[href]:active {
  border-radius: 4px;
  background: var(--pressedLayer);
}

summary {
  padding-block: 0.5rem;
  cursor: pointer;
}

/* A wide formula scrolls. Unlike an inline block, a flex box keeps its baseline while it clips. */
.long-formula {
  display: inline-flex;
  position: relative;
  max-width: 100%;
  margin: -0.25em -2px;
  padding: 0.25em 2px;
  overflow: auto hidden;
  scrollbar-width: none;
}

/* Space for what has not loaded keeps a page of images from loading all at once. */
.diagram:empty,
p > .image:only-child:empty {
  display: block;
  height: 8rem;
  border-radius: var(--blockRadius);
  background: var(--surfaceContainerLow);
}

input:enabled,
th:has(> .sort-button) {
  cursor: pointer;
}

input:enabled:active {
  box-shadow: 0 0 0 6px var(--pressedLayer);
}

/* Touch targets that are larger than their controls. */
.footnote-mark,
.footnote-back-link {
  position: relative;
}

input:enabled::after,
.footnote-mark::after,
.footnote-back-link::after {
  content: '';
  position: absolute;
  inset: -12px -6px;
}

input:enabled::after {
  inset: -9px -12px -9px -20px;
}

/* A table with prose scrolls, rather than wrapping after every word. */
.long-cell {
  min-width: 9em;
}

.sort-button {
  padding: 0;
  border: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  cursor: inherit;
  user-select: text;
}

@media (hover: hover) {
  th:has(> .sort-button):hover {
    background-image: linear-gradient(var(--hoverLayer) 0 0);
  }
}

th:has(> .sort-button):active {
  background-image: linear-gradient(var(--pressedLayer) 0 0);
}

th[aria-sort] {
  color: var(--primary);
  white-space: nowrap;
}

th[aria-sort] > .sort-button::before {
  content: '';
  display: inline-block;
  width: 1em;
  height: 1em;
  margin-inline-end: 0.25em;
  background: currentColor;
  vertical-align: -0.125em;
  mask: var(--arrowUpIcon) center / contain no-repeat;
}

th[aria-sort='descending'] > .sort-button::before {
  rotate: 180deg;
}
