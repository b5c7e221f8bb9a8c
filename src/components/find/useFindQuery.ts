import { useEffect, useState } from 'react';
import type { FindQuery } from '../../bridge/findApi';
import { notifyEditor, requestEditor } from '../../editor/editorCalls';
import { useAppDispatch } from '../../store/hooks';

const EMPTY_QUERY: FindQuery = {
  text: '',
  isCaseSensitive: false,
  isWholeWord: false,
};

/** Holds the query, which starts as the selected text, and keeps the editor's highlights in step with it. */
export function useFindQuery(): [
  FindQuery,
  (changes: Partial<FindQuery>) => void,
] {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState(EMPTY_QUERY);

  useEffect(() => {
    void dispatch(requestEditor('getSuggestedQuery')).then(text => {
      if (text) {
        setQuery(current => (current.text ? current : { ...current, text }));
      }
    });
    return () => dispatch(notifyEditor('setFindQuery', null));
  }, [dispatch]);

  useEffect(() => {
    dispatch(notifyEditor('setFindQuery', query));
  }, [dispatch, query]);

  return [query, changes => setQuery(current => ({ ...current, ...changes }))];
}
