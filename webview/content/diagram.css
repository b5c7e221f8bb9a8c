.diagram {
  display: block;
  overflow: auto hidden;
  /* A diagram's own style statements cannot draw outside it. */
  contain: paint;

  --mermaid-background: var(--surface);
  --mermaid-erMarkerFill: var(--surface);
  --mermaid-rowOdd: var(--surface);
  --mermaid-altSectionBkgColor: var(--surface);
  --mermaid-pieStrokeColor: var(--surface);
  --mermaid-sequenceNumberColor: var(--surface);
  --mermaid-tertiaryColor: var(--surfaceContainerLow);
  --mermaid-rowEven: var(--surfaceContainerLow);
  --mermaid-sectionBkgColor: var(--surfaceContainerLow);
  --mermaid-quadrant2Fill: var(--surfaceContainerLow);
  --mermaid-quadrant4Fill: var(--surfaceContainerLow);
  --mermaid-secondaryColor: var(--surfaceContainerHigh);
  --mermaid-doneTaskBkgColor: var(--surfaceContainerHigh);
  --mermaid-quadrant1Fill: var(--surfaceContainerHigh);
  --mermaid-quadrant3Fill: var(--surfaceContainerHigh);
  --mermaid-commitLabelBackground: var(--surfaceContainerHigh);
  --mermaid-primaryTextColor: var(--onSurface);
  --mermaid-titleColor: var(--onSurface);
  --mermaid-erRowOddTextColor: var(--onSurface);
  --mermaid-erRowEvenTextColor: var(--onSurface);
  --mermaid-commitLabelColor: var(--onSurface);
  --mermaid-flowchartEdgeLabelColor: var(--onSurfaceVariant);
  --mermaid-classEdgeLabelColor: var(--onSurfaceVariant);
  --mermaid-stateEdgeLabelColor: var(--onSurfaceVariant);
  --mermaid-erEdgeLabelColor: var(--onSurfaceVariant);
  --mermaid-lineColor: var(--outline);
  --mermaid-doneTaskBorderColor: var(--outline);
  --mermaid-activationBorderColor: var(--outline);
  --mermaid-noteBorderColor: var(--outline);
  --mermaid-tertiaryBorderColor: var(--outlineVariant);
  --mermaid-gridColor: var(--outlineVariant);
  --mermaid-pieOuterStrokeColor: var(--outlineVariant);
  --mermaid-primaryBorderColor: var(--primary);
  --mermaid-primaryColor: var(--primaryContainer);
  --mermaid-nodeTextColor: var(--onPrimaryContainer);
  --mermaid-noteBkgColor: var(--warningContainer);
  --mermaid-activeTaskBkgColor: var(--warningContainer);
  --mermaid-noteTextColor: var(--onWarningContainer);
  --mermaid-critBorderColor: var(--error);
  --mermaid-critBkgColor: var(--errorContainer);
  --mermaid-critTextColor: var(--onErrorContainer);
}

.diagram > svg {
  display: block;
  margin-inline: auto;
  line-height: normal;
}

.diagram .mermaid-flowchart :is(.node, .cluster) rect:not([rx]) {
  rx: 10px;
}

/* Mermaid draws a timeline's axis in a fixed color. */
.diagram .lineWrapper > * {
  fill: var(--outline);
  stroke: var(--outline);
}

/* An outline keeps a label readable on a fill that the document has chosen. */
.diagram
  .node:has(> [fill]:not([fill^='var('], [fill='none']))
  text:not([fill]) {
  paint-order: stroke;
  stroke: var(--surface);
  stroke-linejoin: round;
  stroke-width: 3px;
}

@media screen {
  .diagram > svg {
    min-width: var(--minDiagramWidth);
  }
}
