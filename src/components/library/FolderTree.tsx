import { FlashList } from '@shopify/flash-list';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { refreshLibrary } from '../../library/listings';
import { addFolder } from '../../library/roots';
import { selectTreeRows } from '../../library/selectors';
import type { TreeRow } from '../../library/treeRows';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import Card from '../Card';
import ListRow from '../ListRow';
import { useBottomPadding } from '../useBottomPadding';
import EntryRowView from './EntryRowView';
import RootRowView from './RootRowView';
import StatusRowView from './StatusRowView';

// Lets the last row scroll clear of the floating button.
const BOTTOM_PADDING = 88;

interface FolderTreeProps {
  header: ReactElement;
}

function renderRowContent(row: TreeRow): ReactElement {
  switch (row.type) {
    case 'root':
      return <RootRowView row={row} />;
    case 'entry':
      return <EntryRowView row={row} />;
    case 'status':
      // The key restarts the slow-read timer when the list recycles the row.
      return <StatusRowView key={row.key} row={row} />;
  }
}

export default function FolderTree({ header }: FolderTreeProps): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const bottomPadding = useBottomPadding(BOTTOM_PADDING);
  const rows = useAppSelector(selectTreeRows);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTree(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(refreshLibrary());
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item, index }) => (
        <Card
          hasTop={item.type === 'root'}
          hasBottom={(rows[index + 1]?.type ?? 'root') === 'root'}
        >
          {renderRowContent(item)}
        </Card>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <ListRow
          title="Add a folder"
          titleVariant="label"
          icon={FolderPlus}
          color="primary"
          onPress={() => void dispatch(addFolder())}
          style={styles.addRow}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bottomPadding}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshTree()}
          tintColor={palette.primary}
          colors={[palette.primary]}
          progressBackgroundColor={palette.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addRow: {
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.xxl,
    borderRadius: radius.banner,
  },
});
