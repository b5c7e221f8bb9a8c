.cm-rich .cm-line {
  &.cm-item {
    padding-block: 0.125rem;
    text-indent: calc(-1 * var(--markerWidth));

    > * {
      text-indent: 0;
    }
  }

  &.cm-item-task {
    padding-block: 0.26rem;
  }
}

.cm-listMarker {
  display: inline-block;
  box-sizing: border-box;
  min-width: var(--markerWidth);
  white-space: pre;
}

.cm-listNumber {
  padding-inline-end: 0.4em;
  color: var(--onSurfaceVariant);
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.cm-bullet::before {
  content: '';
  display: inline-block;
  box-sizing: border-box;
  width: 0.375rem;
  height: 0.375rem;
  margin-inline-start: 0.875rem;
  border: 1px solid;
  border-radius: 50%;
  background: currentColor;
  color: var(--onSurfaceVariant);
  vertical-align: 0.15em;
}

.cm-bullet-circle::before {
  background: none;
}

.cm-bullet-square::before {
  border-radius: 1px;
}

.cm-checkedTask {
  color: var(--onSurfaceVariant);
}

.cm-checkbox {
  /* The touch target extends 1rem into the gutter, and over the whole row. */
  position: relative;
  box-sizing: content-box;
  height: 1.6em;
  margin: -0.26rem 0;
  margin-inline-start: -1rem;
  padding: 0.26rem 0;
  padding-inline-start: 1rem;
  vertical-align: top;
  cursor: pointer;

  &::before,
  &[aria-checked='true']::after {
    content: '';
    position: absolute;
    inset-block: 0;
    box-sizing: border-box;
    width: 1.25rem;
    height: 1.25rem;
    margin-block: auto;
  }

  &::before {
    border: 2px solid var(--outline);
    border-radius: 0.375rem;
  }

  &:active::before {
    box-shadow: 0 0 0 4px var(--primaryContainer);
  }

  &[aria-checked='true']::before {
    border-color: var(--primary);
    background: var(--primary);
  }

  &[aria-checked='true']::after {
    background: var(--onPrimary);
    mask: var(--checkIcon) center / 0.875rem no-repeat;
  }
}
