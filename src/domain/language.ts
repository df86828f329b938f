import { type Language, LANGUAGES } from './settings';

export const FALLBACK_LANGUAGE: Language = 'en';

/** The name of each interface or speech language in that language. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  ru: 'Русский',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  it: 'Italiano',
  zh: '普通话',
};

/** Returns the first supported language in `languageTags`, which are BCP 47 tags in order of preference. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((code) => code === tag.split('-')[0]);
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}

export function isRtlLanguage(language: string): boolean {
  return language === 'ar';
}
