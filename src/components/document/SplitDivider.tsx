import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Palette } from '../../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';

const STEP_DISTANCE = 48;
const GAP = 18;
// The touch target overlaps both panes.
const OVERLAP = (GAP - MIN_TOUCH_TARGET) / 2;

const stepDirections: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowDown: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

interface SplitDividerProps {
  isSideBySide: boolean;
  /** The editor's share of the space, from 0 to 1. */
  ratio: number;
  onMove: (distance: number) => void;
}

export default function SplitDivider({
  isSideBySide,
  ratio,
  onMove,
}: SplitDividerProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [isDragging, setIsDragging] = useState(false);
  const dragGesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    activeCursor: isSideBySide ? 'col-resize' : 'row-resize',
    onBegin: () => setIsDragging(true),
    onFinalize: () => setIsDragging(false),
    onUpdate: ({ changeX, changeY }) =>
      onMove(isSideBySide ? changeX : changeY),
  });

  function moveByStep(actionOrKey: string): void {
    onMove((stepDirections[actionOrKey] ?? 0) * STEP_DISTANCE);
  }

  return (
    <>
      {/* On the desktop, an iframe under the pointer would take the rest of the drag. */}
      {isDragging && <View style={styles.pageShield} />}
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          tabIndex={0}
          // VoiceOver cannot adjust a view with `role="slider"`.
          accessibilityRole="adjustable"
          aria-label="Editor size"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(ratio * 100)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={event =>
            moveByStep(event.nativeEvent.actionName)
          }
          onKeyDown={event => moveByStep(event.nativeEvent.key)}
          style={[
            styles.target,
            isSideBySide ? styles.betweenColumns : styles.betweenRows,
          ]}
        >
          <View
            style={[styles.handle, isSideBySide && styles.verticalHandle]}
          />
        </View>
      </GestureDetector>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    pageShield: { ...StyleSheet.absoluteFill, zIndex: 1 },
    target: {
      zIndex: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.banner,
      outlineColor: palette.primary,
      cursor: 'pointer',
    },
    betweenRows: {
      width: 2 * MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      marginVertical: OVERLAP,
    },
    betweenColumns: {
      width: MIN_TOUCH_TARGET,
      height: 2 * MIN_TOUCH_TARGET,
      marginHorizontal: OVERLAP,
    },
    handle: {
      width: 36,
      height: space.xs,
      borderRadius: radius.full,
      backgroundColor: palette.outline,
    },
    verticalHandle: { width: space.xs, height: 36 },
  });
