:root {
  --textFont: 'Inter Variable', system-ui, sans-serif;
  --codeFont: 'JetBrains Mono Variable', ui-monospace, monospace;
  --lineHeight: 1.6;
  --blockRadius: 12px;
  --pageGutter: 20px;
  /* Centers a text column of at most 720 px. */
  --columnPadding: max(var(--pageGutter), calc((100vw - 720px) / 2));

  background: var(--surface);
  color: var(--onSurface);
  font-family: var(--textFont);
  line-height: var(--lineHeight);
  scrollbar-color: var(--outlineVariant) transparent;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

:root.wide {
  --pageGutter: 28px;
}

* {
  scrollbar-width: thin;
}

body {
  margin: 0;
}

::selection {
  background: var(--primaryContainer);
}
