import { forceParsing } from '@codemirror/language';
import type { EditorView } from '@codemirror/view';
import type { FormattingApi } from '../../../src/bridge/formattingApi';
import { editorCommands } from './editorCommands';

const PARSE_TIMEOUT_MS = 500;

/** Android keeps ordinary words in composition, and can type the word again wherever a command moves the caret. */
function commitComposition(view: EditorView): void {
  if (view.compositionStarted) {
    view.contentDOM.blur();
    view.focus();
  }
}

export function createFormattingApi(view: EditorView): FormattingApi {
  return {
    runCommand: command => {
      commitComposition(view);
      // Commands read the syntax tree, which CodeMirror builds only as far as the viewport.
      const { doc, selection } = view.state;
      forceParsing(view, doc.lineAt(selection.main.to).to, PARSE_TIMEOUT_MS);
      editorCommands[command](view);
    },
    typeText: text => {
      commitComposition(view);
      view.dispatch(view.state.replaceSelection(text), {
        userEvent: 'input.type',
        scrollIntoView: true,
      });
    },
  };
}
