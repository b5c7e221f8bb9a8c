import type { BundledDocumentApi } from './bundledDocumentApi';
import type {
  DocumentEdit,
  DocumentSnapshot,
  PageApi,
  PageHostApi,
  ScrollApi,
} from './pageApi';

export interface TableSortState {
  /** The position of the table among the document's Markdown tables. */
  tableIndex: number;
  column: number;
  direction: 'asc' | 'desc';
}

/** What the app can call on the renderer page. */
export interface RendererPageApi
  extends PageApi, ScrollApi, BundledDocumentApi {
  /**
   * Replaces the blocks that changed. A null `scrollLine` keeps the reading position.
   * The app sends the next revision only after this call has returned.
   */
  renderDocument: (
    snapshot: DocumentSnapshot,
    scrollLine: number | null,
  ) => void | Promise<void>;
  /** Requests the edit that writes the last sorted table's order to the source. */
  saveTableOrder: () => void;
  getTableSorts: () => TableSortState[];
}

/** What the renderer page can call on the app. */
export interface RendererHostApi extends PageHostApi {
  /** Sends one undoable edit to the editor. Resolves to false if its revision is stale. */
  requestEdit: (edit: DocumentEdit) => Promise<boolean>;
  /** Reports the header text of the column that `saveTableOrder` would save, or null for none. */
  reportTableSort: (columnTitle: string | null) => void;
}
