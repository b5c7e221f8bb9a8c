import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { clampNumber } from '../../utils/clampNumber';
import type { Anchor } from '../../store/modalSlice';
import { useEnclosingModal } from './useModalTransition';

const WIDTH = 272;

interface PopoverSurfaceProps {
  anchor: Anchor;
  children: ReactNode;
}

/** A surface in a `ModalLayer` that opens at `anchor` and stays inside the window. */
export default function PopoverSurface({
  anchor,
  children,
}: PopoverSurfaceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const windowSize = useWindowDimensions();
  const { progress } = useEnclosingModal();
  const [height, setHeight] = useState(0);

  const frame = {
    left: clampNumber(anchor.x, space.md, windowSize.width - WIDTH - space.md),
    top: clampNumber(
      anchor.y,
      space.xxl,
      windowSize.height - height - space.xxl,
    ),
    maxHeight: windowSize.height - 2 * space.xxl,
  };
  return (
    <Animated.View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.surface, frame, { opacity: progress }]}
    >
      {children}
    </Animated.View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    surface: {
      position: 'absolute',
      width: WIDTH,
      paddingTop: space.sm,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.outlineVariant,
      borderRadius: radius.banner,
      backgroundColor: palette.surface,
      boxShadow: `0 6px 20px ${palette.shadow}`,
    },
  });
