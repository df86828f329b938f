import type { AdSlot } from '@/services/adSlot';

import type { FakeFactory } from './types';

export const createFakeAdSlot: FakeFactory<AdSlot> = () => ({});
