import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole, Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

const contentColors = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  floating: 'onPrimaryContainer',
  destructive: 'onErrorContainer',
  text: 'primary',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof contentColors;
  color?: ColorRole;
}

export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'icon' | 'onPress' | 'disabled'
>;

export default function Button({
  label,
  icon,
  variant = 'text',
  color = contentColors[variant],
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      {...touchableProps}
      style={[styles.base, styles[variant], style]}
    >
      {icon && <AppIcon icon={icon} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      paddingHorizontal: space.xxl,
      borderRadius: radius.full,
    },
    filled: { backgroundColor: palette.primary },
    tonal: { backgroundColor: palette.primaryContainer },
    destructive: { backgroundColor: palette.errorContainer },
    floating: {
      minHeight: 56,
      paddingLeft: space.lg,
      paddingRight: space.xl,
      borderRadius: radius.banner,
      backgroundColor: palette.primaryContainer,
      boxShadow: `0 2px 6px ${palette.shadow}`,
    },
    text: { paddingHorizontal: 10 },
    label: { flexShrink: 1, textAlign: 'center' },
  });
