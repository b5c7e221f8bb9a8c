import type { InitializeConfig } from 'mermaid';
import { darkPalette } from '../../src/theme/palette';

// Mermaid has no custom properties for these. The pale accents carry dark labels on either surface.
const SERIES_COLORS = [
  darkPalette.primary,
  darkPalette.syntaxKeyword,
  darkPalette.syntaxString,
  darkPalette.onWarningContainer,
  darkPalette.error,
  darkPalette.onSurfaceVariant,
  darkPalette.onPrimaryContainer,
  darkPalette.onErrorContainer,
];

/** All other colors are custom properties in diagram.css, so a theme change draws nothing again. */
export const diagramConfig: InitializeConfig = {
  theme: 'base',
  securityLevel: 'strict',
  fontFamily: '"Inter Variable", sans-serif',
  themeVariables: {
    fontSize: '14px',
    cScale: SERIES_COLORS,
    git: SERIES_COLORS,
    xyChart: { plotColorPalette: SERIES_COLORS.join() },
    pieOpacity: 1,
    pieSectionTextColor: darkPalette.onPrimary,
    ...Object.fromEntries(
      SERIES_COLORS.map((color, index) => [`pie${index + 1}`, color]),
    ),
  },
  flowchart: { minNodeWidth: 0, padding: 10, nodeSpacing: 28, rankSpacing: 32 },
  xyChart: { width: 480, height: 340 },
};
