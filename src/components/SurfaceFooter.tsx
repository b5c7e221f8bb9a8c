import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { usePalette } from '../theme/usePalette';
import { useBottomPadding } from './useBottomPadding';

interface SurfaceFooterProps {
  children?: ReactNode;
}

/** Ends a `DocumentSurface`: it continues under a phone's home bar, and has a margin in the wide layout. */
export default function SurfaceFooter({
  children,
}: SurfaceFooterProps): ReactElement {
  const palette = usePalette();
  const isWideLayout = useIsWideLayout();
  const bottomPadding = useBottomPadding(isWideLayout ? space.lg : 0);
  return (
    <View
      style={[
        bottomPadding,
        !isWideLayout && { backgroundColor: palette.surface },
      ]}
    >
      {children}
    </View>
  );
}
