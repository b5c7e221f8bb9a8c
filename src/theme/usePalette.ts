import { createContext, useContext, useMemo } from 'react';
import { lightPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns the result of the module-level `buildStyles` for the current palette. */
export function useStyles<Styles>(
  buildStyles: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
