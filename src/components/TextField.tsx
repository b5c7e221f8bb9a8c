import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET, radius, space, typeScale } from '../theme/tokens';
import { usePalette, useStyles } from '../theme/usePalette';
import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** `labelled` shows the label above the value. The others use it as the placeholder. */
  variant?: 'labelled' | 'compact' | 'search';
  errorMessage?: string | null;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function TextField({
  label,
  variant = 'labelled',
  errorMessage,
  isInvalid = Boolean(errorMessage),
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isLabelled = variant === 'labelled';
  useAnnouncement(errorMessage);

  return (
    <View style={style}>
      <View
        style={[
          styles.container,
          variant === 'search' && styles.searchContainer,
        ]}
      >
        {leading}
        <View style={styles.inputColumn}>
          {isLabelled && (
            <AppText
              variant="caption"
              color={isInvalid ? 'error' : 'onSurfaceVariant'}
              numberOfLines={1}
              style={styles.label}
              aria-hidden
            >
              {label}
            </AppText>
          )}
          <TextInput
            aria-label={label}
            placeholder={isLabelled ? undefined : label}
            placeholderTextColor={palette.onSurfaceVariant}
            cursorColor={palette.primary}
            autoCorrect={false}
            disableFullscreenUI
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, styles[variant]]}
          />
        </View>
        {trailing}
        {isLabelled && (isFocused || isInvalid) && (
          <View style={[styles.ring, isInvalid && styles.invalidRing]} />
        )}
      </View>
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
          style={styles.error}
        >
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      backgroundColor: palette.surfaceContainerHigh,
    },
    searchContainer: {
      paddingHorizontal: space.xs,
      borderRadius: radius.sheet,
    },
    inputColumn: { flex: 1 },
    // The input extends under the label, so that all of the field takes a tap.
    label: { marginBottom: -space.xxl, paddingTop: space.sm, paddingLeft: 14 },
    input: {
      width: '100%',
      minHeight: 56,
      paddingHorizontal: 14,
      paddingVertical: 0,
      color: palette.onSurface,
      fontFamily: typeScale.body.fontFamily,
      fontSize: typeScale.body.fontSize,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    labelled: { paddingTop: space.xxl, paddingBottom: space.sm },
    compact: { minHeight: MIN_TOUCH_TARGET, paddingRight: space.xs },
    search: { paddingHorizontal: space.xs },
    ring: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      borderWidth: 2,
      borderColor: palette.primary,
      borderRadius: radius.field,
    },
    invalidRing: { borderColor: palette.error },
    error: { marginTop: space.sm, marginHorizontal: space.xs },
  });
