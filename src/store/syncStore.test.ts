import { createLocalDevice, createSignedInDevice, openDevice } from '@test/accountDevice';
import { createErrorResponse, dropConnection, simulateTimeout } from '@test/fakeNetwork';

test.each([
  ['a network error', true, dropConnection],
  ['a timeout', true, simulateTimeout],
  ['a 500', true, createErrorResponse(500)],
  ['a 429', false, createErrorResponse(429)],
])('after %s, isOffline is %s', async (_, isOffline, response) => {
  const { network, syncStore } = await createSignedInDevice();
  network.setRoute('GET /sync/pull', response);

  void syncStore.getState().syncNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncStore.getState()).toMatchObject({ isOffline, hasFailed: true });
});

test('a successful retry ends the offline state', async () => {
  const { network, syncStore } = await createSignedInDevice();
  network.setRoute('GET /sync/pull', createErrorResponse(503));
  await syncStore.getState().syncNow();

  network.restoreRoute('GET /sync/pull');
  await jest.advanceTimersByTimeAsync(2000);

  expect(syncStore.getState()).toMatchObject({ isOffline: false, hasFailed: false });
});

test('a local profile never contacts the server', async () => {
  const { network, syncStore } = await createLocalDevice();
  syncStore.getState().startAutoSync();

  expect(await syncStore.getState().syncNow()).toBe(false);
  expect([...network.getRequests(), ...network.getSockets()]).toEqual([]);
});

test('the time of the last sync survives a restart', async () => {
  const device = await createSignedInDevice();
  await device.writer.flush();

  const { syncStore } = await openDevice(device);

  expect(syncStore.getState().lastSyncedAt).toBe(new Date().toISOString());
});

test('sign-out clears the time of the last sync', async () => {
  const { accountStore, syncStore } = await createSignedInDevice();

  await accountStore.getState().signOut();

  expect(syncStore.getState().lastSyncedAt).toBeNull();
});
