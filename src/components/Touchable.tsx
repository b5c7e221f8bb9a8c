import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Palette } from '../theme/palette';
import { usePalette, useStyles } from '../theme/usePalette';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  ref?: Ref<HostInstance>;
  style?: StyleProp<ViewStyle>;
  /** Reshapes the hover and pressed layer of a control that is drawn smaller than its touch target. */
  stateLayerStyle?: StyleProp<ViewStyle>;
  /** Tells assistive technology that this is the open item of a list. */
  isCurrent?: boolean;
  children?: ReactNode;
}

// The DOM does not allow `aria-selected` on a button, and Android and iOS have no `aria-current`.
const currentItemProps = Platform.select<object>({
  native: { 'aria-selected': true },
  default: { 'aria-current': true },
});

/** The base of every control: a `Pressable` with pressed, hover, focus and disabled states. */
export default function Touchable({
  role = 'button',
  style,
  stateLayerStyle,
  isCurrent = false,
  children,
  onHoverIn,
  onHoverOut,
  ...pressableProps
}: TouchableProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isHovered, setIsHovered] = useState(false);

  return (
    <Pressable
      {...pressableProps}
      {...(isCurrent && currentItemProps)}
      role={role}
      android_ripple={{ color: palette.pressedLayer, foreground: true }}
      onHoverIn={event => {
        setIsHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={event => {
        setIsHovered(false);
        onHoverOut?.(event);
      }}
      style={[styles.base, style, pressableProps.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {isHovered && !pressableProps.disabled && (
            <View
              style={[styles.stateLayer, stateLayerStyle, styles.hovered]}
            />
          )}
          {pressed && Platform.OS !== 'android' && (
            <View
              style={[styles.stateLayer, stateLayerStyle, styles.pressed]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    // The platform draws the outline while the control has keyboard focus.
    base: {
      overflow: 'hidden',
      outlineColor: palette.primary,
      outlineOffset: -2,
    },
    disabled: { opacity: 0.4 },
    stateLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    hovered: { backgroundColor: palette.hoverLayer },
    pressed: { backgroundColor: palette.pressedLayer },
  });
