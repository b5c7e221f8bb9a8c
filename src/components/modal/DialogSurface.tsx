import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useEnclosingModal } from './useModalTransition';

interface DialogSurfaceProps {
  children: ReactNode;
}

/** A surface in the center of a `ModalLayer`. */
export default function DialogSurface({
  children,
}: DialogSurfaceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { progress } = useEnclosingModal();
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.95, 1],
  });

  return (
    <View
      style={[
        styles.center,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        style={[styles.surface, { opacity: progress, transform: [{ scale }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    center: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.lg,
      pointerEvents: 'box-none',
    },
    surface: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 440,
      overflow: 'hidden',
      borderRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
  });
