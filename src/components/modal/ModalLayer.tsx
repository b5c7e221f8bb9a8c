import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAppDispatch } from '../../store/hooks';
import { modalClosed } from '../../store/modalSlice';
import type { Palette } from '../../theme/palette';
import { useStyles } from '../../theme/usePalette';
import {
  ModalTransitionContext,
  useModalTransition,
} from './useModalTransition';

interface ModalLayerProps {
  label: string;
  hasScrim?: boolean;
  children: ReactNode;
}

/** The window behind a sheet, dialog or menu. The scrim, Back and Escape dismiss it. */
export default function ModalLayer({
  label,
  hasScrim = true,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const transition = useModalTransition(() => dispatch(modalClosed()));

  return (
    <Modal
      aria-label={label}
      visible={transition.isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => transition.dismissModal()}
      onDismiss={Platform.OS === 'ios' ? transition.finishDismissal : undefined}
    >
      {/* On Android a modal is a separate window, with its own gestures and keyboard insets. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.content}
          onAccessibilityEscape={() => transition.dismissModal()}
        >
          <ModalTransitionContext value={transition}>
            {children}
          </ModalTransitionContext>
        </KeyboardAvoidingView>
        {/* After the content, so that the content gets the initial focus. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => transition.dismissModal()}
          style={StyleSheet.absoluteFill}
        >
          {hasScrim && (
            <Animated.View
              style={[styles.scrim, { opacity: transition.progress }]}
            />
          )}
        </Pressable>
      </GestureHandlerRootView>
    </Modal>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
    scrim: { flex: 1, backgroundColor: palette.scrim },
  });
