import type { ImageRenderer } from '../../content/image';
import type { Chunk } from '../model/Chunk';
import type { LineMapper } from '../../shared/lineMapping';
import { assignGroups } from './assignGroups';
import type { ChunkGroup } from './ChunkGroup';
import { EmbedLoader } from './EmbedLoader';
import { findLinePoint } from './lineGeometry';

/** Shows chunks in `element`, rendering each group on demand. Positions count from the top of the viewport. */
export class DocumentView {
  private groups: ChunkGroup[] = [];
  private readonly embedLoader: EmbedLoader;

  constructor(
    readonly element: HTMLElement,
    renderImage: ImageRenderer,
  ) {
    this.embedLoader = new EmbedLoader(renderImage);
  }

  /** Renders nothing: the groups that changed become stale. */
  setChunks(chunks: Chunk[], mapLine: LineMapper): void {
    const groups = assignGroups(this.groups, chunks, mapLine);
    const keptGroups = new Set(groups);
    for (const { element } of this.groups.filter(old => !keptGroups.has(old))) {
      this.embedLoader.transferEmbeds([element], []);
      element.remove();
    }
    let nextElement: HTMLElement | null = null;
    for (const { element } of groups.toReversed()) {
      if (!element.parentNode) {
        this.element.insertBefore(element, nextElement);
      }
      nextElement = element;
    }
    this.groups = groups;
  }

  /** Renders the first stale group between `top` and `bottom`. Returns false if there is none. */
  renderNextGroup(top: number, bottom: number): boolean {
    const group = this.groups
      .slice(this.findGroupIndex(top), this.findGroupIndex(bottom) + 1)
      .find(({ isStale }) => isStale);
    group?.renderChunks(this.embedLoader);
    return group !== undefined;
  }

  /** Renders the group that contains `line`, and returns it. */
  renderLine(line: number): ChunkGroup | undefined {
    const group = this.groups.findLast(({ startLine }) => startLine <= line);
    if (group?.isStale) {
      group.renderChunks(this.embedLoader);
    }
    return group;
  }

  /** Renders the selected groups that the reader has not been to, so that a copy includes them. */
  renderSelection(): void {
    const selection = window.getSelection();
    const selectedGroups = this.groups.filter(
      ({ isStale, element }) =>
        isStale && selection?.containsNode(element, true),
    );
    selectedGroups.forEach(group => group.renderChunks(this.embedLoader));
  }

  getLineTop(line: number): number {
    const group = this.renderLine(line);
    return group ? findLinePoint(group, 'line', line).top : 0;
  }

  getLineAt(top: number): number {
    const group = this.groups[this.findGroupIndex(top)];
    return group ? findLinePoint(group, 'top', top).line : 0;
  }

  /** Returns the line in the source where the chunk around `target` starts. */
  findSourceLine(target: Element): number | undefined {
    const match = this.groups
      .find(({ element }) => element.contains(target))
      ?.listRenderedChunks()
      .find(({ element }) => element.contains(target));
    return match && (match.chunk.definitionLine ?? Math.round(match.line));
  }

  destroy(): void {
    this.embedLoader.stopLoading();
    this.element.remove();
  }

  private findGroupIndex(top: number): number {
    let low = 0;
    let high = this.groups.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      const bounds = this.groups[middle]?.element.getBoundingClientRect();
      if (bounds && bounds.top <= top) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }
}
