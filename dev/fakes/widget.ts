import type { Widget } from '@/services/widget';

import type { FakeFactory } from './types';

export const createFakeWidget: FakeFactory<Widget> = () => ({});
