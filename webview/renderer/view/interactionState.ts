function pairElements<Match extends HTMLElement>(
  oldChunks: HTMLElement[],
  newChunks: HTMLElement[],
  selector: string,
): [Match, Match][] {
  const listMatches = (chunks: HTMLElement[]) =>
    chunks.flatMap(chunk => [...chunk.querySelectorAll<Match>(selector)]);
  const oldElements = listMatches(oldChunks);
  const newElements = oldElements.length > 0 ? listMatches(newChunks) : [];
  return newElements.flatMap((element, index) => {
    const oldElement = oldElements[index];
    return oldElement ? [[oldElement, element]] : [];
  });
}

/**
 * Reads which sections of `oldChunks` are open, how far their tables are scrolled and which control
 * has focus. Returns a function that applies this to `newChunks` once they are in the page.
 */
export function captureInteractionState(
  oldChunks: HTMLElement[],
  newChunks: HTMLElement[],
): () => void {
  const sections = pairElements<HTMLDetailsElement>(
    oldChunks,
    newChunks,
    'details',
  );
  const scrolledFrames = pairElements(oldChunks, newChunks, '.table-frame')
    .map(([{ scrollLeft }, frame]) => ({ frame, scrollLeft }))
    .filter(({ scrollLeft }) => scrollLeft !== 0);
  const focusedControl = pairElements(
    oldChunks,
    newChunks,
    'input, button',
  ).find(
    ([control]) => control === document.activeElement && document.hasFocus(),
  )?.[1];

  return () => {
    for (const [oldSection, section] of sections) {
      // Otherwise the source's own `open` attribute decides.
      if ('toggled' in oldSection.dataset) {
        section.open = oldSection.open;
        markSectionToggled(section);
      }
    }
    for (const { frame, scrollLeft } of scrolledFrames) {
      frame.scrollLeft = scrollLeft;
    }
    focusedControl?.focus({ preventScroll: true });
  };
}

/** Records that the reader has opened or closed `section`. */
export function markSectionToggled(section: HTMLDetailsElement): void {
  section.dataset.toggled = '';
}
