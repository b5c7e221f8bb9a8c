import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { SearchResults } from '../../search/model';
import { buildResultRows, type ResultRow } from '../../search/resultRows';
import { useAppSelector } from '../../store/hooks';
import Card from '../Card';
import SectionLabel from '../SectionLabel';
import { useBottomPadding } from '../useBottomPadding';
import FileRowView from './FileRowView';
import MatchRowView from './MatchRowView';
import SearchNotices from './SearchNotices';

interface ResultListProps {
  results: SearchResults;
}

export default function ResultList({ results }: ResultListProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const selectedRowKey = useAppSelector(state => state.search.selectedRowKey);
  const rows = useMemo(() => buildResultRows(results), [results]);
  const { query } = results;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // The list remounts when it moves between a screen and a sidebar.
  function revealSelectedRow(): void {
    const index = rows.findIndex(row => row.key === selectedRowKey);
    if (index !== -1) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

  function renderRow(row: ResultRow, index: number): ReactElement {
    if (row.type === 'section') {
      return <SectionLabel text={row.label} />;
    }
    return (
      <Card
        hasTop={row.type === 'file'}
        hasBottom={rows[index + 1]?.type !== 'match'}
      >
        {row.type === 'file' ? (
          <FileRowView row={row} query={query} />
        ) : (
          <MatchRowView row={row} query={query} />
        )}
      </Card>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={<SearchNotices results={results} />}
      onLoad={revealSelectedRow}
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bottomPadding}
    />
  );
}
