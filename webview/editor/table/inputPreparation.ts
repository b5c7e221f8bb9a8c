import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { findTableAbove } from './borderProtection';
import { findCell, getRowPrefix } from './tableModel';

/** To type over several cells, a browser would merge their elements and move text between them. */
function clearSelectedCells(view: EditorView): void {
  const { state } = view;
  const { from, to, empty } = state.selection.main;
  const location = !empty && (findCell(state, from) ?? findCell(state, to));
  if (location && (from < location.cell.from || to > location.cell.to)) {
    view.dispatch(state.replaceSelection(''), { userEvent: 'input.type' });
  }
}

/** Adds the blank line below a table now, because adding it above composed text would end the composition. */
function separateFromTable(view: EditorView): void {
  const { state } = view;
  const table = findTableAbove(state, state.selection.main.from);
  if (table) {
    view.dispatch(state.replaceSelection(`\n${getRowPrefix(table)}`), {
      userEvent: 'input.type',
    });
  }
}

/** Makes the edits that cannot wait until the browser has changed the DOM. */
export const inputPreparation: Extension = EditorView.domEventObservers({
  beforeinput: ({ inputType }, view) => {
    if (inputType === 'insertText') {
      clearSelectedCells(view);
    }
  },
  compositionstart: (_event, view) => {
    clearSelectedCells(view);
    separateFromTable(view);
  },
});
