import { applyRename, isWithinUri, type UriRename } from '../utils/uri';

interface PendingTask {
  uris: string[];
  result: Promise<unknown>;
}

function isRelatedUri(first: string, second: string): boolean {
  return isWithinUri(first, second) || isWithinUri(second, first);
}

/**
 * Runs the operations on one entry in order. A task also waits for earlier
 * tasks on the entry's ancestors and descendants, and for no others.
 */
export class FileQueue {
  private readonly pendingTasks = new Set<PendingTask>();

  async enqueueTask<Result>(
    uris: string[],
    runTask: () => Result | Promise<Result>,
  ): Promise<Result> {
    const predecessors = [...this.pendingTasks]
      .filter(task =>
        task.uris.some(taskUri => uris.some(uri => isRelatedUri(uri, taskUri))),
      )
      .map(task => task.result);
    const task = {
      uris,
      result: Promise.allSettled(predecessors).then(runTask),
    };

    this.pendingTasks.add(task);
    try {
      return await task.result;
    } finally {
      this.pendingTasks.delete(task);
    }
  }

  /** Makes later tasks on the new URI wait for the pending tasks on the old one. */
  followRename(rename: UriRename): void {
    for (const task of this.pendingTasks) {
      task.uris = [
        ...new Set([
          ...task.uris,
          ...task.uris.map(uri => applyRename(uri, rename)),
        ]),
      ];
    }
  }
}
