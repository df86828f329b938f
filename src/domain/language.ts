import { type Language, LANGUAGES } from './settings';

export const FALLBACK_LANGUAGE: Language = 'en';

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
