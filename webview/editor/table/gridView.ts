import { syntaxTree } from '@codemirror/language';
import type { Extension, Range, Transaction } from '@codemirror/state';
import {
  BlockWrapper,
  Decoration,
  EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import { shouldRebuildDecorations } from '../rich/updatePolicy';
import {
  formatRowStyle,
  measureColumns,
  type ColumnWidth,
} from './columnWidths';
import { decorateRow, hideDelimiterRow, markCells } from './rowDecorations';
import { listRows, readTable, type Table } from './tableModel';
import type { Row } from './tableRow';
import { wrapTable } from './tableWrappers';

function listVisibleTableNodes({ state, viewport }: EditorView): SyntaxNode[] {
  const nodes: SyntaxNode[] = [];
  syntaxTree(state).iterate({
    ...viewport,
    enter: cursor => {
      if (cursor.name === 'Table') {
        nodes.push(cursor.node);
      }
      return !cursor.type.is('LeafBlock');
    },
  });
  return nodes;
}

/** CodeMirror keeps the caret's line in the DOM when it is outside the viewport. */
function listRenderedRows(
  { state, viewport }: EditorView,
  table: Table,
): Row[] {
  const { head } = state.selection.main;
  const isAbove = head >= table.from && head < viewport.from;
  const isBelow = head <= table.to && head > viewport.to;
  return [
    ...(isAbove ? listRows(table, head, head) : []),
    ...listRows(table, viewport.from, viewport.to),
    ...(isBelow ? listRows(table, head, head) : []),
  ];
}

function isBulkEdit(transaction: Transaction): boolean {
  return (
    transaction.docChanged &&
    !['input.type', 'delete.backward', 'delete.forward'].some(userEvent =>
      transaction.isUserEvent(userEvent),
    )
  );
}

class GridView {
  wrappers = BlockWrapper.set([]);
  cellMarks = Decoration.none;
  decorations = Decoration.none;
  /** By table offset. While the user types, columns only grow and no table is read in full. */
  private columnWidths = new Map<number, ColumnWidth[]>();

  constructor(view: EditorView) {
    this.buildGrid(view);
  }

  update(update: ViewUpdate): void {
    const { view, changes, transactions, selectionSet, docChanged } = update;
    if (transactions.some(isBulkEdit)) {
      this.columnWidths.clear();
    } else if (docChanged) {
      this.columnWidths = new Map(
        [...this.columnWidths].map(([from, widths]) => [
          changes.mapPos(from),
          widths,
        ]),
      );
    }

    const isCaretMove = selectionSet && !docChanged && !view.composing;
    if (isCaretMove || shouldRebuildDecorations(update)) {
      this.buildGrid(view);
    } else {
      this.wrappers = this.wrappers.map(changes);
      this.cellMarks = this.cellMarks.map(changes);
      this.decorations = this.decorations.map(changes);
    }
  }

  private buildGrid(view: EditorView): void {
    const { doc, selection } = view.state;
    const nodes = listVisibleTableNodes(view);
    const tables = nodes.map(node => readTable(doc, node));
    const caret = selection.main.head;
    const columnWidths = new Map<number, ColumnWidth[]>();
    const cellMarks: Range<Decoration>[] = [];
    const decorations = tables.map(hideDelimiterRow);
    for (const table of tables) {
      const rows = listRenderedRows(view, table);
      const knownWidths = this.columnWidths.get(table.from);
      const widths = knownWidths
        ? measureColumns(rows, knownWidths)
        : measureColumns(listRows(table));
      columnWidths.set(table.from, widths);
      const style = formatRowStyle(widths);
      for (const row of rows) {
        cellMarks.push(...markCells(table, row));
        decorations.push(...decorateRow(table, row, style, caret));
      }
    }
    this.columnWidths = columnWidths;
    this.wrappers = BlockWrapper.set(
      nodes.flatMap(node => wrapTable(doc, node)),
    );
    this.cellMarks = Decoration.set(cellMarks);
    this.decorations = Decoration.set(decorations, true);
  }
}

/** Styles the source lines of the visible tables as a grid. */
export const gridView: Extension = ViewPlugin.fromClass(GridView, {
  decorations: grid => grid.decorations,
  provide: plugin => [
    EditorView.blockWrappers.of(
      view => view.plugin(plugin)?.wrappers ?? BlockWrapper.set([]),
    ),
    // Inline formatting and search matches must nest inside a cell, not split it.
    EditorView.outerDecorations.of(
      view => view.plugin(plugin)?.cellMarks ?? Decoration.none,
    ),
  ],
});
