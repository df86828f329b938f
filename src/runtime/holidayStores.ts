import { createHolidayStore, type HolidayStore } from '@/store/holidayStore';

import type { AccountStores } from './accountStores';
import type { CoreStores } from './coreStores';

export interface HolidayStores {
  holidayStore: HolidayStore;
}

export function openHolidayStores(stores: CoreStores & AccountStores): Promise<HolidayStores> {
  return Promise.resolve({ holidayStore: createHolidayStore(stores) });
}
