import { createElement } from '../../content/createElement';
import { renderChunk } from '../dom/renderChunk';
import { areChunksEqual, type Chunk } from '../model/Chunk';
import type { EmbedLoader } from './EmbedLoader';
import { captureInteractionState } from './interactionState';
import { addSortButtons } from './sortButtons';

/** For the height of a group that has not been rendered yet, in em. */
const HEIGHT_PER_LINE = 1.2;
const HEIGHT_PER_CHARACTER = 0.02;

interface RenderedChunk {
  chunk: Chunk;
  element: HTMLElement;
}

function createRenderedChunk(chunk: Chunk): RenderedChunk {
  const element = renderChunk(chunk);
  if (chunk.tableSorts) {
    addSortButtons(element, chunk.tableSorts);
  }
  return { chunk, element };
}

/** Consecutive chunks that enter the DOM together. Until then, the group is an empty box of about their height. */
export class ChunkGroup {
  readonly element = createElement('div', 'chunk-group');
  startLine = 0;
  endLine = 0;
  /** True while the DOM does not show the assigned chunks. */
  isStale = true;
  private chunks: Chunk[] = [];
  private renderedChunks: RenderedChunk[] = [];

  assignChunks(chunks: Chunk[], startLine: number, endLine: number): void {
    const isUnchanged =
      chunks.length === this.chunks.length &&
      this.chunks.every((old, index) =>
        areChunksEqual(old, chunks[index] ?? old),
      );
    this.chunks = chunks;
    this.startLine = startLine;
    this.endLine = endLine;
    if (isUnchanged) {
      return;
    }
    this.isStale = true;
    if (this.renderedChunks.length === 0) {
      const length = chunks.reduce((sum, { source }) => sum + source.length, 0);
      const height =
        (endLine - startLine) * HEIGHT_PER_LINE + length * HEIGHT_PER_CHARACTER;
      this.element.style.height = `${Math.ceil(height)}em`;
    }
  }

  /** Renders the assigned chunks that differ from those in the DOM, and leaves the others untouched. */
  renderChunks(embedLoader: EmbedLoader): void {
    const unusedChunks = [...this.renderedChunks];
    this.renderedChunks = this.chunks.map(chunk => {
      const index = unusedChunks.findIndex(old =>
        areChunksEqual(old.chunk, chunk),
      );
      const [reusedChunk] = index < 0 ? [] : unusedChunks.splice(index, 1);
      return reusedChunk ?? createRenderedChunk(chunk);
    });
    const elements = this.renderedChunks.map(({ element }) => element);
    const newElements = elements.filter(element => !element.parentNode);
    const oldElements = unusedChunks.map(({ element }) => element);

    const restoreState = captureInteractionState(oldElements, newElements);
    oldElements.forEach(element => element.remove());
    embedLoader.transferEmbeds(oldElements, newElements);
    elements.forEach((element, index) => {
      const currentElement = this.element.children.item(index);
      if (currentElement !== element) {
        this.element.insertBefore(element, currentElement);
      }
    });
    this.element.style.height = '';
    this.isStale = false;
    restoreState();
  }

  /** Returns each chunk with its element and its line in the document, or none while the group is stale. */
  listRenderedChunks(): (RenderedChunk & { line: number })[] {
    let nextLine = this.startLine;
    return this.chunks.flatMap((chunk, index) => {
      const element = this.renderedChunks[index]?.element;
      const line = nextLine;
      nextLine += chunk.lineCount;
      return element && !this.isStale ? { chunk, element, line } : [];
    });
  }
}
