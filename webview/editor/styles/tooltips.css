body .cm-editor {
  .cm-tooltip {
    border: 1px solid var(--outlineVariant);
    border-radius: 16px;
    background: var(--surfaceContainerHigh);
    box-shadow: 0 4px 16px rgb(0 0 0 / 16%);
    color: var(--onSurface);
    overflow: hidden;
  }

  .cm-tooltip.cm-tooltip-autocomplete > ul {
    width: min(320px, 100vw - 32px);
    max-height: 250px;
    padding: 4px;
    font: 16px / 1.3 var(--textFont);

    > li {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      align-content: center;
      min-height: 52px;
      padding: 0 12px;
      border-radius: 12px;
      line-height: inherit;

      > * {
        overflow: hidden;
        text-overflow: ellipsis;
      }
    }

    > li:is([aria-selected], :active) {
      background: var(--primaryContainer);
      color: var(--onPrimaryContainer);
    }
  }

  .cm-completionMatchedText {
    font-weight: 700;
    text-decoration: none;
  }

  .cm-completionDetail {
    margin: 0;
    color: var(--onSurfaceVariant);
    font-size: 12px;
    font-style: normal;
  }

  .cm-openLink:is(:hover, :active) {
    background: var(--primaryContainer);
  }
}

.cm-openLink {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: min(320px, 100vw - 32px);
  min-height: 48px;
  padding: 0 16px;
  font: 14px var(--textFont);
  white-space: nowrap;
  cursor: pointer;
}

.cm-openLink-action {
  color: var(--primary);
  font-weight: 600;
}

.cm-openLink-target {
  overflow: hidden;
  color: var(--onSurfaceVariant);
  text-overflow: ellipsis;
}
