import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakeFactory } from './types';

export const createFakeDeviceCalendar: FakeFactory<FakePermission> = (environment) =>
  createFakePermission(environment, 'your calendar');
