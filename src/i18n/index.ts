// Hermes has no Intl.PluralRules, and i18next needs it before it initializes.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, findSupportedLanguage } from '@/domain/language';
import type { Language } from '@/domain/settings';
import type { DeviceLocale } from '@/services/deviceLocale';

import { getFormatter } from './formatter';
import { isolateText } from './isolateText';
import en from './locales/en.json';
import { TRANSLATION_LOADERS } from './translationLoaders';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is never markup here, so the escape step only isolates the direction of interpolated values.
  interpolation: { escape: isolateText },
});

/** Loads and activates a language synchronously. A null `languageSetting` selects the device's language. */
export function activateLanguage(languageSetting: Language | null, deviceLocale: DeviceLocale): void {
  const preferences = deviceLocale.getPreferences();
  const language = languageSetting ?? findSupportedLanguage(preferences.languageTags);

  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  }
  // The built-in `number` format ignores the device's region.
  i18next.services.formatter?.add('number', getFormatter(language, preferences).formatNumber);
  void i18next.changeLanguage(language);
}

/** Activates the device's language, which applies until the settings have loaded, or if they fail to load. */
export function initializeI18n(deviceLocale: DeviceLocale): void {
  activateLanguage(null, deviceLocale);
}
