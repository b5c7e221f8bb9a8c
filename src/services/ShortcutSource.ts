import type { ShortcutName } from '../shortcuts/shortcutTable';

/** Reports the hardware shortcuts that do not go to a page. One key press is reported once. */
export interface ShortcutSource {
  /** Returns a function that removes `listener`. */
  addListener: (listener: (name: ShortcutName) => void) => () => void;
}
