import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { addFolder } from '../../library/roots';
import { selectFolders } from '../../library/selectors';
import { isSearchableQuery, MIN_QUERY_LENGTH } from '../../search/model';
import { describeProgress } from '../../search/searchMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import ResultList from './ResultList';
import SearchNotices from './SearchNotices';
import SearchProgress from './SearchProgress';

export default function SearchBody(): ReactElement {
  const dispatch = useAppDispatch();
  const hasFolders = useAppSelector(state => selectFolders(state).length > 0);
  const hasQuery = useAppSelector(state =>
    isSearchableQuery(state.search.query),
  );
  const results = useAppSelector(state => state.search.results);

  if (!hasFolders) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="No open folders"
        message="Add a folder to search the names and text of its notes."
        action={{
          label: 'Add a folder',
          icon: FolderPlus,
          onPress: () => void dispatch(addFolder()),
        }}
      />
    );
  }
  if (!hasQuery) {
    return (
      <EmptyState
        icon={Search}
        title="Search your notes"
        message={`Type at least ${MIN_QUERY_LENGTH} characters to search file names and text.`}
      />
    );
  }
  if (
    results &&
    results.nameMatchUris.length + results.textMatches.length > 0
  ) {
    return (
      <>
        <ResultList results={results} />
        {!results.isComplete && <SearchProgress results={results} />}
      </>
    );
  }
  return (
    <>
      {results && <SearchNotices results={results} />}
      {results?.isComplete ? (
        <EmptyState
          icon={SearchX}
          title="No results"
          message="Check the spelling, or try fewer words."
        />
      ) : (
        <LoadingState
          title="Searching…"
          message={results ? `${describeProgress(results)}.` : ''}
        />
      )}
    </>
  );
}
