import type { ExportSource } from '../bridge/exportApi';
import type { TableSortState } from '../bridge/rendererApi';
import { flushEditor } from '../document/editorSync';
import type { OpenDocument } from '../document/model';
import { selectActiveDocument } from '../document/selectors';
import { removeMarkdownExtension } from '../library/entryNames';
import type { AsyncAppThunk } from '../store/types';
import { getEntryName } from '../utils/uri';
import { selectLayout } from '../view/selectors';

function readTableSorts({
  documentId,
  revision,
  text,
}: OpenDocument): AsyncAppThunk<TableSortState[]> {
  return async (_dispatch, getState, { pages: { renderer } }) => {
    // A hidden preview can still hold the previous document.
    if (!renderer || getState().view.renderedDocumentId !== documentId) {
      return [];
    }
    const sorts = await renderer.request('getTableSorts');
    if (sorts.length === 0 || selectLayout(getState()) !== 'editor') {
      return sorts;
    }
    // A hidden preview has missed the edits that may have moved the sorted tables.
    await renderer.request(
      'renderDocument',
      { documentId, revision, text },
      null,
    );
    return renderer.request('getTableSorts');
  };
}

/** Resolves to the active document as the user sees it, with its unsaved edits. */
export function readExportSource(): AsyncAppThunk<ExportSource> {
  return async (dispatch, getState) => {
    await dispatch(flushEditor());
    const document = selectActiveDocument(getState());
    if (!document) {
      throw new Error('readExportSource failed: no document is active');
    }
    return {
      title: removeMarkdownExtension(getEntryName(document.uri)),
      text: document.text,
      tableSorts: await dispatch(readTableSorts(document)),
    };
  };
}
