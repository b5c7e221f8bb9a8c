import { useEffect, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openDocument } from '../document/openDocument';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { snackbarDismissed } from '../store/snackbarSlice';
import Snackbar from './Snackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;
// Clears the floating button, and the footer with the toolbar.
const BOTTOM_CLEARANCE = 88;

export default function SnackbarHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const content = useAppSelector(state => state.snackbar);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);

  useEffect(() => {
    if (!content) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(snackbarDismissed()),
      content.fileAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, dispatch]);

  if (!content) {
    return null;
  }

  function openFile(uri: string): void {
    dispatch(snackbarDismissed());
    void dispatch(openDocument(uri));
  }

  const { message, fileAction } = content;
  return (
    <Snackbar
      message={message}
      action={
        fileAction && {
          label: fileAction.label,
          onPress: () => openFile(fileAction.uri),
        }
      }
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
    />
  );
}
