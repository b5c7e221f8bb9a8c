import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme/usePalette';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export default function Spinner({
  label,
  size = 'small',
}: SpinnerProps): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator
      role="progressbar"
      // A native `ActivityIndicator` ignores `aria-label`.
      accessibilityLabel={label}
      color={palette.primary}
      size={size}
    />
  );
}
