import type { ArgumentsOf, ResultOf } from '../bridge/createBridge';
import type { EditorPageApi } from '../bridge/editorApi';
import type { AppThunk, AsyncAppThunk } from '../store/types';

/** Does nothing while the editor page is not loaded. */
export function notifyEditor<Name extends keyof EditorPageApi>(
  name: Name,
  ...args: ArgumentsOf<EditorPageApi[Name]>
): AppThunk {
  return (_dispatch, _getState, { pages }) =>
    pages.editor?.notify(name, ...args);
}

/** Resolves to null if the editor page is not loaded, or is gone before it answers. */
export function requestEditor<Name extends keyof EditorPageApi>(
  name: Name,
  ...args: ArgumentsOf<EditorPageApi[Name]>
): AsyncAppThunk<ResultOf<EditorPageApi[Name]> | null> {
  return async (_dispatch, _getState, { pages }) =>
    (await pages.editor?.request(name, ...args).catch(() => null)) ?? null;
}

/** Moves input focus to the editor, which opens the soft keyboard on a phone. */
export function focusEditor(): AppThunk {
  return (_dispatch, _getState, { pages }) => {
    pages.editor?.notify('setFocus', true);
    pages.editor?.requestFocus();
  };
}
