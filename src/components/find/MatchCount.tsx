import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import AppText from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export default function MatchCount(): ReactElement {
  const status = useAppSelector(state => state.editor.findStatus);
  const text = `${formatNumber(status?.matchNumber ?? 0)} of ${formatNumber(status?.matchCount ?? 0)}`;
  useAnnouncement(text);
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="caption"
      color="onSurfaceVariant"
      style={styles.count}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A count in the thousands wraps, and leaves room for the query.
  count: { maxWidth: '40%', marginRight: space.sm, textAlign: 'right' },
});
