import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MOTION_DURATION_MS = 180;

export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}

export function animateValue(
  value: Animated.Value,
  toValue: number,
  duration: number,
  onEnd?: () => void,
): void {
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.select({ native: true, default: false }),
  }).start(onEnd);
}
