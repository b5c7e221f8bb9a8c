import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { describeResultCount } from '../../search/searchMessages';
import { useAppSelector } from '../../store/hooks';
import SearchBody from './SearchBody';
import SearchField from './SearchField';

/** Global search: a whole screen on a phone, and the sidebar in the wide layout. */
export default function SearchPane(): ReactElement {
  const announcement = useAppSelector(({ search: { results } }) =>
    results?.isComplete ? describeResultCount(results) : null,
  );

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <View style={styles.pane}>
      <SearchField />
      <SearchBody />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
