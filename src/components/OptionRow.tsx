import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import AppText from './AppText';

interface OptionRowProps {
  label: string;
  /** The control, which has its own accessible name. */
  children: ReactNode;
}

export default function OptionRow({
  label,
  children,
}: OptionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 58,
  },
  label: { flex: 1 },
});
