import { signInTestUser, TEST_USER } from '@test/account';
import { createSignedInDevice, getListTitles, openDevice } from '@test/accountDevice';
import { seedTree } from '@test/factories';
import { expireSession } from '@test/fakeNetwork';
import { createTestStorage } from '@test/storage';

test('a session survives a restart', async () => {
  const { accountStore } = await openDevice(await createSignedInDevice());

  expect(accountStore.getState().user).toEqual(TEST_USER);
});

test('a reinstall discards the credentials that the keychain kept', async () => {
  const emptyStorage = await createTestStorage();
  const { services } = await createSignedInDevice();

  const { accountStore } = await openDevice({ services, storage: emptyStorage });

  expect(accountStore.getState()).toMatchObject({ user: null, isSessionExpired: false });
  expect(await services.secureStorage.getItem('credentials')).toBeNull();
});

test('an unreadable keychain starts the app with an expired session', async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  const { accountStore } = await openDevice(device);

  expect(accountStore.getState()).toMatchObject({ user: null, isSessionExpired: true });
});

describe('a sign-out', () => {
  let device;

  const signOut = () => device.accountStore.getState().signOut();

  async function addList(title) {
    seedTree(device.taskStore, { [title]: {} });
    await device.writer.flush();
  }

  async function getTitlesAfterRestart() {
    device.storage.restoreWrites();
    return getListTitles(await openDevice(device));
  }

  beforeEach(async () => {
    device = await createSignedInDevice();
    await addList('Private');
  });

  test('that is killed before its first write ends at the next start', async () => {
    const kill = device.storage.killAfterWrites(0);
    void signOut();
    await kill;

    expect(await getTitlesAfterRestart()).toEqual([]);
  });

  test('on a full disk shows no list after a restart', async () => {
    device.storage.failWrites();

    await signOut();

    expect(await getTitlesAfterRestart()).toEqual([]);
  });

  test('on a full disk is not undone by the next sign-in', async () => {
    device.storage.failWrites();
    await signOut();

    device.services.identity.setNextIdToken('test-sam');
    await device.accountStore.getState().signIn('google');

    expect(await getTitlesAfterRestart()).toEqual([]);
  });

  test('does not remove later local lists', async () => {
    await signOut();

    await addList('Local');

    expect(await getTitlesAfterRestart()).toEqual(['Local']);
  });

  test('does not remove the lists of a later session that has expired', async () => {
    await signOut();
    await signInTestUser(device);
    await expireSession(device);

    await addList('Unsent');

    expect(await getTitlesAfterRestart()).toEqual(['Unsent']);
  });
});
