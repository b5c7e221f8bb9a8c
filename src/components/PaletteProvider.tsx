import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '../theme/palette';
import { PaletteContext } from '../theme/usePalette';

interface PaletteProviderProps {
  children: ReactNode;
}

export default function PaletteProvider({
  children,
}: PaletteProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
