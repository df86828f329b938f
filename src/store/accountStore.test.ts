import { signInTestUser, TEST_USER } from '@test/account';
import {
  createLocalDevice,
  createSignedInDevice,
  deferRoute,
  getListTitles,
  getPushedTitles,
  openDevice,
} from '@test/accountDevice';
import { buildNumberedTasks, seedTree } from '@test/factories';
import { createErrorResponse, dropConnection, expireSession, simulateTimeout } from '@test/fakeNetwork';

describe('signIn', () => {
  test('uploads the local lists', async () => {
    const device = await createLocalDevice();
    seedTree(device.taskStore, { Home: { Paint: {} } });

    await signInTestUser(device);

    expect(getPushedTitles(device)).toEqual(['Home', 'Paint']);
  });

  test.each([
    [10, [null]],
    [3000, [null, 0.5, 1]],
  ])('with %i local tasks reports the merge progress %j', async (taskCount, expectedFractions) => {
    const { accountStore, taskStore } = await createLocalDevice();
    seedTree(taskStore, { Home: buildNumberedTasks(taskCount) });
    const fractions = new Set();
    accountStore.subscribe(
      ({ signInProgress }) => signInProgress && fractions.add(signInProgress.mergedFraction),
    );

    await accountStore.getState().signIn('google');

    expect([...fractions]).toEqual(expectedFractions);
  });

  test.each([
    ['refused', createErrorResponse(401, 'invalid_token')],
    ['unavailable', createErrorResponse(503, 'provider_unavailable')],
    ['offline', dropConnection],
    ['timeout', simulateTimeout],
  ])('keeps the local profile when it ends with "%s"', async (expectedOutcome, response) => {
    const { accountStore, network, syncStorage } = await createLocalDevice();
    network.setRoute('POST /auth/google', response);

    const outcome = accountStore.getState().signIn('google');
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toBe(expectedOutcome);
    expect(syncStorage.getAccountId()).toBeNull();
  });

  test('has no timeout on the provider page', async () => {
    const { accountStore, services } = await createLocalDevice();
    const result = await services.identity.authenticateUser('google');
    services.identity.authenticateUser = () => new Promise((resolve) => setTimeout(resolve, 120_000, result));

    const outcome = accountStore.getState().signIn('google');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toBe('signedIn');
  });

  test('sends one request for two concurrent calls', async () => {
    const { accountStore, network } = await createLocalDevice();
    const { signIn } = accountStore.getState();

    await Promise.all([signIn('google'), signIn('google')]);

    expect(network.getRequests('POST /auth/google')).toHaveLength(1);
  });
});

describe('after a refused refresh', () => {
  async function createExpiredDevice() {
    const device = await createSignedInDevice();
    seedTree(device.taskStore, { Synced: {} });
    await device.syncStore.getState().syncNow();
    await expireSession(device);
    seedTree(device.taskStore, { Unsent: {} });
    await device.writer.flush();
    device.network.clearRequests();
    return openDevice(device);
  }

  async function signInToOtherAccount({ services, accountStore, syncStore }, listAction) {
    services.identity.setNextIdToken('test-sam');
    await accountStore.getState().signIn('google', { chooseListAction: async () => listAction });
    await syncStore.getState().syncNow();
  }

  test('the lists stay on the device', async () => {
    const device = await createExpiredDevice();

    expect(device.accountStore.getState()).toMatchObject({ user: null, isSessionExpired: true });
    expect(getListTitles(device)).toEqual(['Synced', 'Unsent']);
  });

  test('the same account resumes with the queued edits', async () => {
    const device = await createExpiredDevice();

    await signInTestUser(device);

    expect(getPushedTitles(device)).toEqual(['Unsent']);
  });

  test('another account can take a copy of the lists', async () => {
    const device = await createExpiredDevice();

    await signInToOtherAccount(device, 'merge');

    expect(getPushedTitles(device).sort()).toEqual(['Synced', 'Unsent']);
  });

  test('another account can remove the lists, and then receives none of them', async () => {
    const device = await createExpiredDevice();

    await signInToOtherAccount(device, 'remove');

    expect([...getListTitles(device), ...getPushedTitles(device)]).toEqual([]);
  });

  test('cancelling the switch to another account changes nothing', async () => {
    const device = await createExpiredDevice();

    await signInToOtherAccount(device, undefined);

    expect(device.accountStore.getState().user).toBeNull();
    expect(device.taskStore.getState()).toMatchObject({ accountId: TEST_USER.id, unsentCount: 1 });
  });
});

describe('signOut', () => {
  test('revokes the tokens', async () => {
    const { accountStore, network } = await createSignedInDevice();

    await accountStore.getState().signOut();

    expect(network.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]);
  });

  test('leaves an empty local profile, also offline', async () => {
    const device = await createSignedInDevice();
    seedTree(device.taskStore, { Home: {} });
    device.network.setConnected(false);

    await device.accountStore.getState().signOut();

    const restartedDevice = await openDevice(device);
    expect(restartedDevice.accountStore.getState()).toMatchObject({ user: null, isSessionExpired: false });
    expect(getListTitles(restartedDevice)).toEqual([]);
  });
});

test('deleteAccount clears the device even if a sync finds the session revoked first', async () => {
  const device = await createSignedInDevice();
  const sendResponse = deferRoute(device.network, 'DELETE /account');
  const deletion = device.accountStore.getState().deleteAccount();
  await expireSession(device);

  await sendResponse(null);
  await deletion;

  expect(device.syncStorage.getAccountId()).toBeNull();
});
