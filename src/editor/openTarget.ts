import { documentActions } from '../document/documentSlice';
import { selectIsDocumentReady } from '../document/selectors';
import { findAnchoredHeading } from '../links/headingAnchors';
import type { AsyncAppThunk } from '../store/types';
import { scrollToLine } from '../view/scrollSync';
import { selectLayout } from '../view/selectors';
import { viewActions } from '../view/viewSlice';
import { focusEditor, requestEditor } from './editorCalls';

/** Shows what the active document was opened for, once the document and the editor are both ready. */
export function showOpenTarget(): AsyncAppThunk {
  return async (dispatch, getState, { pages: { editor } }) => {
    const { target } = getState().document;
    if (!editor || !target || !selectIsDocumentReady(getState())) {
      return;
    }
    dispatch(documentActions.targetShown());

    if (target.type === 'heading') {
      const headings = await dispatch(requestEditor('getHeadings'));
      const heading = findAnchoredHeading(headings ?? [], target.anchor);
      if (heading) {
        dispatch(scrollToLine(heading.line));
      }
      return;
    }

    if (selectLayout(getState()) === 'preview') {
      dispatch(viewActions.layoutChanged('editor'));
    }
    if (target.type === 'match') {
      dispatch(scrollToLine(target.range.line));
      editor.notify('markRange', target.range);
    } else {
      dispatch(focusEditor());
    }
  };
}
