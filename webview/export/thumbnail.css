/* The export page itself. */
@import './print.css';

:root {
  overflow: hidden;
}

/* Containment keeps a phone's WebView from zooming out to the unscaled paper. */
body {
  height: 100vh;
  contain: strict;
}

.paper {
  position: absolute;
  top: 50%;
  left: 50%;
  overflow: hidden;
  box-shadow: 0 6px 24px var(--shadow);
  translate: -50% -50%;
}

/* Columns break where pages do, and all but the first lie outside the paper. */
.paper-content {
  width: var(--contentWidth);
  height: var(--contentHeight);
  column-width: var(--contentWidth);
  column-gap: 100mm;
  column-fill: auto;
}

.paper-footer {
  position: absolute;
  inset: auto 0 0;
  font-family: Helvetica, sans-serif;
  text-align: center;
}

.measurement-container {
  height: var(--maxFigureHeight);
  overflow: hidden;
  visibility: hidden;
}
