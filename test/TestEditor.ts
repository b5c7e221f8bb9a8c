import { history } from '@codemirror/commands';
import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState, Transaction } from '@codemirror/state';
import { markdownLanguage } from '../webview/editor/markdown/markdownLanguage';

/** Parsing has a time limit, which a busy machine can reach even in a short text. */
function completeParsing(state: EditorState) {
  ensureSyntaxTree(state, state.doc.length, Infinity);
  return state.update().state;
}

/** An editor without a DOM. In its marked text, "‸" is the caret and "«…»" is the selection. */
export class TestEditor {
  state: EditorState;

  constructor(markedText: string, extensions = []) {
    const anchor = Math.max(0, markedText.search(/[‸«]/));
    const head = Math.max(anchor, markedText.indexOf('»') - 1);
    this.state = completeParsing(
      EditorState.create({
        doc: markedText.replace(/[‸«»]/g, ''),
        selection: { anchor, head },
        extensions: [markdownLanguage, history(), extensions],
      }),
    );
  }

  dispatch = spec => {
    const transaction =
      spec instanceof Transaction ? spec : this.state.update(spec);
    this.state = completeParsing(transaction.state);
  };

  get text() {
    return this.state.doc.toString();
  }

  get markedText() {
    const { from, to } = this.state.selection.main;
    const selection = from === to ? '‸' : `«${this.text.slice(from, to)}»`;
    return this.text.slice(0, from) + selection + this.text.slice(to);
  }
}

/** Returns the marked text after `commands` have run on `markedText`. */
export function applyCommands(markedText: string, ...commands) {
  const editor = new TestEditor(markedText);
  for (const command of commands) {
    command(editor);
  }
  return editor.markedText;
}
