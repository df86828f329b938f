import type { DeviceLocale, LocalePreferences } from '@/services/deviceLocale';

import { createEmitter } from './createEmitter';
import type { FakeFactory } from './types';

export const LOCALE_STORAGE_KEY = 'fake.deviceLocale';

const DEFAULT_PREFERENCES: LocalePreferences = {
  languageTags: ['en-US'],
  regionCode: 'US',
  uses24HourClock: true,
  firstWeekday: 1,
  timeZone: null,
};

interface FakeDeviceLocale extends DeviceLocale {
  /** Imitates a change in the system's settings. */
  setPreferences(changes: Partial<LocalePreferences>): void;
}

export const createFakeDeviceLocale: FakeFactory<FakeDeviceLocale> = ({ systemStorage }) => {
  const { subscribe, emit } = createEmitter<void>();
  const storedJson = systemStorage.getItem(LOCALE_STORAGE_KEY) ?? '{}';
  let preferences = { ...DEFAULT_PREFERENCES, ...(JSON.parse(storedJson) as Partial<LocalePreferences>) };

  return {
    subscribe,
    launchTimeZone: preferences.timeZone,
    getPreferences: () => preferences,
    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
      systemStorage.setItem(LOCALE_STORAGE_KEY, JSON.stringify(preferences));
      emit();
    },
  };
};
