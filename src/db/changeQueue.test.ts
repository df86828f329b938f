import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createTestStorage } from '@test/storage';

import { createChangeQueue } from './changeQueue';

const NOW = new Date('2025-06-01T00:00:00Z');
const LONGEST_NOTES = '漢'.repeat(5000);

let keyValueStorage;
let queue;

beforeEach(async () => {
  ({ keyValueStorage } = (await createTestStorage()).connect());
  queue = createChangeQueue({ keyValueStorage, createId: randomUUID });
});

function appendChanges(count, notes = 'Notes') {
  const change = {
    entity: 'task',
    entityId: 'task',
    op: 'upsert',
    payload: { notes, updatedAt: NOW.toISOString() },
  };
  return queue.append(Array(count).fill(change), NOW);
}

async function reloadQueue() {
  queue = createChangeQueue({ keyValueStorage, createId: randomUUID });
  await queue.load();
}

test('splits one action at 500 changes', () => {
  expect(appendChanges(1001).map(([, json]) => JSON.parse(json).length)).toEqual([500, 500, 1]);
});

test('splits one action at 1 MB', () => {
  const byteCounts = appendChanges(200, LONGEST_NOTES).map(([, json]) => Buffer.byteLength(json));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
});

test('fills a batch with the oldest actions, up to 500 changes', () => {
  [200, 300, 1].forEach((count) => appendChanges(count));

  expect(queue.getBatch()).toEqual(queue.getAll().slice(0, 500));
});

test('keeps a batch within 10 MB', () => {
  appendChanges(500, '😀'.repeat(5000));

  const batch = queue.getBatch();

  expect(batch.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThanOrEqual(10_000_000);
});

test('keeps changes that were appended after the batch was read', () => {
  const [[sentKey]] = appendChanges(2);
  const batch = queue.getBatch();
  appendChanges(1, 'Later');

  expect(queue.removeBatch(batch)).toEqual([sentKey]);
  expect(queue.getByEntityId('task')).toMatchObject([{ payload: { notes: 'Later' } }]);
});

test('ignores a batch from before the queue was cleared', () => {
  appendChanges(1);
  const batch = queue.getBatch();
  queue.clear();
  appendChanges(1);

  queue.removeBatch(batch);

  expect(queue.getCount()).toBe(1);
});

test('keeps the order of actions across restarts', async () => {
  const expected = Array.from({ length: 12 }, (_, index) => `Action ${index}`);

  for (const notes of expected) {
    await keyValueStorage.multiSet(appendChanges(1, notes));
    await reloadQueue();
  }

  expect(queue.getAll().map((change) => change.payload.notes)).toEqual(expected);
});
