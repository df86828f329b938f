import type { DeviceLocale } from '@/services/deviceLocale';

import type { FakeFactory } from './types';

export const createFakeDeviceLocale: FakeFactory<DeviceLocale> = () => ({
  getPreferences: () => ({ uses24HourClock: true }),
});
