@import '../shared/page.css';
@import '../content/content.css';
@import './styles/inline.css';
@import './styles/blocks.css';
@import './styles/quotes.css';
@import './styles/lists.css';
@import './styles/rawBlocks.css';
@import './styles/tooltips.css';

html,
body {
  height: 100%;
  overflow: hidden;
}

/* `body` outranks CodeMirror's base theme. */
body .cm-editor {
  height: 100%;

  &.cm-focused {
    outline: none;
  }

  .cm-scroller {
    overflow-x: hidden;
    font-family: var(--textFont);
    line-height: var(--lineHeight);
  }

  .cm-content {
    min-width: 0;
    padding: 20px var(--columnPadding) 96px;
    caret-color: var(--primary);
    /* A ligature would draw "-->" or "!=" as a character that the file does not have. */
    font-variant-ligatures: no-contextual;
  }

  .cm-placeholder {
    color: var(--syntaxMarker);
  }

  .cm-specialChar {
    color: var(--error);
  }
}

.monospace body .cm-editor .cm-scroller {
  font-family: var(--codeFont);
  font-size: 0.875rem;
}
