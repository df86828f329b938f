import { addDays } from 'date-fns/addDays';

import { createSubtrees, createTask, deleteTask, setTaskDone } from '@/domain/edits';
import { getChildTitles } from '@test/edits';
import { buildPullPage, buildRows, seedTree } from '@test/factories';
import { createTestStorage } from '@test/storage';

const HOME = { Home: { Paint: { Sand: {}, Prime: {} } } };

const completeAll = (context) =>
  setTaskDone(context, { taskId: 'Paint', done: true, includeDescendants: true });
const deletePaint = (context) => deleteTask(context, { taskId: 'Paint' });

let storage;
let stores;

const getState = () => stores.taskStore.getState();

async function restartApp({ daysLater = 0 } = {}) {
  stores.writer.close();
  stores = await storage.openStores({ getNow: () => addDays(new Date(), daysLater) });
  await stores.writer.flush();
}

beforeEach(async () => {
  storage = await createTestStorage();
  stores = await storage.openStores();
});

describe('with a local profile', () => {
  beforeEach(async () => {
    seedTree(stores.taskStore, HOME);
    await stores.writer.flush();
  });

  test('applies an edit synchronously', () => {
    getState().commitEdit(completeAll);

    expect(getState().tree.getNode('Home').progress).toBe(1);
  });

  test('notifies subscribers once for an edit of several tasks', () => {
    const listener = jest.fn();
    stores.taskStore.subscribe(listener);

    getState().commitEdit(completeAll);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('queues nothing', () => {
    expect([getState().unsentCount, storage.values.size]).toEqual([0, 0]);
  });

  test.each([0, 1, 2])('stores no part of an edit that is killed after %i writes', async (writeCount) => {
    getState().commitEdit(completeAll);
    await storage.killAfterWrites(writeCount);

    await restartApp();

    expect(getState().tree.getNode('Home').openDescendantCount).toBe(3);
  });

  test('keeps all stored rows when SQLite runs out of space during a large edit', async () => {
    await stores.database.execute('PRAGMA max_page_count = 150');
    const drafts = Array.from({ length: 5000 }, () => ({ title: 'Imported' }));

    getState().commitEdit((context) => createSubtrees(context, { parentNodeId: 'Home', drafts }));
    await expect(stores.writer.flush()).rejects.toThrow('database or disk is full');
    await restartApp();

    expect(getState().tree.getDescendantIds('Home')).toEqual(['Paint', 'Sand', 'Prime']);
  });

  test.each([
    [29, 3],
    [30, 0],
  ])('%i days after a delete, stores %i rows of the subtree', async (daysLater, expectedCount) => {
    getState().commitEdit(deletePaint);
    await stores.writer.flush();

    await restartApp({ daysLater });

    expect(await stores.database.query('SELECT id FROM tasks')).toHaveLength(expectedCount);
  });
});

describe('with an account', () => {
  beforeEach(async () => {
    await stores.syncStorage.mergeIntoAccount('user');
    await stores.syncStorage.applyPullPage(buildPullPage(buildRows(HOME)));
  });

  test.each([1, 2, 3])('recovers an edit from the queue after a kill at write %i', async (writeCount) => {
    getState().commitEdit(completeAll);
    await storage.killAfterWrites(writeCount);

    await restartApp();
    await stores.syncStorage.acknowledgePushBatch(await stores.syncStorage.readPushBatch());
    await restartApp();

    expect(getState().tree.getNode('Home').openDescendantCount).toBe(0);
  });

  test.each(['database', 'keyValueStorage'])(
    'reports a failed %s write and stores it on retry',
    async (target) => {
      storage.failWrites(target);
      getState().commitEdit(deletePaint);
      await getState().retryWrites();
      expect(getState().hasWriteFailure).toBe(true);

      storage.restoreWrites();
      await getState().retryWrites();
      expect(getState().hasWriteFailure).toBe(false);

      await restartApp();
      expect([getState().tree.isDeleted('Paint'), getState().unsentCount]).toEqual([true, 1]);
    },
  );

  test.each([
    ['NUL and a lone surrogate', 'Bru\0sh\uD83D', 'Brush'],
    ['500 emoji', '😀'.repeat(500), '😀'.repeat(500)],
  ])('stores and queues a title with %s', async (_name, title, expected) => {
    getState().commitEdit((context) => createTask(context, { parentNodeId: 'Sand', title }));
    await stores.writer.flush();

    await restartApp();

    expect(getChildTitles(getState().tree, 'Sand')).toEqual([expected]);
    expect(await stores.syncStorage.readPushBatch()).toMatchObject([{ payload: { title: expected } }]);
  });

  test('leaves the purge to the server', async () => {
    getState().commitEdit(deletePaint);
    await stores.writer.flush();

    await restartApp({ daysLater: 40 });

    expect(getState().tree.getDeletedRoots()).toHaveLength(1);
  });

  test('ignores an Undo from before a sign-out, even when the same rows return', async () => {
    const { undo } = getState().commitEdit(completeAll);
    await stores.syncStorage.clearAccountData();
    seedTree(stores.taskStore, HOME);

    expect(undo()).toEqual([]);
  });
});
