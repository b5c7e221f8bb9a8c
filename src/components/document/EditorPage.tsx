import { useCallback, type ReactElement } from 'react';
import type { EditorPageApi } from '../../bridge/editorApi';
import type { PageConnection } from '../../bridge/pageApi';
import { connectEditor, createEditorHost } from '../../editor/editorConnection';
import { useAppDispatch } from '../../store/hooks';
import PageView from '../PageView';

export default function EditorPage(): ReactElement {
  const dispatch = useAppDispatch();
  const setConnection = useCallback(
    (page: PageConnection<EditorPageApi> | null) =>
      dispatch(connectEditor(page)),
    [dispatch],
  );
  return (
    <PageView
      pageName="editor"
      title="Markdown editor"
      host={createEditorHost(dispatch)}
      onConnectionChange={setConnection}
    />
  );
}
