// The only source of color, for the screens and the pages. Role names are Material 3's.

export const lightPalette = {
  background: '#EEF1F6',
  surface: '#FFFFFF',
  surfaceContainerLow: '#F3F5F9',
  surfaceContainerHigh: '#E2E7EF',
  onSurface: '#29313E',
  onSurfaceVariant: '#4F5B6E',
  outline: '#7A8798',
  outlineVariant: '#D9DFE8',
  primary: '#2F6479',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D0E7F0',
  onPrimaryContainer: '#1E4959',
  selectedSegment: '#FFFFFF',
  onSelectedSegment: '#2F6479',
  error: '#A5303F',
  errorContainer: '#FBE0E3',
  onErrorContainer: '#6E1722',
  warningContainer: '#FAEDC8',
  onWarningContainer: '#574306',
  syntaxMarker: '#606D81',
  syntaxKeyword: '#7A4A86',
  syntaxString: '#436633',
  hoverLayer: '#2F647914',
  pressedLayer: '#2F647929',
  scrim: '#0F141B80',
  shadow: '#0F141B33',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  background: '#0F141B',
  surface: '#18202A',
  surfaceContainerLow: '#121922',
  surfaceContainerHigh: '#232D3A',
  onSurface: '#E9EEF5',
  onSurfaceVariant: '#A9B6C7',
  outline: '#66748A',
  outlineVariant: '#2E3947',
  primary: '#8CC4D4',
  onPrimary: '#0D2B35',
  primaryContainer: '#24414E',
  onPrimaryContainer: '#C0E8F3',
  selectedSegment: '#24414E',
  onSelectedSegment: '#C0E8F3',
  error: '#F2A3AA',
  errorContainer: '#4A2229',
  onErrorContainer: '#FFD9DC',
  warningContainer: '#43381C',
  onWarningContainer: '#F5DFA6',
  syntaxMarker: '#8896AB',
  syntaxKeyword: '#CBA6CF',
  syntaxString: '#A6C290',
  hoverLayer: '#8CC4D414',
  pressedLayer: '#8CC4D429',
  scrim: '#000000A6',
  shadow: '#00000066',
};

/** The colors of the app icon, which are the same in both themes. */
export const logoPalette = {
  background: '#29313E',
  page: '#EEF1F6',
  corner: '#8CC4D4',
};
