import type { AppThunk, StartListening } from '../store/types';
import { selectLayout } from './selectors';
import { viewActions } from './viewSlice';

export type PaneName = 'editor' | 'renderer';

/** Scrolls the editor and the preview. */
export function scrollToLine(scrollLine: number): AppThunk {
  return (dispatch, _getState, { pages }) => {
    dispatch(viewActions.scrollLineChanged(scrollLine));
    pages.editor?.notify('scrollToLine', scrollLine);
    pages.renderer?.notify('scrollToLine', scrollLine);
  };
}

interface ScrollReport {
  source: PaneName;
  documentId: string;
  scrollLine: number;
  isUserScroll: boolean;
}

/** Only the user's own scrolling moves the other pane, so the two cannot feed back into each other. */
export function receiveScroll({
  source,
  documentId,
  scrollLine,
  isUserScroll,
}: ScrollReport): AppThunk {
  return (dispatch, getState, { pages }) => {
    const layout = selectLayout(getState());
    const mainPane = layout === 'preview' ? 'renderer' : 'editor';
    const isLinked = layout === 'split' && isUserScroll;
    if (
      documentId !== getState().document.activeDocumentId ||
      (source !== mainPane && !isLinked)
    ) {
      return;
    }
    dispatch(viewActions.scrollLineChanged(scrollLine));
    if (isLinked && source === 'editor') {
      pages.renderer?.notify('scrollToLine', scrollLine);
    } else if (isLinked) {
      pages.editor?.notify('scrollToLine', scrollLine);
    }
  };
}

export function startScrollSync(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectLayout(state) !== selectLayout(previous) &&
      state.document.activeDocumentId === previous.document.activeDocumentId,
    effect: (_action, { dispatch, getState, extra: { pages } }) => {
      if (selectLayout(getState()) === 'preview') {
        pages.editor?.notify('setFocus', false);
      }
      dispatch(scrollToLine(getState().view.prefs.scrollLine));
    },
  });
}
