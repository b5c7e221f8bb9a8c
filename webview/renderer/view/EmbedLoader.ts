import { logFailure } from '../../../src/utils/logFailure';
import type { ImageRenderer } from '../../content/image';
import { listEmbedElements, readEmbed, renderEmbed } from '../dom/embeds';

/** Past this many in one update, formulas and code also wait until they are near the viewport. */
const MAX_IMMEDIATE_EMBED_COUNT = 300;
/** The TeX length from which an inline formula may be wider than the page. */
const LONG_FORMULA_LENGTH = 30;

/** Replaces each embed of `newChunks` by an equal one of `oldChunks`, and returns those that have none. */
function moveUnchangedEmbeds(
  oldChunks: HTMLElement[],
  newChunks: HTMLElement[],
): HTMLElement[] {
  const getKey = ({ tagName, dataset }: HTMLElement) =>
    `${tagName}${dataset.embed}`;
  const oldElementsByKey = new Map<string, HTMLElement[]>();
  for (const element of oldChunks.flatMap(listEmbedElements)) {
    const elements = oldElementsByKey.get(getKey(element)) ?? [];
    elements.push(element);
    oldElementsByKey.set(getKey(element), elements);
  }

  const changedElements: HTMLElement[] = [];
  for (const element of newChunks.flatMap(listEmbedElements)) {
    const oldElement = oldElementsByKey.get(getKey(element))?.shift();
    if (oldElement) {
      Object.assign(oldElement.dataset, element.dataset);
      element.replaceWith(oldElement);
    } else {
      changedElements.push(element);
    }
  }
  return changedElements;
}

/** Draws formulas and code at once, and images and diagrams when they come near the viewport. */
export class EmbedLoader {
  private readonly observer = new IntersectionObserver(
    entries => {
      for (const { target, isIntersecting } of entries) {
        if (isIntersecting) {
          this.observer.unobserve(target);
          this.drawEmbed(target as HTMLElement);
        }
      }
    },
    // In a cross-origin iframe the margin applies only with an explicit root.
    { root: document, rootMargin: '150% 0px' },
  );

  constructor(private readonly renderImage: ImageRenderer) {}

  /** Fills the embeds of `newChunks`, moving each unchanged one over from `oldChunks`. */
  transferEmbeds(oldChunks: HTMLElement[], newChunks: HTMLElement[]): void {
    const changedElements = moveUnchangedEmbeds(oldChunks, newChunks);
    const oldElements = oldChunks.flatMap(listEmbedElements);
    oldElements.forEach(element => this.observer.unobserve(element));
    const oldDiagrams = oldElements.filter(old => old.matches('.diagram'));
    for (const [index, element] of changedElements.entries()) {
      const embed = readEmbed(element);
      if (embed.type === 'diagram') {
        // A diagram that is being edited keeps its last drawing until the next is ready.
        element.classList.add('diagram');
        element.append(...(oldDiagrams.shift()?.childNodes ?? []));
        this.observer.observe(element);
      } else if (embed.type === 'image') {
        element.classList.add('image');
        this.observer.observe(element);
      } else if (index < MAX_IMMEDIATE_EMBED_COUNT) {
        this.drawEmbed(element);
      } else {
        element.textContent = embed.source;
        this.observer.observe(element);
      }
    }
  }

  stopLoading(): void {
    this.observer.disconnect();
  }

  private drawEmbed(element: HTMLElement): void {
    renderEmbed(element, this.renderImage).catch((error: unknown) =>
      logFailure('renderEmbed', error),
    );
    const embed = readEmbed(element);
    if (
      embed.type === 'math' &&
      !embed.isDisplay &&
      embed.source.length >= LONG_FORMULA_LENGTH
    ) {
      element.classList.add('long-formula');
    }
    // A keyboard can scroll a wide block only if the block takes focus.
    if (element.matches('.code-block, .diagram, .math-display')) {
      element.tabIndex = 0;
    }
  }
}
