import type { TransactionSpec } from '@codemirror/state';
import { WidgetType, type EditorView } from '@codemirror/view';
import { exitTable, selectCell } from './cellNavigation';
import { markStructural } from './tableCommands';
import { findCell, type CellLocation } from './tableModel';

/** `createSpec` receives the cell that precedes the button. */
function createButton(
  view: EditorView,
  className: string,
  createSpec: (location: CellLocation) => TransactionSpec,
): HTMLElement {
  const button = document.createElement('button');
  button.className = className;
  button.tabIndex = -1;
  // Keeps the focus, and with it the soft keyboard, in the editor.
  button.addEventListener('mousedown', event => event.preventDefault());
  button.addEventListener('click', () => {
    const location = findCell(view.state, view.posAtDOM(button));
    if (location) {
      view.dispatch(markStructural(createSpec(location)));
      view.focus();
    }
  });
  return button;
}

/** Fills a column that a short row lacks, where there is no source to put the caret in. */
export class MissingCellWidget extends WidgetType {
  constructor(private readonly columnIndex: number) {
    super();
  }

  override eq(other: MissingCellWidget): boolean {
    return other.columnIndex === this.columnIndex;
  }

  toDOM(view: EditorView): HTMLElement {
    const button = createButton(
      view,
      'cm-tableMissingCell',
      ({ table, rowIndex }) => selectCell(table, rowIndex, this.columnIndex),
    );
    button.setAttribute('aria-label', 'Add cell');
    return button;
  }
}

export class ExitTableWidget extends WidgetType {
  toDOM(view: EditorView): HTMLElement {
    const button = createButton(view, 'cm-tableExit', ({ table }) =>
      exitTable(table),
    );
    button.textContent = 'Write below the table';
    return button;
  }
}

/** Stands in for a missing padding space, which keeps the caret out of the hidden pipe's 1 px text. */
export class PaddingWidget extends WidgetType {
  toDOM(): HTMLElement {
    const element = document.createElement('span');
    element.className = 'cm-tablePadding';
    return element;
  }

  override ignoreEvent(): boolean {
    return false;
  }
}
