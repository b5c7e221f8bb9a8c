import { forceParsing } from '@codemirror/language';
import {
  EditorSelection,
  Transaction,
  type Extension,
  type SelectionRange,
  type Text,
} from '@codemirror/state';
import { EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import type { PageHostApi } from '../../src/bridge/pageApi';
import { clampNumber } from '../../src/utils/clampNumber';
import { createLineMapper } from '../shared/lineMapping';
import { getDocumentId, isReload } from './documentSync';

const PARSE_AHEAD_LENGTH = 10_000;
/** CSS pixels. Browsers round the scroll offset. */
const SCROLL_TOLERANCE = 1.5;

class ScrollTracker {
  scrollLine = 1;
  private readonly listeners = new AbortController();
  private hasUserInput = false;
  private pendingTarget: SelectionRange | null = null;
  private width = window.innerWidth;

  constructor(
    private readonly view: EditorView,
    private readonly reportScroll: PageHostApi['reportScroll'],
  ) {
    const options = { signal: this.listeners.signal, passive: true };
    window.addEventListener('resize', () => this.handleResize(), options);
    view.scrollDOM.addEventListener(
      'scroll',
      () => this.handleScroll(),
      options,
    );
    for (const type of ['wheel', 'pointerdown']) {
      window.addEventListener(type, () => (this.hasUserInput = true), options);
    }
  }

  update({ transactions }: ViewUpdate): void {
    this.hasUserInput ||= transactions.some(transaction =>
      transaction.annotation(Transaction.userEvent),
    );
  }

  destroy(): void {
    this.listeners.abort();
  }

  scrollToLine(scrollLine: number): void {
    this.scrollLine = scrollLine;
    this.hasUserInput = false;
    const offset = this.getLineOffset();
    // Without a tree the target would appear unformatted, and move when the parser catches up.
    forceParsing(this.view, offset + PARSE_AHEAD_LENGTH);
    this.pendingTarget = EditorSelection.cursor(offset);
    this.view.dispatch({
      effects: EditorView.scrollIntoView(this.pendingTarget, { y: 'start' }),
    });
  }

  /** Keeps the same text at the top edge after a reload has replaced `oldDoc`. */
  followReload(oldDoc: Text): void {
    const { state } = this.view;
    if (this.scrollLine > 1) {
      const mapLineIndex = createLineMapper(
        oldDoc.toString(),
        state.doc.toString(),
      );
      this.scrollToLine(mapLineIndex(this.scrollLine - 1) + 1);
      this.reportScroll(getDocumentId(state), this.scrollLine, false);
    }
  }

  /** Runs once CodeMirror has measured the target line, whose height the fraction needs. */
  applyScrollTarget(range: SelectionRange): boolean {
    const isOwnTarget = range === this.pendingTarget;
    this.pendingTarget = null;
    if (isOwnTarget) {
      this.view.scrollDOM.scrollTop = this.getExpectedScrollTop();
    }
    return isOwnTarget;
  }

  private handleScroll(): void {
    const { view } = this;
    const { scrollTop, clientHeight } = view.scrollDOM;
    if (
      this.pendingTarget ||
      clientHeight === 0 ||
      Math.abs(scrollTop - this.getExpectedScrollTop()) < SCROLL_TOLERANCE
    ) {
      return;
    }
    const { from, top, height } = view.lineBlockAtHeight(scrollTop);
    const fraction = clampNumber((scrollTop - top) / (height || 1), 0, 0.999);
    this.scrollLine = view.state.doc.lineAt(from).number + fraction;
    this.reportScroll(
      getDocumentId(view.state),
      this.scrollLine,
      this.hasUserInput,
    );
  }

  private handleResize(): void {
    if (window.innerWidth !== this.width) {
      this.width = window.innerWidth;
      this.scrollToLine(this.scrollLine);
    }
  }

  private getLineOffset(): number {
    const { doc } = this.view.state;
    return doc.line(clampNumber(Math.floor(this.scrollLine), 1, doc.lines))
      .from;
  }

  private getExpectedScrollTop(): number {
    const { top, height } = this.view.lineBlockAt(this.getLineOffset());
    const { scrollHeight, clientHeight } = this.view.scrollDOM;
    return Math.min(
      top + (this.scrollLine % 1) * height,
      scrollHeight - clientHeight,
    );
  }
}

const scrollTracker = ViewPlugin.fromClass(ScrollTracker);

export function createScrollReporter(
  reportScroll: PageHostApi['reportScroll'],
): Extension {
  return [
    scrollTracker.of(reportScroll),
    EditorView.updateListener.of(({ view, transactions, startState }) => {
      if (transactions.some(isReload)) {
        view.plugin(scrollTracker)?.followReload(startState.doc);
      }
    }),
    EditorView.scrollHandler.of(
      (view, range) =>
        view.plugin(scrollTracker)?.applyScrollTarget(range) ?? false,
    ),
  ];
}

export function scrollToLine(view: EditorView, scrollLine: number): void {
  view.plugin(scrollTracker)?.scrollToLine(scrollLine);
}

/** Call it after changing the height of every line. */
export function restoreScrollLine(view: EditorView): void {
  const tracker = view.plugin(scrollTracker);
  tracker?.scrollToLine(tracker.scrollLine);
}
