import { Appearance } from 'react-native';
import type { ThemeSetting } from '../../src/services/AppServices';
import { darkPalette, lightPalette } from '../../src/theme/palette';

// localStorage can be read before the first paint, unlike the IndexedDB that holds the settings.
const STORAGE_KEY = 'launchTheme';

export function setLaunchTheme(theme: ThemeSetting): void {
  localStorage.setItem(STORAGE_KEY, theme);
  paintLaunchBackground();
}

export function paintLaunchBackground(): void {
  const theme = localStorage.getItem(STORAGE_KEY) ?? 'system';
  const colorScheme = theme === 'system' ? Appearance.getColorScheme() : theme;
  document.body.style.background = (
    colorScheme === 'dark' ? darkPalette : lightPalette
  ).background;
}
