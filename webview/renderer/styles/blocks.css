pre,
blockquote,
div.math-display,
.code-block,
.diagram,
.front-matter,
.markdown-alert,
.plain-text:not(.continued),
.plain-text > .notice {
  margin: 0 0 var(--blockGap);
}

:is(blockquote, .markdown-alert, td, th) > :last-child {
  margin-bottom: 0;
}

pre,
.code-block,
.front-matter {
  padding: 0.75rem 0.875rem;
  border-radius: var(--blockRadius);
  background: var(--surfaceContainerLow);
  overflow-x: auto;
  direction: ltr;
  text-align: left;
  tab-size: 4;
}

pre {
  font-size: 0.8125em;
  line-height: 1.75;
}

pre code {
  padding: 0;
  background: none;
  font-size: inherit;
}

.code-block pre {
  display: inline-block;
  vertical-align: top;
  margin: 0;
  padding: 0;
  background: none;
  overflow: visible;
}

/* A first line that would reach the label moves below it. */
.code-language {
  float: right;
  margin: -0.25rem -0.125rem 0 0.75rem;
  color: var(--onSurfaceVariant);
  font-size: 0.75em;
}

.front-matter {
  color: var(--onSurfaceVariant);
  font: 0.75em / 1.75 var(--codeFont);
  white-space: pre-wrap;
}

.front-matter:empty {
  display: none;
}

.plain-text {
  white-space: pre-wrap;
}

blockquote,
.markdown-alert {
  padding-inline-start: 0.875em;
  border-inline-start: 3px solid var(--alertColor, var(--primary));
}

blockquote {
  color: var(--onSurfaceVariant);
}

/* Further indentation would leave no width for the text. */
blockquote blockquote blockquote blockquote blockquote blockquote blockquote {
  padding: 0;
  border: 0;
}

.markdown-alert {
  --alertColor: var(--primary);
  --alertTitleIcon: var(--alertIcon);

  padding: 0.625em 0.875em;
  border-start-end-radius: var(--blockRadius);
  border-end-end-radius: var(--blockRadius);
  background: var(--surfaceContainerLow);
}

.markdown-alert-note {
  --alertTitleIcon: var(--infoIcon);
}

.markdown-alert-tip {
  --alertColor: var(--syntaxString);
  --alertTitleIcon: var(--lightbulbIcon);
}

.markdown-alert-important {
  --alertColor: var(--syntaxKeyword);
}

.markdown-alert-warning {
  --alertColor: var(--onWarningContainer);
}

.markdown-alert-caution {
  --alertColor: var(--error);
}

.markdown-alert > :first-child {
  display: flex;
  gap: 0.5em;
  margin-bottom: 0.125rem;
  color: var(--alertColor);
  text-transform: capitalize;
  font-size: 0.875em;
  font-weight: 600;
}

.markdown-alert > :first-child::before {
  content: '';
  width: 1.2em;
  background: currentColor;
  mask: var(--alertTitleIcon) center / contain no-repeat;
}

/* Badges and icons among text keep their corners. */
.image:not(p > :only-child) {
  --imageRadius: 0;
}
