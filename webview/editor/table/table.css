.cm-table {
  /* The width of the one padding space that each cell shows. */
  --spaceWidth: 0.28em;
  --cellPadding: 0.55em 0.8em;
  --cellRadius: 6px;
  --cornerRadius: calc(var(--blockRadius) - 1px);

  /* Without containment, a wide table would widen the whole document. */
  contain: inline-size;
  overflow: auto hidden;
  border: 1px solid var(--outlineVariant);
  border-radius: var(--blockRadius);
  /* A shadow marks each edge with more columns. At either end, a layer that scrolls covers it. */
  background:
    linear-gradient(var(--surface) 0 0) left / 16px no-repeat local,
    linear-gradient(var(--surface) 0 0) right / 16px no-repeat local,
    linear-gradient(to right, var(--outlineVariant), transparent) left / 12px
      no-repeat,
    linear-gradient(to left, var(--outlineVariant), transparent) right / 12px
      no-repeat;
  font-size: 0.9375em;
}

.monospace .cm-table {
  --spaceWidth: 1ch;
}

.cm-tableQuote {
  padding-left: calc(1.0625rem - 3px);
  border-left: 3px solid var(--primary);
}

.cm-tableListItem {
  padding-left: 1.5rem;
}

.cm-editor .cm-table .cm-line.cm-tableRow {
  position: relative;
  display: grid;
  padding: 0;
  border-top: 1px solid var(--outlineVariant);
  /* One right-to-left cell must not reverse the columns of its row. */
  direction: ltr;

  &.cm-tableHeader {
    border-top: none;
    background: var(--surfaceContainerLow);
  }
}

/* On the row, the weight would change the `ch` unit of the column widths. */
.cm-tableHeader > .cm-tableCell {
  font-weight: 600;
}

/* CodeMirror's caret anchors around a missing cell would each take a column. */
.cm-editor .cm-tableRow > :is(.cm-widgetBuffer, br) {
  display: none;
}

.cm-tableDelimiter {
  height: 0;
  overflow: hidden;
  visibility: hidden;
}

.cm-tableCell {
  padding: var(--cellPadding);
  white-space: pre-wrap;

  &:has(.cm-tableBorder) {
    text-indent: calc(-1 * var(--spaceWidth));
  }
}

.cm-tableCell-left {
  text-align: left;
}

.cm-tableCell-center {
  text-align: center;
}

.cm-tableCell-right {
  text-align: right;
}

.cm-tableCell-excess {
  color: var(--syntaxMarker);
}

/* With `display: none`, browsers send input to the wrong cell. */
.cm-tableSyntax,
.cm-tableSyntax * {
  color: transparent !important;
  font-size: 1px !important;
  letter-spacing: calc(-1 * var(--spaceWidth));
}

/* A tap must not land before the pipe, which is the end of the previous cell. */
.cm-tableBorder {
  position: absolute;
  pointer-events: none;
}

.cm-tablePadding {
  padding-inline-start: var(--spaceWidth);
}

.cm-focused .cm-tableActiveRow::after {
  content: '';
  position: absolute;
  grid-column: var(--activeColumn) / span 1;
  inset: 0;
  border: 2px solid var(--primary);
  border-radius: var(--outlineRadius);
  pointer-events: none;
}

.cm-tableMissingCell,
.cm-tableExit {
  border: none;
  background: none;
  color: var(--syntaxMarker);
  font: inherit;
  text-align: start;
  cursor: pointer;

  &::before {
    content: '+';
  }

  &:active {
    background: var(--surfaceContainerHigh);
  }
}

.cm-tableMissingCell {
  padding: var(--cellPadding);
}

.cm-tableExit {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border-radius: var(--blockRadius);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
