import type { DeviceCalendar } from '@/services/deviceCalendar';

import type { FakeFactory } from './types';

export const createFakeDeviceCalendar: FakeFactory<DeviceCalendar> = () => ({});
