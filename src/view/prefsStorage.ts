import { isAnyOf } from '@reduxjs/toolkit';
import { selectActiveDocument } from '../document/selectors';
import { entryDeleted, entryRenamed } from '../library/librarySlice';
import type { StartListening } from '../store/types';
import { isWithinUri } from '../utils/uri';
import { PREFS_KEY_PREFIX } from './model';
import { viewActions } from './viewSlice';

const SCROLL_WRITE_DELAY_MS = 300;

export function startPrefsStorage(startListening: StartListening): void {
  const { modeChanged, layoutChanged, scrollLineChanged } = viewActions;

  startListening({
    matcher: isAnyOf(modeChanged, layoutChanged, scrollLineChanged),
    effect: async (
      action,
      { getState, cancelActiveListeners, condition, extra: { storage } },
    ) => {
      const uri = selectActiveDocument(getState())?.uri;
      const { prefs } = getState().view;
      cancelActiveListeners();
      if (scrollLineChanged.match(action)) {
        await condition(
          () => selectActiveDocument(getState())?.uri !== uri,
          SCROLL_WRITE_DELAY_MS,
        );
      }
      if (uri) {
        await storage.writeValue(PREFS_KEY_PREFIX + uri, prefs);
      }
    },
  });

  startListening({
    actionCreator: entryRenamed,
    effect: ({ payload }, { extra: { storage } }) =>
      storage.moveValues(PREFS_KEY_PREFIX, payload),
  });

  startListening({
    actionCreator: entryDeleted,
    effect: async ({ payload: deletedUri }, { extra: { storage } }) => {
      const uris = await storage.listUris(PREFS_KEY_PREFIX);
      for (const uri of uris.filter(candidate =>
        isWithinUri(candidate, deletedUri),
      )) {
        await storage.removeValue(PREFS_KEY_PREFIX + uri);
      }
    },
  });
}
