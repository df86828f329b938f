import type { SecureStorage } from '@/services/secureStorage';

import type { FakeFactory } from './types';

const KEY_PREFIX = 'keychain:';

export const createFakeSecureStorage: FakeFactory<SecureStorage> = ({ systemStorage }) => ({
  getItem: (key) => Promise.resolve(systemStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(systemStorage.setItem(KEY_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(systemStorage.removeItem(KEY_PREFIX + key)),
});
