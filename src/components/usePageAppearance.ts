import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PageAppearance } from '../bridge/pageApi';
import { useAppSelector } from '../store/hooks';
import { darkPalette } from '../theme/palette';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { usePalette } from '../theme/usePalette';

export function usePageAppearance(): PageAppearance {
  const palette = usePalette();
  const isWideLayout = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const fontSize = useAppSelector(state => state.settings.fontSize) * fontScale;
  const monospace = useAppSelector(state => state.settings.monospace);

  return useMemo(
    () => ({
      palette,
      isDark: palette === darkPalette,
      isWideLayout,
      fontSize,
      monospace,
    }),
    [palette, isWideLayout, fontSize, monospace],
  );
}
