import { isolateHistory } from '@codemirror/commands';
import type {
  ChangeSpec,
  EditorState,
  StateCommand,
  TransactionSpec,
} from '@codemirror/state';

/** Returns a command that makes one undo step. It does not apply where `planEdit` returns null. */
export function createCommand(
  planEdit: (state: EditorState) => TransactionSpec | null,
): StateCommand {
  return ({ state, dispatch }) => {
    const edit = planEdit(state);
    if (edit) {
      dispatch(
        state.update(edit, {
          userEvent: 'input.format',
          annotations: isolateHistory.of('full'),
          scrollIntoView: true,
        }),
      );
    }
    return edit !== null;
  };
}

/** Keeps the selection on its text, and a caret after a marker that is inserted at it. */
export function planMarkerChanges(
  state: EditorState,
  changeSpec: ChangeSpec,
): TransactionSpec | null {
  const changes = state.changes(changeSpec);
  return changes.empty
    ? null
    : { changes, selection: state.selection.map(changes, 1) };
}
