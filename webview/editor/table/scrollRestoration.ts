import type { Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import { findTable } from './tableModel';

interface ScrolledTable {
  frame: Element;
  from: number;
  scrollLeft: number;
}

/** CodeMirror replaces a long table's frame as rows enter the viewport, which resets its horizontal scroll. */
export const scrollRestoration: Extension = ViewPlugin.define(view => {
  let scrolledTable: ScrolledTable | null = null;

  function findTableStart(frame: Element): number | undefined {
    const row = frame.querySelector('.cm-tableRow');
    return row ? findTable(view.state, view.posAtDOM(row))?.from : undefined;
  }

  function recordScroll({ target: frame }: Event): void {
    if (frame instanceof Element && frame.matches('.cm-table')) {
      const from = findTableStart(frame);
      scrolledTable =
        from === undefined
          ? null
          : { frame, from, scrollLeft: frame.scrollLeft };
    }
  }

  // Scroll events do not bubble.
  view.contentDOM.addEventListener('scroll', recordScroll, true);

  return {
    update({ changes }) {
      if (scrolledTable) {
        scrolledTable.from = changes.mapPos(scrolledTable.from);
      }
    },
    docViewUpdate() {
      if (!scrolledTable || scrolledTable.frame.isConnected) {
        return;
      }
      for (const frame of view.contentDOM.querySelectorAll('.cm-table')) {
        if (findTableStart(frame) === scrolledTable.from) {
          frame.scrollLeft = scrolledTable.scrollLeft;
          scrolledTable.frame = frame;
        }
      }
    },
    destroy: () =>
      view.contentDOM.removeEventListener('scroll', recordScroll, true),
  };
});
