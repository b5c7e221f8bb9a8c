import type { EditorMode } from '../bridge/editorApi';
import type { RootState } from '../store/types';
import type { Layout } from './model';

export function selectMode(state: RootState): EditorMode {
  return state.view.prefs.mode ?? state.settings.defaultMode;
}

/** Returns the layout on screen. Find works in the editor, so it shows that in place of the preview. */
export function selectLayout({ view }: RootState): Layout {
  return view.isFindOpen && view.prefs.layout === 'preview'
    ? 'editor'
    : view.prefs.layout;
}
