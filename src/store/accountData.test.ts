import { sortListIds } from '@/domain/listOrder';
import { getNodeTitle } from '@/domain/tree/nodes';
import { buildList, buildMembership, buildNumberedTasks, buildPullPage, seedTree } from '@test/factories';
import { createTestStorage } from '@test/storage';

import { OLDEST_TIMESTAMP } from './settingsStore';

const UPDATED_AT = '2025-03-01T00:00:00.000Z';
const SHARED_LIST_PAGE = buildPullPage({
  lists: [buildList({ ownerId: 'user', shared: true })],
  memberships: [buildMembership()],
});

let storage;
let stores;

const getNewId = (oldId) => stores.taskStore.getState().newIdsByOldId.get(oldId);

function getVisibleTitles() {
  const { tree } = stores.taskStore.getState();
  return sortListIds(tree.getListIds(), stores.settingsStore.getState().settings.listOrder)
    .flatMap((id) => [id, ...tree.getDescendantIds(id)])
    .map((id) => getNodeTitle(tree.getNode(id)));
}

async function readQueuedPayloads(entity) {
  const batch = await stores.syncStorage.readPushBatch();
  return batch.filter((change) => change.entity === entity).map((change) => change.payload);
}

beforeEach(async () => {
  storage = await createTestStorage();
  stores = await storage.openStores();
  seedTree(stores.taskStore, {
    Home: { Paint: { Sand: { $: { updatedAt: UPDATED_AT } }, Old: { $: { deleted: true } } } },
    Work: {},
  });
  stores.settingsStore.getState().updateSettings({ listOrder: ['Work', 'Home'], theme: 'dark' });
  await stores.writer.flush();
});

describe('mergeIntoAccount', () => {
  test('queues a create with new ids for each task, parents first', async () => {
    await stores.syncStorage.mergeIntoAccount('user');

    expect(stores.taskStore.getState().tree.getNode('Paint')).toBeUndefined();
    expect(await readQueuedPayloads('task')).toMatchObject([
      { title: 'Paint', listId: getNewId('Home'), parentId: null },
      { title: 'Sand', listId: getNewId('Home'), parentId: getNewId('Paint'), updatedAt: UPDATED_AT },
      { title: 'Old', deleted: true },
    ]);
  });

  test('uploads no setting that has its default value', async () => {
    await stores.syncStorage.mergeIntoAccount('user');

    expect(await readQueuedPayloads('settings')).toEqual([
      { listOrder: [getNewId('Work'), getNewId('Home')], updatedAt: OLDEST_TIMESTAMP },
      { theme: 'dark', updatedAt: expect.any(String) },
    ]);
  });

  test('keeps a calendar event with its task', async () => {
    await stores.database.execute("INSERT INTO calendar_events (task_id, enabled) VALUES ('Sand', 1)");

    await stores.syncStorage.mergeIntoAccount('user');

    expect(await stores.database.query('SELECT task_id FROM calendar_events')).toEqual([
      { task_id: getNewId('Sand') },
    ]);
  });

  test('reports progress for a large profile', async () => {
    seedTree(stores.taskStore, { Large: buildNumberedTasks(3000) });
    const fractions = [];

    await stores.syncStorage.mergeIntoAccount('user', (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.5, 1]);
  });

  test('keeps the ids when the same account signs in again', async () => {
    await stores.syncStorage.mergeIntoAccount('user');
    const listIds = stores.taskStore.getState().tree.getListIds();

    await stores.syncStorage.mergeIntoAccount('user');

    expect(stores.taskStore.getState().tree.getListIds()).toEqual(listIds);
  });

  test('gives another account private copies, a new queue and no cursor', async () => {
    await stores.syncStorage.mergeIntoAccount('user');
    await stores.syncStorage.applyPullPage(SHARED_LIST_PAGE);

    await stores.syncStorage.mergeIntoAccount('other');
    const listId = getNewId('list');
    stores = await storage.openStores();

    expect(stores.taskStore.getState().tree.getList(listId)).toMatchObject({ ownerId: null, shared: false });
    expect(await readQueuedPayloads('list')).toHaveLength(3);
    expect(stores.syncStorage.getCursor()).toBeNull();
  });

  test.each([...Array(12).keys()])(
    'loses and duplicates nothing when killed after %i writes',
    async (writeCount) => {
      void stores.syncStorage.mergeIntoAccount('user');
      await storage.killAfterWrites(writeCount);
      stores = await storage.openStores();
      expect(stores.taskStore.getState()).toMatchObject({ accountId: null, unsentCount: 0 });

      await stores.syncStorage.mergeIntoAccount('user');
      stores = await storage.openStores();

      expect(getVisibleTitles()).toEqual(['Work', 'Home', 'Paint', 'Sand']);
      expect(await readQueuedPayloads('task')).toHaveLength(3);
    },
  );
});

describe('clearAccountData', () => {
  beforeEach(async () => {
    await stores.syncStorage.mergeIntoAccount('user');
    await stores.syncStorage.applyPullPage(SHARED_LIST_PAGE);
    stores.settingsStore.getState().updateDeviceSettings({ recentSearches: ['Paint'] });
    await stores.syncStorage.clearAccountData();
  });

  test('leaves no task text in the key-value storage', () => {
    expect([...storage.values.values()].join()).not.toContain('Paint');
  });

  test('leaves an empty local profile', async () => {
    stores = await storage.openStores();

    expect(getVisibleTitles()).toEqual([]);
    expect(stores.taskStore.getState()).toMatchObject({ accountId: null, memberships: new Map() });
    expect(stores.syncStorage.getCursor()).toBeNull();
  });

  test('keeps preferences from overwriting those of the next account', async () => {
    await stores.syncStorage.mergeIntoAccount('other');

    expect(await readQueuedPayloads('settings')).toEqual([{ theme: 'dark', updatedAt: OLDEST_TIMESTAMP }]);
  });
});
