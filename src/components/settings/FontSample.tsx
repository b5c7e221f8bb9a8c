import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { fontFamily, radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppText from '../AppText';

// The editor page uses the same scale and line height.
const MONOSPACE_SCALE = 0.875;
const LINE_HEIGHT = 1.6;

export default function FontSample(): ReactElement {
  const styles = useStyles(buildStyles);
  const { fontSize, monospace } = useAppSelector(state => state.settings);
  const sampleSize = monospace ? fontSize * MONOSPACE_SCALE : fontSize;

  return (
    <View style={styles.block}>
      <AppText
        numberOfLines={2}
        style={{
          fontFamily: monospace ? fontFamily.monospace : fontFamily.regular,
          fontSize: sampleSize,
          lineHeight: sampleSize * LINE_HEIGHT,
        }}
      >
        The quick brown fox jumps over the{' '}
        <Text
          style={{
            fontFamily: monospace
              ? fontFamily.monospaceBold
              : fontFamily.semiBold,
          }}
        >
          lazy
        </Text>{' '}
        dog.
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    // Fits two lines at the largest size, so that the stepper below stays under the finger.
    block: {
      justifyContent: 'center',
      minHeight: 92,
      marginTop: space.md,
      marginBottom: space.sm,
      paddingHorizontal: 14,
      borderRadius: radius.field,
      backgroundColor: palette.surfaceContainerLow,
    },
  });
