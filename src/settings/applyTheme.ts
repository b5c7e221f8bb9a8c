import { Appearance } from 'react-native';
import type { AppThunk, StartListening } from '../store/types';

/** The override also reaches the system's own surfaces, such as the keyboard and the pickers. */
export function applyTheme(): AppThunk {
  return (_dispatch, getState, { setLaunchTheme }) => {
    const { theme } = getState().settings;
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    setLaunchTheme(theme);
  };
}

export function startThemeUpdates(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      state.settings.theme !== previous.settings.theme,
    effect: (_action, { dispatch }) => dispatch(applyTheme()),
  });
}
