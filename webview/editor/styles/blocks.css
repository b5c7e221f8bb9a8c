/* Lines use padding and never a vertical margin, which CodeMirror does not measure. */

.cm-rich .cm-content > .cm-line {
  margin-inline-start: var(--indent);
}

.cm-rich .cm-line {
  /* The line break goes with the first character, also during an IME composition. */
  &.cm-gap:not(.cm-raw):has(> br) {
    line-height: 0.625rem;
    height: 0.625rem;
  }

  &.cm-heading {
    padding-top: 0.5rem;
    font-weight: 600;
    line-height: 1.3;
  }

  &.cm-heading:first-child {
    padding-top: 0;
  }

  &.cm-heading1 {
    font-size: 1.75em;
    font-weight: 700;
    letter-spacing: -0.02em;
    line-height: 1.25;
  }

  &.cm-heading2 {
    font-size: 1.375em;
    letter-spacing: -0.01em;
  }

  &.cm-heading3 {
    font-size: 1.125em;
  }

  &.cm-heading5,
  &.cm-heading6 {
    font-size: 0.875em;
  }

  &.cm-heading6 {
    color: var(--onSurfaceVariant);
  }

  &.cm-headingUnderline {
    line-height: 0.5;
  }

  &.cm-definition {
    color: var(--onSurfaceVariant);
    font-size: 0.875em;
  }

  &.cm-rule {
    background: linear-gradient(var(--outlineVariant) 0 0) center / 100% 1px
      no-repeat;
  }
}
