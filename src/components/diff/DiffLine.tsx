import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { LineRow } from '../../diff/diffRows';
import type { ColorRole } from '../../theme/palette';
import { fontFamily, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppText from '../AppText';

const appearances: Record<
  LineRow['type'],
  { sign: string; container: ColorRole; content: ColorRole }
> = {
  unchanged: { sign: ' ', container: 'surface', content: 'onSurfaceVariant' },
  added: {
    sign: '+',
    container: 'primaryContainer',
    content: 'onPrimaryContainer',
  },
  removed: {
    sign: '−',
    container: 'errorContainer',
    content: 'onErrorContainer',
  },
};

interface DiffLineProps {
  row: LineRow;
}

export default function DiffLine({
  row: { type, text, changedRange },
}: DiffLineProps): ReactElement {
  const palette = usePalette();
  const { sign, container, content } = appearances[type];
  const { from = 0, to = 0 } = changedRange ?? {};

  return (
    <View
      accessible
      style={[styles.row, { backgroundColor: palette[container] }]}
    >
      <AppText variant="secondary" color={content} style={styles.sign}>
        {sign}
      </AppText>
      <AppText
        variant="secondary"
        color={content}
        selectable
        style={styles.text}
      >
        {text.slice(0, from)}
        <Text style={styles.changed}>{text.slice(from, to)}</Text>
        {text.slice(to)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 3,
  },
  sign: { fontFamily: fontFamily.monospaceBold },
  text: { flexShrink: 1 },
  changed: { fontFamily: fontFamily.semiBold, textDecorationLine: 'underline' },
});
