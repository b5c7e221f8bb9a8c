import { checkExternalChanges } from '../document/externalChanges';
import { isLoadError } from '../document/model';
import type { AppDispatch } from '../store/types';
import { coalesceRuns } from './coalesceRuns';
import { getSettleTimeMs } from './settleTime';

/** Returns the watch listener for the active document's file. It has no effect after `signal` aborts. */
export function createFileListener(
  dispatch: AppDispatch,
  signal: AbortSignal,
): () => void {
  let lastChangedAt = 0;
  let firstPostponedAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const checkFile = coalesceRuns(async () => {
    clearTimeout(timer);
    if (signal.aborted) {
      return;
    }
    const postponedAt = firstPostponedAt ?? Date.now();
    firstPostponedAt = null;

    await dispatch(
      checkExternalChanges((file, base) => {
        // Text shows even if the writes never pause. An error shows only once they have.
        const startedAt = isLoadError(file) ? lastChangedAt : postponedAt;
        const delayMs = startedAt + getSettleTimeMs(file, base) - Date.now();
        if (delayMs <= 0) {
          return true;
        }
        firstPostponedAt = postponedAt;
        timer = setTimeout(() => void checkFile(), delayMs);
        return false;
      }),
    );
  });

  return () => {
    lastChangedAt = Date.now();
    void checkFile();
  };
}
