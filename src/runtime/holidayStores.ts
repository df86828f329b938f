import type { AccountStores } from './accountStores';
import type { CoreStores } from './coreStores';

export type HolidayStores = object;

export function openHolidayStores(_stores: CoreStores & AccountStores): Promise<HolidayStores> {
  return Promise.resolve({});
}
