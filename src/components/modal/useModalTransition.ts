import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { animateValue, useMotionDuration } from '../../theme/motion';

/** Closes the modal, then calls `onDismissed`. */
type DismissModal = (onDismissed?: () => void) => void;

export interface ModalTransition {
  isVisible: boolean;
  /** Whether the opening animation has ended. */
  hasOpened: boolean;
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

export function useModalTransition(onClose: () => void): ModalTransition {
  const durationMs = useMotionDuration();
  const [progress] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(true);
  const [hasOpened, setHasOpened] = useState(false);
  const dismissal = useRef<{ onDismissed?: () => void }>(null);

  useEffect(
    () => animateValue(progress, 1, durationMs, () => setHasOpened(true)),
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
    animateValue(
      progress,
      0,
      durationMs,
      Platform.OS === 'ios' ? () => setIsVisible(false) : finishDismissal,
    );
  }

  return {
    isVisible,
    hasOpened,
    progress,
    dismissModal,
    restoreModal: () => animateValue(progress, 1, durationMs),
    finishDismissal,
  };
}
