import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppText from './AppText';
import Button, { type ButtonAction } from './Button';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: string;
  action?: ButtonAction;
  /** The distance from the bottom edge of the parent. */
  bottomOffset: number;
}

export default function Snackbar({
  message,
  action,
  bottomOffset,
}: SnackbarProps): ReactElement {
  const styles = useStyles(buildStyles);
  useAnnouncement(message);
  return (
    <View style={[styles.position, { bottom: bottomOffset }]}>
      <View style={[styles.surface, !action && styles.passive]}>
        <AppText
          role="status"
          aria-live="polite"
          variant="secondary"
          color="onPrimaryContainer"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <Button {...action} color="onPrimaryContainer" />}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    position: {
      position: 'absolute',
      left: space.md,
      right: space.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    surface: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 520,
      minHeight: 52,
      paddingHorizontal: 6,
      borderRadius: radius.banner,
      backgroundColor: palette.primaryContainer,
      boxShadow: `0 2px 8px ${palette.shadow}`,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, padding: 10 },
  });
