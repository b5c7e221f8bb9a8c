import NativeKeyCommands from '../../modules/platform/src/NativeKeyCommands';
import type { ShortcutSource } from '../services/ShortcutSource';
import { SHORTCUTS, type ShortcutName } from '../shortcuts/shortcutTable';

export const nativeShortcutSource: ShortcutSource = {
  addListener: listener => {
    // The module emits only the names that it was given.
    const subscription = NativeKeyCommands.onCommand(name =>
      listener(name as ShortcutName),
    );
    NativeKeyCommands.setCommands(SHORTCUTS);
    return () => subscription.remove();
  },
};
