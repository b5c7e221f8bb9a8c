import { useEffect, useState } from 'react';
import type { FindQuery } from '../../bridge/findApi';
import { notifyEditor, requestEditor } from '../../editor/editorCalls';
import { useAppDispatch } from '../../store/hooks';

const EMPTY_QUERY: FindQuery = {
  text: '',
  isCaseSensitive: false,
  isWholeWord: false,
};

interface FindQueryState {
  query: FindQuery;
  /** The text that was selected when the bar opened, once the editor has answered. */
  suggestedText: string;
  updateQuery: (changes: Partial<FindQuery>) => void;
}

/** Holds the query, which starts as the selected text, and keeps the editor's highlights in step with it. */
export function useFindQuery(): FindQueryState {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState(EMPTY_QUERY);
  const [suggestedText, setSuggestedText] = useState('');

  useEffect(() => {
    void dispatch(requestEditor('getSuggestedQuery')).then(text => {
      if (text) {
        setSuggestedText(text);
        setQuery(current => (current.text ? current : { ...current, text }));
      }
    });
    return () => dispatch(notifyEditor('setFindQuery', null));
  }, [dispatch]);

  useEffect(() => {
    dispatch(notifyEditor('setFindQuery', query));
  }, [dispatch, query]);

  return {
    query,
    suggestedText,
    updateQuery: changes => setQuery(current => ({ ...current, ...changes })),
  };
}
