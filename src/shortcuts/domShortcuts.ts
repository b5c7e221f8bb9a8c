import { SHORTCUTS, type Shortcut, type ShortcutName } from './shortcutTable';

type KeyState = Pick<
  KeyboardEvent,
  'key' | 'code' | 'metaKey' | 'ctrlKey' | 'altKey' | 'shiftKey'
>;

export function findShortcut(
  event: KeyState,
  isApplePlatform: boolean,
): Shortcut | undefined {
  if (
    event.metaKey !== isApplePlatform ||
    event.ctrlKey === isApplePlatform ||
    event.altKey
  ) {
    return undefined;
  }
  // The physical key stands in where the layout has no Latin letter or unshifted digit there.
  const key = /^[a-z\d]$/i.test(event.key)
    ? event.key
    : event.code.replace(/^(Key|Digit)/, '');
  return SHORTCUTS.find(
    shortcut =>
      shortcut.key === key.toLowerCase() &&
      shortcut.hasShift === event.shiftKey,
  );
}

/** Reports the shortcuts pressed in a page or in the desktop window, until the result is called. */
export function listenForShortcuts(
  target: Window,
  listener: (name: ShortcutName) => void,
): () => void {
  const isApplePlatform = /Mac|iPhone|iPad/.test(target.navigator.userAgent);

  function handleKeyDown(event: KeyboardEvent): void {
    const shortcut = findShortcut(event, isApplePlatform);
    if (shortcut) {
      event.preventDefault();
      event.stopPropagation();
      listener(shortcut.name);
    }
  }

  target.addEventListener('keydown', handleKeyDown, { capture: true });
  return () =>
    target.removeEventListener('keydown', handleKeyDown, { capture: true });
}
