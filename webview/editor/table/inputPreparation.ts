import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { findTableAbove } from './borderProtection';
import { findCell, getRowPrefix } from './tableModel';

/** To type over such a selection, a browser would merge the cells' elements and lose text. */
function isBorderSelected(state: EditorState): boolean {
  const { from, to, empty } = state.selection.main;
  const location = empty
    ? null
    : (findCell(state, from) ?? findCell(state, to));
  return (
    location !== null && (from < location.cell.from || to > location.cell.to)
  );
}

function typeText(view: EditorView, text: string): void {
  view.dispatch(view.state.replaceSelection(text), {
    userEvent: 'input.type',
    scrollIntoView: true,
  });
}

/** Opening a file or switching modes can leave the caret on hidden syntax. Setting it applies the caret rules. */
function moveCaretIntoCell(view: EditorView): void {
  const { selection } = view.state;
  const location = findCell(view.state);
  if (!location) {
    return;
  }
  const { table, row, cell } = location;
  const { head } = selection.main;
  if (row === table.delimiter || head < cell.textFrom || head > cell.to) {
    view.dispatch({ selection });
  }
}

/** Makes the edits that cannot wait until the browser has changed the DOM. */
export const inputPreparation: Extension = EditorView.domEventHandlers({
  keydown: (_event, view) => moveCaretIntoCell(view),
  beforeinput: ({ inputType, data }, view) => {
    const isHandled =
      inputType === 'insertText' && isBorderSelected(view.state);
    if (isHandled) {
      typeText(view, data ?? '');
    }
    return isHandled;
  },
  compositionstart: (_event, view) => {
    moveCaretIntoCell(view);
    if (isBorderSelected(view.state)) {
      typeText(view, '');
    }
    // Adding the blank line later, above composed text, would end the composition.
    const table = findTableAbove(view.state, view.state.selection.main.from);
    if (table) {
      typeText(view, `\n${getRowPrefix(table)}`);
    }
  },
});
