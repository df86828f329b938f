import { setItemAsync } from 'expo-secure-store';

import { createSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores an item that background tasks can read and that no backup moves to another device', async () => {
  await createSecureStorage().setItem('credentials', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('credentials', '{}', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
