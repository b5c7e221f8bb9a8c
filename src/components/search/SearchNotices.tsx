import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectFolders } from '../../library/selectors';
import { MAX_RESULT_COUNT, type SearchResults } from '../../search/model';
import { describeSkippedEntries } from '../../search/searchMessages';
import { searchActions } from '../../search/searchSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import Banner from '../Banner';

interface SearchNoticesProps {
  results: SearchResults;
}

/** Says why `results` can lack some matches. */
export default function SearchNotices({
  results,
}: SearchNoticesProps): ReactElement {
  const dispatch = useAppDispatch();
  const folders = useAppSelector(selectFolders);
  const skipMessage = describeSkippedEntries(results, folders);
  const { unreadable, timeout } = results.skippedFileCounts;
  const canRetry = unreadable + timeout + results.skippedDirectories.length > 0;
  const retryAction = {
    label: 'Retry',
    onPress: () => dispatch(searchActions.searchRetried()),
  };

  return (
    <>
      {results.isTruncated && (
        <Banner
          tone="info"
          icon={ListFilter}
          message={`Showing the first ${MAX_RESULT_COUNT} results. Type more to narrow the search.`}
          style={styles.banner}
        />
      )}
      {skipMessage !== '' && (
        <Banner
          tone="warning"
          message={skipMessage}
          actions={canRetry ? [retryAction] : []}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.md, marginHorizontal: space.lg },
});
