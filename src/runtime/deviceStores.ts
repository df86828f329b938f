import { type CalendarLinkStore, openCalendarLinkStore } from '@/store/calendarLinkStore';
import { createPermissionStore, type PermissionStore } from '@/store/permissionStore';

import type { CoreStores } from './coreStores';

export interface DeviceStores {
  notificationPermissionStore: PermissionStore;
  calendarPermissionStore: PermissionStore;
  calendarLinkStore: CalendarLinkStore;
}

export async function openDeviceStores(stores: CoreStores): Promise<DeviceStores> {
  return {
    notificationPermissionStore: createPermissionStore(stores.services.notifications),
    calendarPermissionStore: createPermissionStore(stores.services.deviceCalendar),
    calendarLinkStore: await openCalendarLinkStore(stores),
  };
}

export function startReconcilers(_stores: CoreStores & DeviceStores): () => void {
  return () => undefined;
}
