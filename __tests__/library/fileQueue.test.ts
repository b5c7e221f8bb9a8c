import { FileQueue } from '../../src/library/fileQueue';

async function isBlocked(queue, uri) {
  const runTask = jest.fn();
  queue.enqueueTask([uri], runTask);
  await new Promise(resolve => setImmediate(resolve));
  return runTask.mock.calls.length === 0;
}

function createBusyQueue(uri) {
  const queue = new FileQueue();
  queue.enqueueTask([uri], () => new Promise(jest.fn()));
  return queue;
}

it.each([
  ['the same entry', 'f/a', true],
  ['an ancestor', 'f', true],
  ['a descendant', 'f/a/b.md', true],
  ['a sibling with the same prefix', 'f/ab', false],
])(
  'decides whether a task on %s waits',
  async (_relation, uri, expectedResult) => {
    expect(await isBlocked(createBusyQueue('f/a'), uri)).toBe(expectedResult);
  },
);

it('makes a task on a new name wait for a task on the old name', async () => {
  const queue = createBusyQueue('f/old/a.md');

  queue.followRename({ oldUri: 'f/old', newUri: 'f/new' });

  expect(await isBlocked(queue, 'f/new/a.md')).toBe(true);
});

it('runs the next task after a failed one', async () => {
  const queue = new FileQueue();
  queue
    .enqueueTask(['f'], () => Promise.reject(new Error('failed')))
    .catch(jest.fn());

  expect(await isBlocked(queue, 'f')).toBe(false);
});
