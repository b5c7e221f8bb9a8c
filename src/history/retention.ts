import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  MAX_HISTORY_BYTE_COUNT,
  RETENTION_DAY_COUNT,
  type Snapshot,
  type SnapshotCause,
} from './model';

const SAVE_SNAPSHOT_INTERVAL_MS = 5 * millisecondsInMinute;
const RELOAD_SNAPSHOT_INTERVAL_MS = 2000;
const MAX_RELOAD_SNAPSHOT_COUNT = 50;

// Each list of one file's snapshots is ordered from oldest to newest.

/** Returns whether a file is being rewritten too rapidly for each version to be worth a snapshot. */
export function isReloadThrottled(snapshots: Snapshot[], now: number): boolean {
  const newest = snapshots.at(-1);
  return (
    newest?.cause === 'reload' &&
    now - newest.createdAt < RELOAD_SNAPSHOT_INTERVAL_MS
  );
}

/** A `lastSave` replaces nothing, because the next save can supersede it. */
export function canReplaceEqualSnapshot(
  cause: SnapshotCause,
  equalSnapshot: Snapshot,
): boolean {
  return cause !== 'lastSave' && equalSnapshot.cause !== 'delete';
}

export function retireSnapshot(snapshot: Snapshot): Snapshot {
  return snapshot.cause === 'lastSave'
    ? { ...snapshot, cause: 'earlierSave' }
    : snapshot;
}

/** Returns whether the newest snapshot is a save that the save at `now` continues and can replace. */
function isLastSaveSuperseded(snapshots: Snapshot[], now: number): boolean {
  const newest = snapshots.at(-1);
  const precedingTime = snapshots.at(-2)?.createdAt ?? 0;
  return (
    newest?.cause === 'lastSave' &&
    newest.createdAt - precedingTime < SAVE_SNAPSHOT_INTERVAL_MS &&
    now - newest.createdAt < SAVE_SNAPSHOT_INTERVAL_MS
  );
}

/** Returns a file's snapshots with `added`, and without those that it makes redundant. */
export function appendSnapshot(
  snapshots: Snapshot[],
  added: Snapshot,
): Snapshot[] {
  let earlier = snapshots;
  if (
    added.cause === 'lastSave' &&
    isLastSaveSuperseded(snapshots, added.createdAt)
  ) {
    earlier = snapshots.slice(0, -1);
  } else if (added.cause === 'lastSave' || added.cause === 'delete') {
    earlier = snapshots.map(retireSnapshot);
  }
  const all = [...earlier, added];
  const surplusReloads = all
    .filter(({ cause }) => cause === 'reload')
    .slice(0, -MAX_RELOAD_SNAPSHOT_COUNT);
  return all.filter(snapshot => !surplusReloads.includes(snapshot));
}

/**
 * Returns the snapshots, of all files, that are too old or do not fit. Reload
 * snapshots go first, so that they never push out a version that the user typed.
 */
export function findEvictedSnapshots(
  snapshots: Snapshot[],
  now: number,
): Set<Snapshot> {
  const getRank = ({ cause }: Snapshot): number => (cause === 'reload' ? 1 : 0);
  const byPriority = [...snapshots].sort(
    (first, second) =>
      getRank(first) - getRank(second) || second.createdAt - first.createdAt,
  );

  const evicted = new Set<Snapshot>();
  let freeByteCount = MAX_HISTORY_BYTE_COUNT;
  for (const snapshot of byPriority) {
    const isExpired =
      now - snapshot.createdAt > RETENTION_DAY_COUNT * millisecondsInDay;
    if (isExpired || snapshot.byteCount > freeByteCount) {
      evicted.add(snapshot);
    } else {
      freeByteCount -= snapshot.byteCount;
    }
  }
  return evicted;
}
