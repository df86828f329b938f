import type { Identity } from '@/services/identity';

import type { FakeFactory } from './types';

export const createFakeIdentity: FakeFactory<Identity> = () => ({});
