import type { PageAppearance } from '../../src/bridge/pageApi';

/** Exposes the appearance to the style sheets. Each color role becomes `--<role>`. */
export function applyAppearance({
  palette,
  isDark,
  isWideLayout,
  fontSize,
  monospace,
}: PageAppearance): void {
  const { style, classList } = document.documentElement;
  for (const [role, color] of Object.entries(palette)) {
    style.setProperty(`--${role}`, color);
  }
  style.fontSize = `${fontSize}px`;
  style.colorScheme = isDark ? 'dark' : 'light';
  classList.toggle('wide', isWideLayout);
  classList.toggle('monospace', monospace);
}
