import { getCalendars } from 'expo-localization';

export interface LocalePreferences {
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}

export function createDeviceLocale(): DeviceLocale {
  return { getPreferences: () => ({ uses24HourClock: getCalendars()[0].uses24hourClock ?? true }) };
}
