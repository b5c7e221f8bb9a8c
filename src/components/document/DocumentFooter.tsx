import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsDocumentReady } from '../../document/selectors';
import { useAppSelector } from '../../store/hooks';
import { fontFamily, space } from '../../theme/tokens';
import { formatCount, formatNumber } from '../../utils/format';
import AppText from '../AppText';

export default function DocumentFooter(): ReactElement {
  const counts = useAppSelector(state =>
    selectIsDocumentReady(state) ? state.editor.counts : null,
  );
  return (
    <View style={styles.footer}>
      {counts && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.totals}
        >
          {`${formatCount(counts.wordCount, 'word')} · ${formatCount(counts.characterCount, 'character')}`}
        </AppText>
      )}
      {counts && counts.selectedCount > 0 && (
        <AppText variant="caption" color="primary" style={styles.selection}>
          {`${formatNumber(counts.selectedCount)} selected`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 32,
    paddingHorizontal: space.xl,
  },
  totals: { flex: 1 },
  selection: { fontFamily: fontFamily.semiBold },
});
