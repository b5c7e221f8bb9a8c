import type { DocumentVersion, PageConnection } from '../bridge/pageApi';
import type { RendererHostApi, RendererPageApi } from '../bridge/rendererApi';
import { selectActiveDocument } from '../document/selectors';
import { requestEditor } from '../editor/editorCalls';
import type {
  AppDispatch,
  AppThunk,
  AsyncAppThunk,
  StartListening,
} from '../store/types';
import { logFailure } from '../utils/logFailure';
import { createPageHost } from './pageHost';
import { selectLayout } from './selectors';
import { viewActions } from './viewSlice';

/** The last version sent to each loaded page, and whether that page is still rendering it. */
const lastRequests = new WeakMap<
  PageConnection<RendererPageApi>,
  DocumentVersion & { isInFlight: boolean }
>();

/** Sends the text to a visible preview, one message at a time, skipping the revisions in between. */
function updatePreview(): AsyncAppThunk {
  return async (dispatch, getState, { pages: { renderer } }) => {
    const document = selectActiveDocument(getState());
    if (!renderer || !document || selectLayout(getState()) === 'editor') {
      return;
    }
    const { documentId, revision, text } = document;
    const previous = lastRequests.get(renderer);
    const isSameDocument = previous?.documentId === documentId;
    if (
      previous?.isInFlight ||
      (isSameDocument && previous.revision === revision)
    ) {
      return;
    }

    const request = { documentId, revision, isInFlight: true };
    lastRequests.set(renderer, request);
    try {
      const scrollLine = isSameDocument
        ? null
        : getState().view.prefs.scrollLine;
      await renderer.request(
        'renderDocument',
        { documentId, revision, text },
        scrollLine,
      );
      dispatch(viewActions.renderedDocumentChanged(documentId));
    } catch (error) {
      logFailure('renderDocument', error);
    }
    request.isInFlight = false;
    void dispatch(updatePreview());
  };
}

/** Called with the page once it has loaded, also after a crash, and with null when it is gone. */
export function connectRenderer(
  renderer: PageConnection<RendererPageApi> | null,
): AppThunk {
  return (dispatch, _getState, { pages }) => {
    pages.renderer = renderer;
    dispatch(viewActions.renderedDocumentChanged(null));
    dispatch(viewActions.tableSortChanged(null));
    void dispatch(updatePreview());
  };
}

export function saveTableOrder(): AppThunk {
  return (_dispatch, _getState, { pages }) =>
    pages.renderer?.notify('saveTableOrder');
}

export function createRendererHost(dispatch: AppDispatch): RendererHostApi {
  return {
    ...createPageHost(dispatch, 'renderer'),
    requestEdit: async edit =>
      (await dispatch(requestEditor('applyEdit', edit))) ?? false,
    reportTableSort: columnTitle =>
      dispatch(viewActions.tableSortChanged(columnTitle)),
  };
}

export function startPreviewUpdates(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectLayout(state) !== 'editor' &&
      (selectLayout(previous) === 'editor' ||
        selectActiveDocument(state) !== selectActiveDocument(previous)),
    effect: (_action, { dispatch }) => dispatch(updatePreview()),
  });
}
