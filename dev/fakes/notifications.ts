import type { Notifications } from '@/services/notifications';

import type { FakeFactory } from './types';

export const createFakeNotifications: FakeFactory<Notifications> = () => ({});
