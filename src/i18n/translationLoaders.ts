import type { Language } from '@/domain/settings';

import en from './locales/en.json';

export const TRANSLATION_LOADERS: Record<Language, () => unknown> = {
  en: () => en,
  tr: (): unknown => require('./locales/tr.json'),
  de: (): unknown => require('./locales/de.json'),
  fr: (): unknown => require('./locales/fr.json'),
  es: (): unknown => require('./locales/es.json'),
  pt: (): unknown => require('./locales/pt.json'),
  ru: (): unknown => require('./locales/ru.json'),
  hi: (): unknown => require('./locales/hi.json'),
  id: (): unknown => require('./locales/id.json'),
  ar: (): unknown => require('./locales/ar.json'),
  ja: (): unknown => require('./locales/ja.json'),
  ko: (): unknown => require('./locales/ko.json'),
};
