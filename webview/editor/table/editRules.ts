import {
  EditorState,
  Transaction,
  type Extension,
  type TransactionSpec,
} from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';
import { listChanges } from '../listChanges';
import { protectBorders, type SafeChange } from './borderProtection';
import { listEditRepairs } from './cellRepair';
import { findComposedCell } from './compositionRepair';
import { createEnterSpec } from './enterKey';
import { structuralEdit } from './tableCommands';
import { findTable } from './tableModel';

const LINE_COMMANDS = ['move.line', 'input.copyline', 'delete.line'];

/** Whole lines may be moved, copied and deleted among a table's body rows, but not across their edge. */
function isLineCommandSafe(state: EditorState, changes: TextChange[]): boolean {
  const offsets = changes.flatMap(({ from, to }) => [from, to]);
  const table = offsets.map(offset => findTable(state, offset)).find(Boolean);
  return (
    !table ||
    offsets.every(offset => offset >= table.delimiter.to && offset <= table.to)
  );
}

/** An Android keyboard can insert the line break without a key event. */
function isEnter(transaction: Transaction, changes: TextChange[]): boolean {
  return (
    transaction.isUserEvent('input.type') &&
    changes.every(({ insert }) => /^\n+$/.test(insert))
  );
}

/** Returns `transaction` with `safeChanges` in place of its own. */
function replaceChanges(
  transaction: Transaction,
  safeChanges: SafeChange[],
): TransactionSpec {
  const { startState, scrollIntoView, newSelection } = transaction;
  const changes = startState.changes(safeChanges);
  if (changes.empty) {
    // A refused Backspace stops at a cell's start, but steps over the blank line below a table.
    const isInTable = findTable(startState, startState.selection.main.head);
    return isInTable ? {} : { selection: newSelection, scrollIntoView };
  }
  const [first] = safeChanges;
  return {
    changes,
    selection:
      first && newSelection.main.empty
        ? { anchor: first.from + first.insert.length }
        : startState.selection.map(changes),
    userEvent: transaction.annotation(Transaction.userEvent),
    scrollIntoView,
  };
}

function areChangesEqual(left: TextChange[], right: TextChange[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ from, to, insert }, index) => {
      const other = right[index];
      return other?.from === from && other.to === to && other.insert === insert;
    })
  );
}

/** Keeps each table's rows and cells intact, whatever is typed, pasted or deleted. */
export const editRules: Extension = EditorState.transactionFilter.of(
  transaction => {
    if (
      !transaction.docChanged ||
      transaction.annotation(structuralEdit) ||
      findComposedCell(transaction)
    ) {
      return transaction;
    }
    const state = transaction.startState;
    const changes = listChanges(transaction.changes);
    if (LINE_COMMANDS.some(userEvent => transaction.isUserEvent(userEvent))) {
      return isLineCommandSafe(state, changes) ? transaction : [];
    }
    const enterSpec = isEnter(transaction, changes) && createEnterSpec(state);
    if (enterSpec) {
      return enterSpec;
    }

    const safeChanges = changes.flatMap(change =>
      protectBorders(state, change),
    );
    const spec = areChangesEqual(changes, safeChanges)
      ? transaction
      : replaceChanges(transaction, safeChanges);
    const repairs = listEditRepairs(
      state,
      safeChanges,
      safeChanges.flatMap(({ cell }) => cell ?? []),
    );
    return repairs.length > 0
      ? [spec, { changes: repairs, sequential: true }]
      : spec;
  },
);
