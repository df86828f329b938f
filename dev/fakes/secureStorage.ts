import type { SecureStorage } from '@/services/secureStorage';

import type { FakeFactory } from './types';

export const createFakeSecureStorage: FakeFactory<SecureStorage> = () => ({});
