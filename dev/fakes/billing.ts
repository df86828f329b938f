import type { Billing } from '@/services/billing';

import type { FakeFactory } from './types';

export const createFakeBilling: FakeFactory<Billing> = () => ({});
