import { signInTestUser } from '@test/account';
import {
  createSignedInDevice,
  deferRoute,
  flushPromises,
  getListTitles,
  openDevice,
} from '@test/accountDevice';
import { buildPullResponse, createPushRoute } from '@test/defaultRoutes';
import { buildList, buildNumberedTasks, buildTask, seedTree } from '@test/factories';
import { dropConnection } from '@test/fakeNetwork';

const syncNow = ({ syncStore }) => syncStore.getState().syncNow();

test('pushes until the queue is empty, then pulls', async () => {
  const device = await createSignedInDevice();
  seedTree(device.taskStore, { Home: buildNumberedTasks(600) });
  device.network.clearRequests();

  await syncNow(device);

  expect(device.network.getRequests().map(({ route, body }) => [route, body?.length])).toEqual([
    ['POST /sync/push', 500],
    ['POST /sync/push', 101],
    ['GET /sync/pull', undefined],
  ]);
});

test('resends the same change ids after a lost response', async () => {
  const device = await createSignedInDevice();
  seedTree(device.taskStore, { Home: {} });
  device.network.setRoute('POST /sync/push', dropConnection);

  await syncNow(device);
  await syncNow(await openDevice(device));

  const [firstPush, secondPush] = device.network.getRequests('POST /sync/push');
  expect(secondPush.body).toEqual(firstPush.body);
});

test('keeps the queue when a 200 response has no result for a change', async () => {
  const device = await createSignedInDevice();
  seedTree(device.taskStore, { Home: {} });
  device.network.setRoute('POST /sync/push', { results: [] });

  expect(await syncNow(device)).toBe(false);
  expect(device.syncStorage.getUnsentCount()).toBe(1);
});

test('a rejected change leaves the queue and is reported', async () => {
  const device = await createSignedInDevice();
  seedTree(device.taskStore, { Home: {} });
  device.network.setRoute('POST /sync/push', createPushRoute('invalid'));

  await syncNow(device);

  expect(device.syncStorage.getUnsentCount()).toBe(0);
  expect(device.syncStore.getState().rejections).toMatchObject([
    { code: 'invalid', change: { entityId: 'Home' } },
  ]);
});

test('links a child that arrives a page before its parent', async () => {
  const device = await createSignedInDevice();
  const cursor = { since: '2027-02-01T00:00:00.123456Z', afterId: 'child' };
  device.network.setRoute('GET /sync/pull', ({ params }) =>
    params.since === cursor.since && params.afterId === cursor.afterId
      ? buildPullResponse({ lists: [buildList()], tasks: [buildTask({ id: 'parent' })] })
      : buildPullResponse({ tasks: [buildTask({ id: 'child', parentId: 'parent' })], cursor, hasMore: true }),
  );

  await syncNow(device);

  const ancestors = device.taskStore.getState().tree.getAncestors('child');
  expect(ancestors.map(({ id }) => id)).toEqual(['list', 'parent']);
});

test('a pull in flight does not reach the next account', async () => {
  const device = await createSignedInDevice();
  const sendResponse = deferRoute(device.network, 'GET /sync/pull');
  void syncNow(device);
  await flushPromises();
  await device.accountStore.getState().signOut();
  device.services.identity.setNextIdToken('test-sam');
  await device.accountStore.getState().signIn('google');

  await sendResponse(buildPullResponse({ lists: [buildList()] }));

  expect(getListTitles(device)).toEqual([]);
  expect(device.syncStorage.getCursor()).toBeNull();
});

test('a batch that is about to be pushed is not sent as the next account', async () => {
  const device = await createSignedInDevice();
  seedTree(device.taskStore, { Home: {} });
  void syncNow(device);

  await device.accountStore.getState().signOut();
  await signInTestUser(device, 'test-sam');

  expect(device.network.getRequests('POST /sync/push')).toEqual([]);
});
