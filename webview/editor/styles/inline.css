.cm-marker {
  color: var(--syntaxMarker);
  font-style: normal;
  font-weight: 400;
}

.cm-strong {
  font-weight: 700;
}

.cm-emphasis {
  font-style: italic;
}

.cm-strikethrough {
  text-decoration: line-through;
}

.cm-plainHeading {
  color: var(--primary);
  font-weight: 700;
}

.cm-plainLink {
  color: var(--primary);
}

.cm-plainCode {
  color: var(--syntaxString);
}

.cm-link {
  color: var(--primary);
  text-decoration: underline;
  text-underline-offset: 0.15em;
}

.cm-inlineCode,
.cm-inlineHtml {
  font-family: var(--codeFont);
  font-size: 0.875em;
  /* The second font must not make its line taller. */
  line-height: 1;
}

.cm-inlineCode {
  padding: 0.1em 0.35em;
  border-radius: 6px;
  background: var(--surfaceContainerLow);
  box-decoration-break: clone;
}

.cm-footnoteMark {
  color: var(--primary);
  font-size: 0.75em;
  font-weight: 600;
  line-height: 0;
  vertical-align: super;
}

.cm-inlineMath {
  white-space: normal;
}

.cm-markedRange {
  border-radius: 3px;
  background: var(--warningContainer);
  color: var(--onWarningContainer);
}
