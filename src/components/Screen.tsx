import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Palette } from '../theme/palette';
import { useStyles } from '../theme/usePalette';

interface ScreenProps {
  children: ReactNode;
}

/** Keeps content clear of the keyboard and of every inset but the bottom one, which content scrolls under. */
export default function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1, backgroundColor: palette.background },
  });
