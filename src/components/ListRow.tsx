import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole, Palette } from '../theme/palette';
import {
  MIN_TOUCH_TARGET,
  radius,
  space,
  type TextVariant,
} from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  titleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorRole;
  icon?: LucideIcon;
  /** Shown before the title, for a row that needs more than an `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The color of the title and the icon. */
  color?: ColorRole;
  isSelected?: boolean;
}

export default function ListRow({
  title,
  isSelected = false,
  titleVariant = isSelected ? 'bodyStrong' : 'body',
  titleLineCount = 1,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  trailing,
  color = isSelected ? 'onPrimaryContainer' : undefined,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      {...touchableProps}
      isCurrent={isSelected}
      style={[styles.row, isSelected && styles.selected, style]}
    >
      {icon ? <AppIcon icon={icon} color={color} size={20} /> : leading}
      <View style={styles.texts}>
        <AppText
          variant={titleVariant}
          color={color}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    selected: {
      borderRadius: radius.banner,
      backgroundColor: palette.primaryContainer,
    },
    texts: { flex: 1 },
  });
