import type { BackgroundTasks } from '@/services/backgroundTasks';

import type { FakeFactory } from './types';

export const createFakeBackgroundTasks: FakeFactory<BackgroundTasks> = () => ({});
