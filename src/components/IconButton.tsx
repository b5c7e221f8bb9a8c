import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppIcon from './AppIcon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  /** Makes the button a toggle. */
  isActive?: boolean;
  /** Gives a button that is not a toggle the look of an active one. */
  isTonal?: boolean;
}

export default function IconButton({
  icon,
  label,
  isActive,
  isTonal = isActive,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      {...touchableProps}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      style={[styles.base, style]}
    >
      {isTonal && <View style={styles.activeIndicator} />}
      <AppIcon
        icon={icon}
        color={isTonal ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    base: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.banner,
    },
    activeIndicator: {
      ...StyleSheet.absoluteFill,
      top: space.xs,
      bottom: space.xs,
      marginHorizontal: 1,
      borderRadius: radius.field,
      backgroundColor: palette.primaryContainer,
    },
  });
