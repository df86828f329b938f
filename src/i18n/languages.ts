import type { Language } from '@/domain/settings';

import en from './locales/en.json';

interface LanguageDefinition {
  /** The name in the language itself, which its speakers recognize in any interface language. */
  nativeName: string;
  loadTranslations: () => unknown;
}

export const LANGUAGE_DEFINITIONS: Record<Language, LanguageDefinition> = {
  en: { nativeName: 'English', loadTranslations: () => en },
  tr: { nativeName: 'Türkçe', loadTranslations: (): unknown => require('./locales/tr.json') },
  de: { nativeName: 'Deutsch', loadTranslations: (): unknown => require('./locales/de.json') },
  fr: { nativeName: 'Français', loadTranslations: (): unknown => require('./locales/fr.json') },
  es: { nativeName: 'Español', loadTranslations: (): unknown => require('./locales/es.json') },
  pt: { nativeName: 'Português', loadTranslations: (): unknown => require('./locales/pt.json') },
  ru: { nativeName: 'Русский', loadTranslations: (): unknown => require('./locales/ru.json') },
  hi: { nativeName: 'हिन्दी', loadTranslations: (): unknown => require('./locales/hi.json') },
  id: { nativeName: 'Bahasa Indonesia', loadTranslations: (): unknown => require('./locales/id.json') },
  ar: { nativeName: 'العربية', loadTranslations: (): unknown => require('./locales/ar.json') },
  ja: { nativeName: '日本語', loadTranslations: (): unknown => require('./locales/ja.json') },
  ko: { nativeName: '한국어', loadTranslations: (): unknown => require('./locales/ko.json') },
};
