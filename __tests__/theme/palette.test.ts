import { darkPalette, lightPalette } from '../../src/theme/palette';

const textRolesByBackground = {
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surface: [
    'onSurface',
    'onSurfaceVariant',
    'primary',
    'error',
    'syntaxMarker',
  ],
  surfaceContainerLow: [
    'onSurface',
    'primary',
    'syntaxMarker',
    'syntaxKeyword',
    'syntaxString',
  ],
  surfaceContainerHigh: ['onSurface', 'onSurfaceVariant', 'error'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'onSurfaceVariant'],
  selectedSegment: ['onSelectedSegment'],
  errorContainer: ['onErrorContainer'],
  warningContainer: ['onWarningContainer'],
};
const rolePairs = Object.entries(textRolesByBackground).flatMap(
  ([background, roles]) => roles.map(role => [role, background]),
);

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(rolePairs)('has WCAG AA contrast for %s on %s', (...roles) => {
    const levels = roles.map(
      role => getRelativeLuminance(palette[role]) + 0.05,
    );

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
