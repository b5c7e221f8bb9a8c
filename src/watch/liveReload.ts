import { refreshDirectory } from '../library/listings';
import type { DesktopService } from '../services/DesktopService';
import type { AppDispatch, StartListening } from '../store/types';
import { coalesceRuns } from './coalesceRuns';
import { createFileListener } from './createFileListener';
import { selectWatchedEntries, type WatchedEntry } from './watchedEntries';

/** Returns a function that ends the watch. */
function startWatch(
  desktop: DesktopService,
  { kind, uri, location }: WatchedEntry,
  dispatch: AppDispatch,
): () => void {
  if (kind === 'folder') {
    const refreshListing = coalesceRuns(() => dispatch(refreshDirectory(uri)));
    return desktop.watchDirectory(location, () => void refreshListing());
  }
  const controller = new AbortController();
  const stopWatch = desktop.watchFile(
    location,
    createFileListener(dispatch, controller.signal),
  );
  return () => {
    controller.abort();
    stopWatch();
  };
}

/** Makes the open document and the tree follow the changes that other programs make. */
export function startLiveReload(
  startListening: StartListening,
  desktop: DesktopService,
): void {
  const stopFunctionsByKey = new Map<string, () => void>();

  startListening({
    predicate: (_action, state, previousState) =>
      state.library !== previousState.library ||
      state.document.activeUri !== previousState.document.activeUri,
    effect: (_action, { dispatch, getState }) => {
      const entriesByKey = selectWatchedEntries(getState());
      for (const [key, stopWatch] of stopFunctionsByKey) {
        if (!entriesByKey.has(key)) {
          stopWatch();
          stopFunctionsByKey.delete(key);
        }
      }
      for (const [key, entry] of entriesByKey) {
        if (!stopFunctionsByKey.has(key)) {
          stopFunctionsByKey.set(key, startWatch(desktop, entry, dispatch));
        }
      }
    },
  });
}
