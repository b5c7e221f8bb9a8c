import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';

/** The pill behind a row of buttons. It is lower than their touch targets. */
export default function ControlTrack(): ReactElement {
  const styles = useStyles(buildStyles);
  return <View style={styles.track} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      ...StyleSheet.absoluteFill,
      top: space.xs,
      bottom: space.xs,
      borderRadius: radius.full,
      backgroundColor: palette.surfaceContainerHigh,
    },
  });
