import { defaultKeymap, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import {
  EditorView,
  highlightSpecialChars,
  keymap,
  placeholder,
  ViewPlugin,
} from '@codemirror/view';

const CARET_MARGIN = 32;

/** The soft keyboard shrinks the WebView, which can leave the caret below its bottom edge. */
const caretAboveKeyboard = ViewPlugin.define(view => {
  function revealCaret(): void {
    if (view.hasFocus) {
      view.dispatch({ scrollIntoView: true });
    }
  }
  window.addEventListener('resize', revealCaret);
  return { destroy: () => window.removeEventListener('resize', revealCaret) };
});

/** Text input that does not depend on Markdown or on the mode. */
export const baseExtensions: Extension = [
  EditorView.lineWrapping,
  EditorView.contentAttributes.of({
    'aria-label': 'Markdown editor',
    spellcheck: 'true',
    autocorrect: 'on',
    autocapitalize: 'sentences',
  }),
  EditorView.theme({ '.cm-line': { padding: '0' } }),
  EditorView.scrollMargins.of(() => ({ bottom: CARET_MARGIN })),
  caretAboveKeyboard,
  // Widgets keep control characters out of the editable DOM, which would drop them.
  // CodeMirror itself reads U+FFFF from the DOM as a line break.
  highlightSpecialChars({ addSpecialChars: /\uFFFF/ }),
  placeholder('Start writing…'),
  keymap.of([...historyKeymap, ...defaultKeymap]),
];
