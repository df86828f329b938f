// Hermes has no Intl.PluralRules, and i18next needs it before it initializes.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { DeviceLocale } from '@/services/deviceLocale';

import { isolateText } from './isolateText';
import en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function initializeI18n(_deviceLocale: DeviceLocale): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Text is never markup here, so the escape step only isolates the direction of interpolated values.
    interpolation: { escape: isolateText },
  });
}
