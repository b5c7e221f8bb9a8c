import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { MAX_HISTORY_BYTE_COUNT } from '../../src/history/model';
import {
  appendSnapshot,
  findEvictedSnapshots,
} from '../../src/history/retention';

const createSnapshot = (cause, createdAt, byteCount = 1) => ({
  cause,
  createdAt,
  byteCount,
});

it('keeps a save at most every 5 minutes, and the last one', () => {
  let snapshots = [createSnapshot('firstEdit', 0)];

  for (let minute = 1; minute <= 12; minute += 1) {
    snapshots = appendSnapshot(
      snapshots,
      createSnapshot('lastSave', minute * millisecondsInMinute),
    );
  }

  expect(
    snapshots.map(({ cause, createdAt }) => [
      cause,
      createdAt / millisecondsInMinute,
    ]),
  ).toEqual([
    ['firstEdit', 0],
    ['earlierSave', 5],
    ['earlierSave', 10],
    ['lastSave', 12],
  ]);
});

it('evicts a snapshot after 30 days', () => {
  const [expired, current] = [
    createSnapshot('lastSave', 0),
    createSnapshot('lastSave', 1),
  ];

  expect([
    ...findEvictedSnapshots([expired, current], 30 * millisecondsInDay + 1),
  ]).toEqual([expired]);
});

it('evicts the oldest snapshot when the total is above the limit', () => {
  const snapshots = [1, 2, 3].map(time =>
    createSnapshot('earlierSave', time, MAX_HISTORY_BYTE_COUNT / 2),
  );

  expect([...findEvictedSnapshots(snapshots, 3)]).toEqual([snapshots[0]]);
});

it('evicts a newer reload snapshot before a version that the user typed', () => {
  const reload = createSnapshot('reload', 2);

  expect([
    ...findEvictedSnapshots(
      [createSnapshot('lastSave', 1, MAX_HISTORY_BYTE_COUNT), reload],
      2,
    ),
  ]).toEqual([reload]);
});
