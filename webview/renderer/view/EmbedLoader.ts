import { logFailure } from '../../../src/utils/logFailure';
import type { ImageRenderer } from '../../content/image';
import { listEmbedElements, readEmbed, renderEmbed } from '../dom/embeds';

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
    const oldElements = oldChunks.flatMap(listEmbedElements);
    const changedElements: HTMLElement[] = [];
    for (const element of newChunks.flatMap(listEmbedElements)) {
      const { embed } = element.dataset;
      const index = oldElements.findIndex(old => old.dataset.embed === embed);
      const [oldElement] = index < 0 ? [] : oldElements.splice(index, 1);
      if (oldElement?.tagName === element.tagName) {
        Object.assign(oldElement.dataset, element.dataset);
        element.replaceWith(oldElement);
      } else {
        changedElements.push(element);
      }
    }

    oldElements.forEach(element => this.observer.unobserve(element));
    const oldDiagrams = oldElements.filter(old => old.matches('.diagram'));
    for (const element of changedElements) {
      const { type } = readEmbed(element);
      if (type === 'diagram') {
        // A diagram that is being edited keeps its last drawing until the next is ready.
        element.classList.add('diagram');
        element.append(...(oldDiagrams.shift()?.childNodes ?? []));
        this.observer.observe(element);
      } else if (type === 'image') {
        element.classList.add('image');
        this.observer.observe(element);
      } else {
        this.drawEmbed(element);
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
    // A keyboard can scroll a wide block only if the block takes focus.
    if (element.matches('.code-block, .diagram, .math-display')) {
      element.tabIndex = 0;
    }
  }
}
