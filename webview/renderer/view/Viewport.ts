import { clampNumber } from '../../../src/utils/clampNumber';
import type { LineMapper } from '../../shared/lineMapping';
import type { DocumentView } from './DocumentView';

/** The reading position is this far below the top edge. It equals the page's top padding. */
const TOP_INSET = 16;
/** How far beyond each edge groups are rendered, in viewport heights. */
const RENDER_MARGIN = 1;

export type TextGrowth = 'none' | 'appended' | 'other';

function getMaxScrollTop(): number {
  const { scrollHeight, clientHeight } = document.documentElement;
  return scrollHeight - clientHeight;
}

/** iOS reports positions outside the range while the page bounces. */
function clampScrollTop(scrollTop: number): number {
  return clampNumber(scrollTop, 0, getMaxScrollTop());
}

/**
 * Holds the reading position as a source line, keeps that line in position whenever the layout
 * changes, and has the text around it rendered. Safari 16 has no scroll anchoring of its own.
 */
export class Viewport {
  private line = 0;
  private isFollowingEnd = false;
  /** The scroll position after the last adjustment. Any other is the user's doing. */
  private expectedScrollTop = 0;
  private readonly listeners = new AbortController();
  private readonly resizeObserver = new ResizeObserver(() =>
    this.syncPosition(),
  );

  constructor(
    private readonly view: DocumentView,
    private readonly reportLine: (line: number, isUserScroll: boolean) => void,
  ) {
    const { signal } = this.listeners;
    for (const eventName of ['scroll', 'resize']) {
      window.addEventListener(eventName, () => this.refreshView(), { signal });
    }
    // A section that the reader opens at the end of the page should grow downward.
    window.addEventListener('click', () => (this.isFollowingEnd = false), {
      signal,
      capture: true,
    });
    this.resizeObserver.observe(view.element);
  }

  scrollToLine(line: number): void {
    this.line = Math.max(0, line);
    this.isFollowingEnd = false;
    this.renderSurroundings();
  }

  /** Scrolls to the position that is now `top` below the top edge, as the user's own scrolling would. */
  jumpToPosition(top: number): void {
    this.scrollToLine(this.view.getLineAt(top));
    this.reportLine(this.line, true);
  }

  /** Calls `changeView` and keeps the reading position. A reader at the end of a growing text follows it. */
  applyChange(
    changeView: () => void,
    mapLine: LineMapper,
    growth: TextGrowth,
  ): void {
    if (this.getUserScrollDistance() !== 0) {
      this.syncPosition();
    }
    const previousLine = this.line;
    // A text that fits the window shows its start too, so only appending counts there.
    this.isFollowingEnd ||=
      (growth !== 'none' && this.isAtEnd()) ||
      (growth === 'appended' && getMaxScrollTop() === 0);
    this.line = previousLine === 0 ? 0 : mapLine(previousLine);
    changeView();
    this.renderSurroundings();
    if (this.line !== previousLine) {
      this.reportLine(this.line, false);
    }
  }

  /** Call this after changing the height of anything in the view. */
  refreshView(): void {
    this.syncPosition();
    this.renderNearbyGroups();
  }

  destroy(): void {
    this.listeners.abort();
    this.resizeObserver.disconnect();
  }

  private isAtEnd(): boolean {
    return window.scrollY > 0 && window.scrollY >= getMaxScrollTop() - 1;
  }

  private getUserScrollDistance(): number {
    const distance =
      clampScrollTop(window.scrollY) - clampScrollTop(this.expectedScrollTop);
    return Math.abs(distance) < 1 ? 0 : distance;
  }

  /** Compensates for layout changes, and adopts any scrolling that the user has done meanwhile. */
  private syncPosition(): void {
    const distance = this.getUserScrollDistance();
    this.restorePosition(distance);
    if (distance !== 0) {
      this.line = this.view.getLineAt(TOP_INSET);
      this.isFollowingEnd = this.isAtEnd();
      this.reportLine(this.line, true);
    }
  }

  private restorePosition(extraDistance = 0): void {
    const lineScrollTop = this.isFollowingEnd
      ? Infinity
      : this.view.getLineTop(this.line) + window.scrollY - TOP_INSET;
    const scrollTop = clampScrollTop(
      clampScrollTop(lineScrollTop) + extraDistance,
    );
    // Setting the position stops momentum scrolling on iOS, so rounding errors are left alone.
    if (Math.abs(scrollTop - clampScrollTop(window.scrollY)) >= 1) {
      window.scrollTo(window.scrollX, scrollTop);
    }
    this.expectedScrollTop = window.scrollY;
    if (this.isFollowingEnd) {
      this.line = this.view.getLineAt(TOP_INSET);
    }
  }

  private renderSurroundings(): void {
    this.restorePosition();
    this.renderNearbyGroups();
  }

  private renderNearbyGroups(): void {
    const margin = RENDER_MARGIN * window.innerHeight;
    while (this.view.renderNextGroup(-margin, window.innerHeight + margin)) {
      this.restorePosition();
    }
  }
}
