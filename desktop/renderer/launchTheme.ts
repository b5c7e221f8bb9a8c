import { Appearance } from 'react-native';
import type { ThemeSetting } from '../../src/services/AppServices';
import { darkPalette, lightPalette } from '../../src/theme/palette';

// localStorage can be read before the first paint, unlike the IndexedDB that holds the settings.
const STORAGE_KEY = 'launchTheme';

export function setLaunchTheme(theme: ThemeSetting): void {
  localStorage.setItem(STORAGE_KEY, theme);
  applyWindowTheme();
}

/** Colors what React Native does not draw: the launch background, scrollbars and tooltips. */
export function applyWindowTheme(): void {
  const theme = localStorage.getItem(STORAGE_KEY) ?? 'system';
  const colorScheme = theme === 'system' ? Appearance.getColorScheme() : theme;
  const palette = colorScheme === 'dark' ? darkPalette : lightPalette;
  for (const [role, color] of Object.entries(palette)) {
    document.documentElement.style.setProperty(`--${role}`, color);
  }
}
