import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/palette';
import { typeScale, type TextVariant } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const liveRegion = textProps['aria-live'];
  return (
    <Text
      {...textProps}
      // Unlike `View`, a native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[typeScale[variant], { color: palette[color] }, style]}
    />
  );
}
