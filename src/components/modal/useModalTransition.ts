import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/tokens';

/** Closes the modal, then calls `onDismissed`. */
export type DismissModal = (onDismissed?: () => void) => void;

export interface ModalTransition {
  isVisible: boolean;
  /** 0 while the modal is hidden, 1 while it is fully shown. */
  progress: Animated.Value;
  dismissModal: DismissModal;
  /** Animates back to fully shown, after a drag that did not dismiss. */
  restoreModal: () => void;
  finishDismissal: () => void;
}

export const ModalTransitionContext = createContext<ModalTransition | null>(
  null,
);

export function useEnclosingModal(): ModalTransition {
  const transition = useContext(ModalTransitionContext);
  if (!transition) {
    throw new Error('useEnclosingModal must be called below ModalLayer');
  }
  return transition;
}

function animateProgress(
  progress: Animated.Value,
  toValue: number,
  duration: number,
  onEnd?: () => void,
): void {
  Animated.timing(progress, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.select({ native: true, default: false }),
  }).start(onEnd);
}

export function useModalTransition(onClose: () => void): ModalTransition {
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [progress] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(true);
  const dismissal = useRef<{ onDismissed?: () => void }>(null);

  useEffect(
    () => animateProgress(progress, 1, durationMs),
    [progress, durationMs],
  );

  function finishDismissal(): void {
    onClose();
    dismissal.current?.onDismissed?.();
  }

  function dismissModal(onDismissed?: () => void): void {
    if (dismissal.current) {
      return;
    }
    dismissal.current = { onDismissed };
    // iOS cannot present another modal or a system picker until this one reports `onDismiss`.
    animateProgress(
      progress,
      0,
      durationMs,
      Platform.OS === 'ios' ? () => setIsVisible(false) : finishDismissal,
    );
  }

  return {
    isVisible,
    progress,
    dismissModal,
    restoreModal: () => animateProgress(progress, 1, durationMs),
    finishDismissal,
  };
}
