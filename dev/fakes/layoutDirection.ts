import type { LayoutDirection } from '@/services/layoutDirection';

import type { FakeFactory } from './types';

export const createFakeLayoutDirection: FakeFactory<LayoutDirection> = () => ({ isRtl: false });
