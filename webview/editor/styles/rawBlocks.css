.cm-rich .cm-line {
  &.cm-raw {
    padding-inline: 0.875rem;
    background: var(--surfaceContainerLow);
    color: var(--onSurface);
    font-family: var(--codeFont);
    font-size: 0.8125rem;
    line-height: 1.75;
  }

  &.cm-raw-first {
    position: relative;
    padding-top: 0.75rem;
    border-start-start-radius: var(--blockRadius);
    border-start-end-radius: var(--blockRadius);
  }

  &.cm-raw-first:not([data-label='']) {
    padding-inline-end: 5rem;
  }

  &.cm-raw-last {
    padding-bottom: 0.75rem;
    border-end-start-radius: var(--blockRadius);
    border-end-end-radius: var(--blockRadius);
  }

  /* A fence keeps its height while it is hidden, and serves as the block's padding. */
  &.cm-fence {
    padding-block: 0.125rem;
    font-size: 0.75rem;
    line-height: 1.125rem;
  }

  &.cm-fence.cm-raw-first {
    padding-block: 0.375rem 0;
  }
}

.cm-raw-first::after {
  content: attr(data-label);
  position: absolute;
  inset-block-start: 0.5rem;
  inset-inline-end: 0.75rem;
  color: var(--onSurfaceVariant);
  font: 0.75rem / 1.125rem var(--textFont);
  pointer-events: none;
}

/* Inline, because only a state field could add a block, and that would cover the whole document. */
.cm-blockPreview {
  display: inline-block;
  box-sizing: border-box;
  width: 100%;
  min-height: 3rem;
  margin-top: 0.5rem;
  padding: 0.5rem;
  border-radius: 8px;
  background: var(--surface);
  font: 1rem / var(--lineHeight) var(--textFont);
  white-space: normal;
  vertical-align: top;
  cursor: default;

  /* Takes back the room that a one-line block keeps for its label. */
  .cm-raw-first > & {
    width: calc(100% + 4.125rem);
    margin-inline-end: -4.125rem;
  }

  &:has(.notice) {
    padding: 0;
    background: none;
  }
}
