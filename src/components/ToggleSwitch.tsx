import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { animateValue, useMotionDuration } from '../theme/motion';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A Material 3 switch. React Native's own has another shape on each platform. */
export default function ToggleSwitch({
  label,
  isOn,
  onChange,
}: ToggleSwitchProps): ReactElement {
  const styles = useStyles(buildStyles);
  const durationMs = useMotionDuration();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));
  useEffect(
    () => animateValue(translateX, thumbOffset, durationMs),
    [translateX, thumbOffset, durationMs],
  );

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
      stateLayerStyle={styles.stateLayer}
    >
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            isOn && styles.onThumb,
            { transform: [{ translateX }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    target: {
      height: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      borderRadius: radius.field,
    },
    stateLayer: { top: space.sm, bottom: space.sm, borderRadius: radius.full },
    track: {
      justifyContent: 'center',
      width: 52,
      height: 32,
      borderWidth: 2,
      borderColor: palette.outline,
      borderRadius: radius.full,
      backgroundColor: palette.surfaceContainerHigh,
    },
    onTrack: { borderColor: palette.primary, backgroundColor: palette.primary },
    thumb: {
      width: 16,
      height: 16,
      marginLeft: 6,
      borderRadius: radius.full,
      backgroundColor: palette.outline,
    },
    onThumb: {
      width: 24,
      height: 24,
      marginLeft: 2,
      backgroundColor: palette.onPrimary,
    },
  });
