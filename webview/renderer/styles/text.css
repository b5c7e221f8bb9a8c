.document {
  --blockGap: 0.75rem;

  overflow-wrap: break-word;
}

p,
dl,
figure,
details {
  margin: 0 0 var(--blockGap);
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 0 0 0.5rem;
  padding-top: 0.3em;
  font-size: 1em;
  font-weight: 600;
  line-height: 1.3;
}

h1 {
  margin-bottom: 0.6rem;
  padding-top: 0.15em;
  font-size: 1.75em;
  font-weight: 700;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.375em;
  letter-spacing: -0.01em;
}

h3 {
  font-size: 1.125em;
}

h5,
h6 {
  color: var(--onSurfaceVariant);
}

h6 {
  font-size: 0.875em;
}

a[href] {
  color: var(--primary);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.15em;
}

code,
kbd,
samp,
tt,
pre {
  font-family: var(--codeFont);
  font-size: 0.875em;
  font-variant-ligatures: none;
}

code,
kbd {
  padding: 0.1em 0.35em;
  border-radius: 6px;
  background: var(--surfaceContainerLow);
  box-decoration-break: clone;
}

kbd {
  border: solid var(--outlineVariant);
  border-width: 1px 1px 2px;
}

mark {
  border-radius: 4px;
  background: var(--warningContainer);
  color: var(--onWarningContainer);
}

hr {
  height: var(--blockGap);
  margin: 0 0 calc(2 * var(--blockGap));
  border: 0;
  border-bottom: 1px solid var(--outlineVariant);
}

dt,
summary {
  font-weight: 600;
}

dd {
  margin-inline-start: 1.5em;
}

details[open] > summary {
  margin-bottom: 0.25rem;
}

summary > :is(p, h1, h2, h3, h4, h5, h6) {
  display: inline;
}

a.footnote-mark,
a.footnote-back-link {
  text-decoration: none;
}

.footnote-mark {
  margin-inline-start: 0.1em;
  font-size: 0.75em;
  font-weight: 600;
  line-height: 0;
  vertical-align: super;
}

.footnote-mark + .footnote-mark {
  margin-inline-start: 0.3em;
}

.footnote-back-link {
  font-family: var(--codeFont);
  font-weight: 600;
}

.footnote {
  --blockGap: 0.375rem;

  color: var(--onSurfaceVariant);
  font-size: 0.875em;
}

.first-footnote::before {
  content: '';
  display: block;
  height: 0.5rem;
  margin-bottom: 0.75rem;
  border-bottom: 1px solid var(--outlineVariant);
}
