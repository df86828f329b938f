import type { PaletteKey } from './types';

export const THEME_SETTINGS = ['system', 'light', 'dark', 'black'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'es', 'pt', 'ru', 'hi', 'id', 'ar', 'ja', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The settings that follow the account. A null language, locale or country means the device's default. */
export interface Settings {
  theme: ThemeSetting;
  dynamicColor: boolean;
  accent: PaletteKey;
  language: Language | null;
  speechLocale: string | null;
  holidayCountry: string | null;
  /** Null means that a new deadline gets no reminder. */
  defaultReminderMin: number | null;
  listOrder: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  dynamicColor: false,
  accent: 'teal',
  language: null,
  speechLocale: null,
  holidayCountry: null,
  defaultReminderMin: 30,
  listOrder: [],
};

/** The settings that belong to one device and never sync. */
export interface DeviceSettings {
  calendarSyncOn: boolean;
  hasCompletedOnboarding: boolean;
  hideCompleted: boolean;
  /** Newest first. */
  recentSearches: string[];
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  calendarSyncOn: false,
  hasCompletedOnboarding: false,
  hideCompleted: false,
  recentSearches: [],
};
