import { reorderTask, updateTask } from '@/domain/edits';
import { buildList, buildMembership, buildPullPage, buildRows } from '@test/factories';
import { createTestStorage } from '@test/storage';

const FIRST_PAGE = buildPullPage({
  ...buildRows({ Home: { Paint: { Sand: {} }, Clean: {} }, Work: {} }),
  memberships: [
    buildMembership({ listId: 'Home' }),
    buildMembership({ listId: 'Home', userId: 'guest', role: 'editor' }),
    buildMembership({ listId: 'Work' }),
  ],
});
const RENAME_PAGE = buildPullPage({
  tasks: [{ ...FIRST_PAGE.tasks[0], title: 'Remote title' }],
  cursor: { since: '2025-06-01T00:00:00.000002Z', afterId: 'Paint' },
});

const setHighPriority = (context) => updateTask(context, { taskId: 'Paint', priority: 'high' });

let storage;
let taskStore;
let syncStorage;

const getState = () => taskStore.getState();

async function startApp() {
  ({ taskStore, syncStorage } = await storage.openStores());
}

beforeEach(async () => {
  storage = await createTestStorage();
  await startApp();
  await syncStorage.mergeIntoAccount('user');
  await syncStorage.applyPullPage(FIRST_PAGE);
});

test('signals an edit, but neither its acknowledgement nor a pull', async () => {
  const listener = jest.fn();
  syncStorage.subscribeToQueuedChanges(listener);

  getState().commitEdit(setHighPriority);
  await syncStorage.acknowledgePushBatch(await syncStorage.readPushBatch());
  await syncStorage.applyPullPage(RENAME_PAGE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('returns the same batch after a restart until it is acknowledged', async () => {
  getState().commitEdit(setHighPriority);
  const batch = await syncStorage.readPushBatch();

  await startApp();
  expect(await syncStorage.readPushBatch()).toEqual(batch);

  await syncStorage.acknowledgePushBatch(batch);
  await startApp();
  expect(syncStorage.getUnsentCount()).toBe(0);
});

test('keeps a drag that was made while a pull was in flight', async () => {
  getState().commitEdit((context) => reorderTask(context, { taskId: 'Paint', afterId: 'Clean' }));

  await syncStorage.applyPullPage(RENAME_PAGE);

  expect(getState().tree.getNode('Home').childIds).toEqual(['Clean', 'Paint']);
});

test('stores both a page and an edit that is made while the page is written', async () => {
  const pull = syncStorage.applyPullPage(RENAME_PAGE);
  getState().commitEdit(setHighPriority);
  await pull;
  await syncStorage.acknowledgePushBatch(await syncStorage.readPushBatch());

  await startApp();

  expect(getState().tree.getTask('Paint')).toMatchObject({ title: 'Remote title', priority: 'high' });
  expect(syncStorage.getCursor()).toEqual(RENAME_PAGE.cursor);
});

test.each([1, 2, 3])(
  'stores neither rows nor cursor when a page is killed after %i writes',
  async (writeCount) => {
    void syncStorage.applyPullPage(RENAME_PAGE);
    await storage.killAfterWrites(writeCount);

    await startApp();

    expect(getState().tree.getTask('Paint').title).toBe('Paint');
    expect(syncStorage.getCursor()).toEqual(FIRST_PAGE.cursor);
  },
);

test('keeps the node of a pulled row that did not change', async () => {
  const node = getState().tree.getNode('Paint');

  await syncStorage.applyPullPage(buildPullPage({ tasks: [{ ...node.task }] }));

  expect(getState().tree.getNode('Paint')).toBe(node);
});

test('removes just the row that a tombstone names, despite an unsent edit', async () => {
  getState().commitEdit(setHighPriority);

  await syncStorage.applyPullPage(buildPullPage({ tombstones: [{ entity: 'task', entityId: 'Paint' }] }));
  await startApp();

  expect(getState().tree.getDescendantIds('Home')).toEqual(['Sand', 'Clean']);
});

test.each([
  ['is pulled', { lists: [buildList({ id: 'Home' })], memberships: [FIRST_PAGE.memberships[0]] }],
  ['gets a tombstone', { tombstones: [{ entity: 'list', entityId: 'Home' }] }],
])('replaces the memberships of a list that %s', async (_name, pageFields) => {
  const expected = { Home: pageFields.memberships, Work: [FIRST_PAGE.memberships[2]] };

  await syncStorage.applyPullPage(buildPullPage(pageFields));
  expect(Object.fromEntries(getState().memberships)).toEqual(expected);

  await startApp();
  expect(Object.fromEntries(getState().memberships)).toEqual(expected);
});

test('ignores a page that arrives after sign-out', async () => {
  await syncStorage.clearAccountData();

  await syncStorage.applyPullPage(FIRST_PAGE);

  expect(getState().tree.getListIds()).toEqual([]);
});
