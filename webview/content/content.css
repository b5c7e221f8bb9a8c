/* The styles of everything in this directory. A page imports this file only. */
@import './icons.css';
@import './code.css';
@import './diagram.css';
@import './notice.css';

.math-display {
  display: block;
  overflow: auto hidden;
  /* Also clips KaTeX's absolutely positioned MathML. */
  position: relative;
  padding: 0.25em 0;
}

.math-display .katex-display {
  margin: 0;
}

:is(.math-inline, .math-display) .katex {
  font-size: 1.15em;
}

.image img {
  max-width: 100%;
  border-radius: var(--imageRadius, var(--blockRadius));
  object-fit: contain;
  vertical-align: middle;
}

.image img[width] {
  height: auto;
}
