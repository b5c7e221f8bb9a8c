import type { Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import { findTable } from './tableModel';

/** CodeMirror replaces a long table's frame as rows enter the viewport, which resets its horizontal scroll. */
export const scrollRestoration: Extension = ViewPlugin.define(view => {
  /** The offset of the table that was scrolled last. */
  let tableFrom: number | undefined;
  let scrollLeft = 0;
  let hasViewportMoved = false;

  function findTableStart(frame: Element): number | undefined {
    const row = frame.querySelector('.cm-tableRow');
    return row ? findTable(view.state, view.posAtDOM(row))?.from : undefined;
  }

  function recordScroll({ target }: Event): void {
    if (target instanceof Element && target.matches('.cm-table')) {
      tableFrom = findTableStart(target);
      scrollLeft = target.scrollLeft;
    }
  }

  // Scroll events do not bubble.
  view.contentDOM.addEventListener('scroll', recordScroll, true);

  return {
    update({ changes, viewportMoved }) {
      tableFrom &&= changes.mapPos(tableFrom);
      hasViewportMoved = viewportMoved;
    },
    docViewUpdate() {
      if (tableFrom === undefined || !hasViewportMoved) {
        return;
      }
      for (const frame of view.contentDOM.querySelectorAll('.cm-table')) {
        if (findTableStart(frame) === tableFrom) {
          frame.scrollLeft = scrollLeft;
        }
      }
    },
    destroy: () =>
      view.contentDOM.removeEventListener('scroll', recordScroll, true),
  };
});
