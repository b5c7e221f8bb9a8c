import Eye from 'lucide-react-native/icons/eye';
import { useCallback, type ReactElement } from 'react';
import type { PageConnection } from '../../bridge/pageApi';
import type { RendererPageApi } from '../../bridge/rendererApi';
import { selectActiveText } from '../../document/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import {
  connectRenderer,
  createRendererHost,
  saveTableOrder,
} from '../../view/rendererConnection';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import PageCover from '../PageCover';
import PageView from '../PageView';
import Snackbar from '../Snackbar';

export default function PreviewPage(): ReactElement {
  const dispatch = useAppDispatch();
  const isBlank = useAppSelector(state => !/\S/.test(selectActiveText(state)));
  const isRendered = useAppSelector(
    state => state.view.renderedDocumentId === state.document.activeDocumentId,
  );
  const sortedColumnTitle = useAppSelector(
    state => state.view.sortedColumnTitle,
  );
  const setConnection = useCallback(
    (page: PageConnection<RendererPageApi> | null) =>
      dispatch(connectRenderer(page)),
    [dispatch],
  );

  return (
    <>
      <PageView
        pageName="renderer"
        title="Markdown preview"
        host={createRendererHost(dispatch)}
        onConnectionChange={setConnection}
      />
      {(isBlank || !isRendered) && (
        <PageCover>
          {isBlank ? (
            <EmptyState
              icon={Eye}
              title="Nothing to preview"
              message="What you write in the editor shows up here."
            />
          ) : (
            <LoadingState
              title="Preparing the preview…"
              message="A long file can take a moment."
            />
          )}
        </PageCover>
      )}
      {sortedColumnTitle !== null && (
        <Snackbar
          message={
            sortedColumnTitle ? `Sorted by ${sortedColumnTitle}` : 'Sorted'
          }
          action={{
            label: 'Save order to document',
            onPress: () => dispatch(saveTableOrder()),
          }}
          bottomOffset={space.md}
        />
      )}
    </>
  );
}
