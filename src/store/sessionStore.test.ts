import { TEST_USER } from '@test/account';
import { createSignedInDevice, openDevice } from '@test/accountDevice';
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
