import { Prec, type Extension } from '@codemirror/state';
import { keymap } from '@codemirror/view';
import { createCommand } from './createCommand';
import { editorCommands } from './editorCommands';
import { canChangeIndent, indentLines, outdentLines } from './indentation';
import {
  planContinuationLine,
  planLineBreak,
  planMarkerDeletion,
  typedLineBreakFilter,
} from './lineBreaks';
import { urlPasteFilter } from './links';

const markdownKeymap = keymap.of([
  {
    key: 'Enter',
    run: createCommand(planLineBreak),
    shift: createCommand(planContinuationLine),
  },
  { key: 'Backspace', run: createCommand(planMarkerDeletion) },
  // Outside lists and code, and directly after Escape, Tab moves focus out of the editor.
  {
    key: 'Tab',
    run: view => indentLines(view) || canChangeIndent(view.state),
    shift: view => outdentLines(view) || canChangeIndent(view.state),
  },
  // Where a command does not apply, the browser must not format the DOM itself.
  { key: 'Mod-b', run: editorCommands.toggleBold, preventDefault: true },
  {
    key: 'Mod-i',
    // The default keymap would otherwise select the enclosing syntax node.
    run: view => {
      editorCommands.toggleItalic(view);
      return true;
    },
  },
  { key: 'Mod-k', run: editorCommands.toggleLink, preventDefault: true },
  // The history keymap lacks this binding on Windows.
  { key: 'Mod-Shift-z', run: editorCommands.redo, preventDefault: true },
]);

/** What keys and pasted text do in Markdown, in both modes. */
export const typingRules: Extension = [
  Prec.high(markdownKeymap),
  typedLineBreakFilter,
  urlPasteFilter,
];
