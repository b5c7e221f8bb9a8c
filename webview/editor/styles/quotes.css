.cm-quote {
  --quoteColor: var(--primary);
  --quoteRule: linear-gradient(var(--quoteColor) 0 0);

  position: relative;
  color: var(--onSurfaceVariant);

  &::before {
    content: '';
    position: absolute;
    inset-block: 0;
    inset-inline-end: 100%;
    width: var(--indent);
    background: var(--quoteRules);
  }

  &[dir='rtl']::before {
    scale: -1 1;
  }
}

.cm-alert {
  --alertTitleIcon: var(--alertIcon);

  background: var(--surfaceContainerLow);
  color: var(--onSurface);

  &::before {
    background-color: inherit;
  }
}

.cm-rich .cm-line.cm-alert-first {
  padding-top: 0.625rem;
  border-start-end-radius: var(--blockRadius);
}

.cm-rich .cm-line.cm-alert-last {
  padding-bottom: 0.625rem;
  border-end-end-radius: var(--blockRadius);
}

.cm-alert-note {
  --alertTitleIcon: var(--infoIcon);
}

.cm-alert-tip {
  --alertTitleIcon: var(--lightbulbIcon);
  --quoteColor: var(--syntaxString);
}

.cm-alert-important {
  --quoteColor: var(--syntaxKeyword);
}

.cm-alert-warning {
  --quoteColor: var(--onWarningContainer);
}

.cm-alert-caution {
  --quoteColor: var(--error);
}

.cm-alertTitle {
  color: var(--quoteColor);
  font-size: 0.875em;
  font-weight: 600;
  text-transform: capitalize;

  &::before {
    content: '';
    display: inline-block;
    width: 1.125em;
    height: 1.125em;
    margin-inline-end: 0.5em;
    background: currentColor;
    mask: var(--alertTitleIcon) center / contain no-repeat;
    vertical-align: -0.2em;
  }
}
