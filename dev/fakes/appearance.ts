import type { Appearance } from '@/services/appearance';

import type { FakeFactory } from './types';

export const createFakeAppearance: FakeFactory<Appearance> = () => ({});
