import { useEffect, useState } from 'react';

/** A progress indicator waits this long, so that a quick operation does not flash one. */
export const PROGRESS_DELAY_MS = 250;
/** After this long, a read is probably waiting for a cloud drive. */
export const SLOW_READ_MS = 3000;

/** Returns whether the component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}
