import ListTree from 'lucide-react-native/icons/list-tree';
import { useEffect, useState, type ReactElement } from 'react';
import type { Heading } from '../../bridge/editorApi';
import { requestEditor } from '../../editor/editorCalls';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import Sheet from '../modal/Sheet';
import HeadingList from './HeadingList';

export default function HeadingsSheet(): ReactElement {
  const dispatch = useAppDispatch();
  // The sheet can open before the editor page has loaded. Its first counts repeat the request.
  const hasEditorReported = useAppSelector(
    state => state.editor.counts !== null,
  );
  const [headings, setHeadings] = useState<Heading[] | null>(null);

  useEffect(() => {
    void dispatch(requestEditor('getHeadings')).then(setHeadings);
  }, [dispatch, hasEditorReported]);

  return (
    <Sheet title="Headings">
      {headings === null && (
        <LoadingState
          title="Finding headings…"
          message="A long file can take a moment."
        />
      )}
      {headings?.length === 0 && (
        <EmptyState
          icon={ListTree}
          title="No headings"
          message="Start a line with # and a space to make one."
        />
      )}
      {headings && headings.length > 0 && <HeadingList headings={headings} />}
    </Sheet>
  );
}
