/* Lines use padding and never a vertical margin, which CodeMirror does not measure. */

.cm-rich .cm-content > .cm-line {
  margin-inline-start: var(--indent);
}

.cm-rich .cm-line {
  &.cm-heading + .cm-line {
    --blockSpacing: 0.5rem;
  }

  /* The first typed character removes the <br>, also during an IME composition. */
  &.cm-blockSpacing:not(.cm-raw):is(:has(> br), .cm-quote) {
    height: var(--blockSpacing, 0.75rem);
    line-height: var(--blockSpacing, 0.75rem);
  }

  &.cm-heading {
    padding-top: 0.3em;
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
    color: var(--onSurfaceVariant);
  }

  &.cm-heading6 {
    font-size: 0.875em;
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
