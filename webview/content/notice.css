.notice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 0.75em;
  box-sizing: border-box;
  padding: 0.85em 1em;
  border-radius: var(--blockRadius);
  font: 400 0.875rem / var(--lineHeight) var(--textFont);
  text-align: start;
  white-space: normal;
  overflow-wrap: anywhere;
}

.notice::before {
  content: '';
  grid-row: span 2;
  width: 1.4em;
  height: 1.6em;
  background: currentColor;
  mask: var(--noticeIcon) center / contain no-repeat;
}

.notice-title {
  font-weight: 600;
}

.notice-info {
  --noticeIcon: var(--infoIcon);

  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.notice-error {
  --noticeIcon: var(--alertIcon);
}

.notice-error,
.inline-error {
  background: var(--errorContainer);
  color: var(--error);
}

.inline-error {
  padding: 0.15em 0.4em;
  border-radius: 6px;
  font-size: 0.875em;
  box-decoration-break: clone;
}

.notice-image {
  --noticeIcon: var(--imageOffIcon);

  display: inline-grid;
  max-width: 100%;
  margin-block: 2px;
  padding-block: 0.6em;
  border: 1px dashed var(--outline);
  background: var(--surfaceContainerLow);
  color: var(--onSurfaceVariant);
  vertical-align: middle;
}
