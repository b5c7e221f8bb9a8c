import { defaultKeymap, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import {
  EditorView,
  highlightSpecialChars,
  keymap,
  placeholder,
  tooltips,
  ViewPlugin,
} from '@codemirror/view';
import { textDirection } from './textDirection';

const CARET_MARGIN = 32;
const TOOLTIP_MARGIN = 8;

/** The soft keyboard shrinks the WebView, which can leave the caret below its bottom edge. */
const caretAboveKeyboard = ViewPlugin.define(view => {
  let { innerWidth: oldWidth, innerHeight: oldHeight } = window;

  function revealCaret(): void {
    const caret = view.coordsAtPos(view.state.selection.main.head);
    const wasCaretVisible = caret && caret.bottom > 0 && caret.top < oldHeight;
    if (view.hasFocus && wasCaretVisible && window.innerWidth === oldWidth) {
      view.dispatch({ scrollIntoView: true });
    }
    oldWidth = window.innerWidth;
    oldHeight = window.innerHeight;
  }
  window.addEventListener('resize', revealCaret);
  return { destroy: () => window.removeEventListener('resize', revealCaret) };
});

/** Text input that does not depend on the mode. */
export const baseExtensions: Extension = [
  EditorView.lineWrapping,
  EditorView.contentAttributes.of({
    'aria-label': 'Markdown editor',
    tabindex: '0',
    spellcheck: 'true',
    autocorrect: 'on',
    autocapitalize: 'sentences',
  }),
  EditorView.theme({ '.cm-line': { padding: '0' } }),
  EditorView.scrollMargins.of(() => ({ bottom: CARET_MARGIN })),
  caretAboveKeyboard,
  textDirection,
  // Widgets keep control characters out of the editable DOM, which would drop them.
  // CodeMirror itself reads U+FFFF from the DOM as a line break.
  highlightSpecialChars({ addSpecialChars: /\uFFFF/ }),
  tooltips({
    tooltipSpace: () => ({
      top: TOOLTIP_MARGIN,
      left: TOOLTIP_MARGIN,
      right: window.innerWidth - TOOLTIP_MARGIN,
      bottom: window.innerHeight - TOOLTIP_MARGIN,
    }),
  }),
  placeholder('Start writing…'),
  keymap.of([...historyKeymap, ...defaultKeymap]),
];
