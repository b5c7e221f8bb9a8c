import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap, runScopeHandlers } from '@codemirror/view';
import { markdownLanguage } from '../webview/editor/markdown/markdownLanguage';
import { tableGrid } from '../webview/editor/table/tableGrid';

let currentView: EditorView | undefined;

// jsdom has no layout, so a view must be gone before its first measurement.
afterEach(() => currentView?.destroy());

/** An editor in jsdom. In marked text, one "^" is the caret, and two enclose a selection. */
export class TableEditor {
  readonly view: EditorView;

  constructor(markedText: string, mode: Extension = tableGrid) {
    const anchor = markedText.indexOf('^');
    currentView?.destroy();
    this.view = currentView = new EditorView({
      doc: markedText.replaceAll('^', ''),
      selection: {
        anchor,
        head: Math.max(anchor, markedText.lastIndexOf('^') - 1),
      },
      extensions: [
        markdownLanguage,
        mode,
        history(),
        keymap.of([...defaultKeymap, ...historyKeymap]),
      ],
    });
  }

  get text() {
    return this.view.state.doc.toString();
  }

  get markedText() {
    const { head } = this.view.state.selection.main;
    return `${this.text.slice(0, head)}^${this.text.slice(head)}`;
  }

  /** Inserts `text` without a key event. */
  insertText(text: string, userEvent = 'input.type') {
    this.view.dispatch(this.view.state.replaceSelection(text), { userEvent });
  }

  /** `name` is as in a CodeMirror keymap, such as "Shift-Tab". */
  pressKey(name: string) {
    const event = new KeyboardEvent('keydown', {
      key: name.split('-').at(-1),
      altKey: name.includes('Alt-'),
      ctrlKey: name.includes('Ctrl-'),
      shiftKey: name.includes('Shift-'),
    });
    runScopeHandlers(this.view, event, 'editor');
  }
}
