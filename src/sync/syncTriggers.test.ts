import { createSyncingDevice, flushPromises, getPushedTitles } from '@test/accountDevice';
import { seedTree } from '@test/factories';
import { createErrorResponse, simulateTimeout } from '@test/fakeNetwork';

/** Leaves one change queued behind a push that got `response`. The server then works again. */
async function failOnePush({ network, taskStore }, response) {
  network.setRoute('POST /sync/push', response);
  seedTree(taskStore, { Home: {} });
  await flushPromises();
  network.restoreRoute('POST /sync/push');
  expect(taskStore.getState().unsentCount).toBe(1);
}

test('an edit starts a sync', async () => {
  const device = await createSyncingDevice();

  seedTree(device.taskStore, { Home: {} });
  await flushPromises();

  expect(getPushedTitles(device)).toEqual(['Home']);
});

test('entering the foreground syncs without waiting for the backoff', async () => {
  const device = await createSyncingDevice();
  await failOnePush(device, createErrorResponse(500));

  device.services.appState.setForeground(true);
  await flushPromises();

  expect(device.syncStorage.getUnsentCount()).toBe(0);
});

test('reconnecting syncs without waiting for a request on the lost connection', async () => {
  const device = await createSyncingDevice();
  await failOnePush(device, simulateTimeout);

  device.network.setConnected(false);
  device.network.setConnected(true);
  await flushPromises();

  expect(device.syncStorage.getUnsentCount()).toBe(0);
});

describe('the WebSocket', () => {
  test('gets the access token in its first message and not in its URL', async () => {
    const { network } = await createSyncingDevice();

    expect(network.getSockets()).toMatchObject([
      { url: 'wss://api.stepwell.example/sync/socket', sentMessages: [{ accessToken: 'access-1' }] },
    ]);
  });

  test('starts a pull with an empty message', async () => {
    const { network } = await createSyncingDevice();

    network.sendSocketMessage({});
    await flushPromises();

    expect(network.getRequests('GET /sync/pull')).toHaveLength(1);
  });

  test('delivers the entitlement topic to its subscribers', async () => {
    const { network, syncStore } = await createSyncingDevice();
    const listener = jest.fn();
    syncStore.getState().subscribeToEntitlementChanges(listener);

    network.sendSocketMessage({ topic: 'entitlement' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reconnects after a close, and pulls what it missed', async () => {
    const { network } = await createSyncingDevice();
    network.closeSockets();
    await flushPromises();
    network.clearRequests();

    await jest.advanceTimersByTimeAsync(2000);

    expect(network.getSockets()).toHaveLength(1);
    expect(network.getRequests('GET /sync/pull')).toHaveLength(1);
  });

  test('reconnects with a new token after close code 4401', async () => {
    const { network } = await createSyncingDevice();

    network.closeSockets(4401);
    await jest.advanceTimersByTimeAsync(2000);

    expect(network.getSockets()).toMatchObject([{ sentMessages: [{ accessToken: 'access-2' }] }]);
  });

  test.each([
    ['in the background', ({ services }) => services.appState.setForeground(false)],
    ['after sign-out', ({ accountStore }) => accountStore.getState().signOut()],
  ])('stays closed %s', async (_, changeState) => {
    const device = await createSyncingDevice();

    await changeState(device);
    await jest.runAllTimersAsync();

    expect(device.network.getSockets()).toEqual([]);
  });

  test('is replaced by polling on a network that blocks it', async () => {
    const { network } = await createSyncingDevice();

    network.blockSockets();
    await jest.advanceTimersByTimeAsync(6000);

    expect(network.getRequests('GET /sync/pull')).toHaveLength(3);
  });
});
