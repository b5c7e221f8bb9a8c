import pLimit from 'p-limit';
import type { Remote } from '../../src/bridge/createBridge';
import type {
  RendererHostApi,
  TableSortState,
} from '../../src/bridge/rendererApi';
import { applyTextChanges, type TextChange } from '../../src/text/textChange';
import { createElement } from '../content/createElement';
import { createImageRenderer } from '../content/image';
import { findAnchorLine } from './model/anchors';
import { EMPTY_MODEL, listChunks, updateModel } from './model/documentModel';
import { createLineMapper, type LineMapper } from '../shared/lineMapping';
import { createTaskChange } from './model/taskEdit';
import {
  createSortChange,
  cycleSort,
  getSortedColumnTitle,
  mapSorts,
} from './tables/tableSorts';
import { DocumentView } from './view/DocumentView';
import { revealAnchor } from './view/revealAnchor';
import { Viewport, type TextGrowth } from './view/Viewport';

/** A longer text is rendered only where the reader goes, which bounds the size of the DOM. */
const MAX_PRERENDERED_LENGTH = 300_000;
const PRERENDER_DELAY_MS = 100;

const keepLine: LineMapper = line => line;

function getTextGrowth(oldText: string, newText: string): TextGrowth {
  if (oldText === '' || newText.length <= oldText.length) {
    return 'none';
  }
  return newText.startsWith(oldText) ? 'appended' : 'other';
}

/** The preview of one opened document. */
export class Preview {
  readonly view: DocumentView;
  readonly viewport: Viewport;
  tableSorts: TableSortState[] = [];
  private model = EMPTY_MODEL;
  private revision = -1;
  private reportedColumnTitle: string | null | undefined;
  private prerenderTimer: number | undefined;
  /** Each edit names the revision that the previous one produced, so they run one at a time. */
  private readonly enqueueEdit = pLimit(1);

  constructor(
    readonly documentId: string,
    private readonly app: Remote<RendererHostApi>,
  ) {
    this.view = new DocumentView(
      document.body.appendChild(createElement('main', 'document')),
      createImageRenderer(reference => app.request('readImage', reference)),
    );
    this.viewport = new Viewport(this.view, (line, isUserScroll) =>
      app.notify('reportScroll', documentId, line + 1, isUserScroll),
    );
  }

  setText(text: string, revision: number): void {
    const previous = this.model;
    const mapLine = previous.text
      ? createLineMapper(previous.text, text)
      : keepLine;
    this.revision = revision;
    this.model = updateModel(previous, text);
    this.tableSorts = mapSorts(this.tableSorts, previous, this.model, mapLine);
    this.updateView(mapLine, getTextGrowth(previous.text, text));
  }

  jumpToAnchor(anchor: string): void {
    const chunks = listChunks(this.model, this.tableSorts);
    const line = findAnchorLine(this.model, chunks, anchor);
    if (line !== null) {
      this.viewport.jumpToPosition(revealAnchor(this.view, anchor, line));
    }
  }

  /** Resolves to false if the source was left unchanged. */
  setTaskState(line: number, isChecked: boolean): Promise<boolean> {
    const { length } = this.model.text;
    // Queued toggles keep the length. After any other edit, `line` may be another task's.
    return this.enqueueEdit(
      () =>
        this.model.text.length === length &&
        this.requestChange(createTaskChange(this.model.text, line, isChecked)),
    );
  }

  cycleTableSort(line: number, column: number): void {
    this.tableSorts = cycleSort(this.tableSorts, this.model, line, column);
    this.updateView();
  }

  saveTableOrder(): Promise<void> {
    return this.enqueueEdit(async () => {
      const sort = this.tableSorts.at(-1);
      const change = sort && createSortChange(this.model, sort);
      if (sort && (!change || (await this.requestChange(change)))) {
        this.tableSorts = this.tableSorts.filter(
          ({ tableIndex }) => tableIndex !== sort.tableIndex,
        );
        this.updateView();
      }
    });
  }

  destroy(): void {
    window.clearTimeout(this.prerenderTimer);
    this.viewport.destroy();
    this.view.destroy();
  }

  private async requestChange(change: TextChange | null): Promise<boolean> {
    if (!change) {
      return false;
    }
    const { documentId, revision } = this;
    const changes = [change];
    const isAccepted = await this.app.request('requestEdit', {
      documentId,
      revision,
      changes,
    });
    // The next queued edit cannot wait for the app to send the new text.
    if (isAccepted && this.revision === revision) {
      this.setText(applyTextChanges(this.model.text, changes), revision + 1);
    }
    return isAccepted;
  }

  private updateView(mapLine = keepLine, growth: TextGrowth = 'none'): void {
    // An edit can be answered after another document has replaced this one.
    if (!this.view.element.isConnected) {
      return;
    }
    const chunks = listChunks(this.model, this.tableSorts);
    this.viewport.applyChange(
      () => this.view.setChunks(chunks, mapLine),
      mapLine,
      growth,
    );
    this.reportTableSort();
    this.schedulePrerender(PRERENDER_DELAY_MS);
  }

  private reportTableSort(): void {
    const sort = this.tableSorts.at(-1);
    const columnTitle = sort ? getSortedColumnTitle(this.model, sort) : null;
    if (columnTitle !== this.reportedColumnTitle) {
      this.reportedColumnTitle = columnTitle;
      this.app.notify('reportTableSort', columnTitle);
    }
  }

  /** Renders the rest of the document, one group per task, for screen readers and for selecting. */
  private schedulePrerender(delayMs: number): void {
    window.clearTimeout(this.prerenderTimer);
    this.prerenderTimer = window.setTimeout(() => {
      if (this.model.text.length > MAX_PRERENDERED_LENGTH) {
        // "Select all" ends at the last rendered text.
        this.view.renderLine(Infinity);
      } else if (this.view.renderNextGroup(-Infinity, Infinity)) {
        this.viewport.refreshView();
        this.schedulePrerender(0);
      }
    }, delayMs);
  }
}
