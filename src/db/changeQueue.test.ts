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

function appendNoteChanges(count, notes = 'Notes') {
  const change = {
    entity: 'task',
    entityId: 'task',
    op: 'upsert',
    payload: { notes, updatedAt: NOW.toISOString() },
  };
  return queue.appendChanges(Array(count).fill(change), NOW);
}

async function reloadQueue() {
  queue = createChangeQueue({ keyValueStorage, createId: randomUUID });
  await queue.loadChanges();
}

test('splits one action at 500 changes', () => {
  expect(appendNoteChanges(1001).map(([, json]) => JSON.parse(json).length)).toEqual([500, 500, 1]);
});

test('splits one action at 1 MB', () => {
  const byteCounts = appendNoteChanges(200, LONGEST_NOTES).map(([, json]) => Buffer.byteLength(json));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
});

test('fills a batch with the oldest actions, up to 500 changes', () => {
  [200, 300, 1].forEach((count) => appendNoteChanges(count));

  expect(queue.getBatch()).toEqual(queue.getAllChanges().slice(0, 500));
});

test('keeps a batch within 10 MB', () => {
  appendNoteChanges(500, '😀'.repeat(5000));

  const batch = queue.getBatch();

  expect(batch.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThanOrEqual(10_000_000);
});

test('keeps changes that were appended after the batch was read', () => {
  const [[sentKey]] = appendNoteChanges(2);
  const batch = queue.getBatch();
  appendNoteChanges(1, 'Later');

  expect(queue.removeBatch(batch)).toEqual([sentKey]);
  expect(queue.getEntityChanges('task')).toMatchObject([{ payload: { notes: 'Later' } }]);
});

test('ignores a batch from before the queue was cleared', () => {
  appendNoteChanges(1);
  const batch = queue.getBatch();
  queue.clearChanges();
  appendNoteChanges(1);

  queue.removeBatch(batch);

  expect(queue.getChangeCount()).toBe(1);
});

test('keeps the order of actions across restarts', async () => {
  const expected = Array.from({ length: 12 }, (_, index) => `Action ${index}`);

  for (const notes of expected) {
    await keyValueStorage.multiSet(appendNoteChanges(1, notes));
    await reloadQueue();
  }

  expect(queue.getAllChanges().map((change) => change.payload.notes)).toEqual(expected);
});
