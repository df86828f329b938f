import type { Day } from 'date-fns';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { createSystemValue } from './createSystemValue';

export interface LocalePreferences {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: Day;
  timeZone: string | null;
}

export interface DeviceLocale {
  /** The time zone that `Date` uses. Hermes keeps it until the app reloads. */
  launchTimeZone: string | null;
  /** The result keeps its reference until a preference changes. */
  getPreferences(): LocalePreferences;
  /** Calls `listener` when a preference changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

function readPreferences(): LocalePreferences {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: ((calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
    timeZone: calendar.timeZone,
  };
}

export function createDeviceLocale(): DeviceLocale {
  const { getValue, subscribe } = createSystemValue(readPreferences);
  return { launchTimeZone: getValue().timeZone, getPreferences: getValue, subscribe };
}
