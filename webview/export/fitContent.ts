/** A cell with a word this long, such as a URL, breaks it instead of shrinking its table. */
const LONG_WORD = /\S{30}/;
/** Text does not scale exactly in proportion, so scaled content gets some slack. */
const SCALE_TOLERANCE = 0.98;

/** Reads every size before it writes one, so that the document is laid out only once. */
function shrinkElements(
  elements: Iterable<HTMLElement>,
  getScale: (element: HTMLElement) => number,
): void {
  const scales = [...elements].map(
    element => [element, getScale(element)] as const,
  );
  for (const [element, scale] of scales) {
    if (scale < 1) {
      element.style.zoom = (scale * SCALE_TOLERANCE).toFixed(3);
    }
  }
}

/** Returns the width of the nearest block around `element`. An inline element has no `clientWidth`. */
function getAvailableWidth({ parentElement }: HTMLElement): number {
  return parentElement
    ? parentElement.clientWidth || getAvailableWidth(parentElement)
    : Infinity;
}

/** A formula wraps between its parts, so only the widest one has to fit. */
function getFormulaScale(formula: HTMLElement, maxHeight: number): number {
  const partWidths = [
    ...formula.querySelectorAll<HTMLElement>('.katex-base'),
  ].map(part => part.offsetWidth);
  return Math.min(
    getAvailableWidth(formula) / Math.max(1, ...partWidths),
    maxHeight / formula.offsetHeight,
  );
}

/** Scales down the tables and formulas that cannot wrap to fit. `element` must be laid out. */
export function fitContent(element: HTMLElement, maxHeight: number): void {
  for (const cell of element.querySelectorAll('th, td')) {
    if (LONG_WORD.test(cell.textContent)) {
      cell.classList.add('long-word-cell');
    }
  }
  shrinkElements(element.querySelectorAll<HTMLElement>('.katex'), formula =>
    getFormulaScale(formula, maxHeight),
  );
  shrinkElements(
    element.querySelectorAll('table'),
    table => getAvailableWidth(table) / table.offsetWidth,
  );
}
