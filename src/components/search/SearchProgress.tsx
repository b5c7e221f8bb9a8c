import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchResults } from '../../search/model';
import { describeProgress } from '../../search/searchMessages';
import { space } from '../../theme/tokens';
import AppText from '../AppText';
import Spinner from '../Spinner';

interface SearchProgressProps {
  results: SearchResults;
}

/** Sits below the list, so that no row moves when the search completes. */
export default function SearchProgress({
  results,
}: SearchProgressProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { marginBottom: insets.bottom }]}>
      <Spinner label="Searching" />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {describeProgress(results)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xxxl,
    paddingVertical: space.md,
  },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
});
