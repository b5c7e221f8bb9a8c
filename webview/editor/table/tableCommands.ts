import { isolateHistory } from '@codemirror/commands';
import {
  Annotation,
  type StateCommand,
  type TransactionSpec,
} from '@codemirror/state';
import type { TableCommand } from '../../../src/bridge/formattingApi';
import { exitTable, selectNextCell } from './cellNavigation';
import { alignColumn, deleteColumn, insertColumn } from './columnEdits';
import {
  deleteRow,
  deleteTable,
  insertRowAbove,
  insertRowBelow,
} from './rowEdits';
import { findCell, type CellLocation } from './tableModel';

/** Exempts a transaction from the grid's editing rules, so that it can change cell borders. */
export const structuralEdit = Annotation.define<true>();

/** Makes `spec` one undo step that may change cell borders. */
export function markStructural(spec: TransactionSpec): TransactionSpec {
  return {
    ...spec,
    annotations: [structuralEdit.of(true), isolateHistory.of('full')],
    scrollIntoView: true,
  };
}

/** The command does nothing, and returns false, unless the caret is in a table. */
export function createCellCommand(
  createSpec: (location: CellLocation) => TransactionSpec,
): StateCommand {
  return ({ state, dispatch }) => {
    const location = findCell(state);
    if (location) {
      dispatch(state.update(markStructural(createSpec(location))));
    }
    return location !== null;
  };
}

export const tableCommands: Record<TableCommand, StateCommand> = {
  insertRowAbove: createCellCommand(insertRowAbove),
  insertRowBelow: createCellCommand(insertRowBelow),
  insertColumnBefore: createCellCommand(cell => insertColumn(cell, 'before')),
  insertColumnAfter: createCellCommand(cell => insertColumn(cell, 'after')),
  deleteRow: createCellCommand(deleteRow),
  deleteColumn: createCellCommand(deleteColumn),
  deleteTable: createCellCommand(deleteTable),
  alignLeft: createCellCommand(cell => alignColumn(cell, 'left')),
  alignCenter: createCellCommand(cell => alignColumn(cell, 'center')),
  alignRight: createCellCommand(cell => alignColumn(cell, 'right')),
  selectNextCell: createCellCommand(selectNextCell),
  exitTable: createCellCommand(({ table }) => exitTable(table)),
};
