import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useEnclosingModal } from './useModalTransition';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface BottomSheetSurfaceProps {
  /** The part that the user can drag. */
  header: ReactNode;
  children: ReactNode;
}

/** A surface at the bottom of a `ModalLayer`. */
export default function BottomSheetSurface({
  header,
  children,
}: BottomSheetSurfaceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { progress, dismissModal, restoreModal } = useEnclosingModal();
  const [height, setHeight] = useState(useWindowDimensions().height);

  const dragGesture = usePanGesture({
    disableReanimated: true,
    onUpdate: ({ translationY }) =>
      progress.setValue(1 - Math.max(translationY, 0) / height),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        dismissModal();
      } else {
        restoreModal();
      }
    },
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <View style={[styles.bottom, { paddingTop: insets.top + space.md }]}>
      <Animated.View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.surface,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bottom: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    surface: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 560,
      overflow: 'hidden',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 10,
      marginBottom: -space.sm,
      borderRadius: radius.full,
      backgroundColor: palette.outline,
    },
  });
