import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';

import { createPermissionSource, type PermissionSource } from './permission';

export type DeviceCalendar = PermissionSource;

export function createDeviceCalendar(): DeviceCalendar {
  return createPermissionSource(getCalendarPermissions, requestCalendarPermissions);
}
