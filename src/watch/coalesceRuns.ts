/**
 * Returns a function that runs `runTask`, never twice at the same time. Any
 * number of calls during a run cause one more run, and resolve after it.
 */
export function coalesceRuns(
  runTask: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return runTask();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
