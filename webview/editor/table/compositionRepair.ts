import {
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Transaction,
} from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import { listCellRepairs, mapEditedCell, type EditedCell } from './cellRepair';
import { findCell } from './tableModel';

const repairEffect = StateEffect.define();

export function isComposition(transaction: Transaction): boolean {
  return transaction.isUserEvent('input.type.compose');
}

/** The cell that holds composed text, which stays exactly as the IME wrote it until it is committed. */
const composedCellField = StateField.define<EditedCell | null>({
  create: () => null,
  update(cell, transaction): EditedCell | null {
    if (transaction.effects.some(effect => effect.is(repairEffect))) {
      return null;
    }
    if (!transaction.docChanged) {
      return cell;
    }
    const composedCell = findComposedCell(transaction);
    return composedCell && mapEditedCell(composedCell, transaction.changes);
  },
});

function findEnclosingCell(
  state: EditorState,
  from: number,
  to: number,
): EditedCell | null {
  const candidates = [
    state.field(composedCellField, false),
    findCell(state, from)?.cell,
  ];
  return (
    candidates.find(cell => cell && cell.from <= from && to <= cell.to) ?? null
  );
}

/** Returns the cell, in the start state, if `transaction` is a composition that stays inside one. */
export function findComposedCell(transaction: Transaction): EditedCell | null {
  let cell: EditedCell | null = null;
  if (isComposition(transaction)) {
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      cell =
        inserted.lines === 1
          ? findEnclosingCell(transaction.startState, from, to)
          : null;
    });
  }
  return cell;
}

const repairPlugin = ViewPlugin.define(
  view => {
    let timer: number | undefined;

    function repairCell(): void {
      const cell = view.state.field(composedCellField);
      if (cell && !view.compositionStarted) {
        view.dispatch({
          changes: listCellRepairs(view.state.doc, cell),
          effects: repairEffect.of(null),
          // Joins the composition's undo step.
          userEvent: 'input.type.compose',
          filter: false,
        });
      }
    }

    // The last change of a composition can arrive before or after `compositionend`.
    function scheduleRepair(): void {
      if (view.state.field(composedCellField)) {
        window.clearTimeout(timer);
        timer = window.setTimeout(repairCell);
      }
    }

    return {
      repairCell,
      scheduleRepair,
      update: scheduleRepair,
      destroy: () => window.clearTimeout(timer),
    };
  },
  {
    eventObservers: {
      // A key that follows the commit at once must see the repaired row.
      keydown() {
        this.repairCell();
      },
      compositionend() {
        this.scheduleRepair();
      },
    },
  },
);

export const compositionRepair: Extension = [composedCellField, repairPlugin];
