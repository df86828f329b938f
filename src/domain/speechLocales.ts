/** The languages of voice entry: the 12 interface languages, Italian and Mandarin Chinese. */
export const SPEECH_LANGUAGES = [
  { code: 'en', locale: 'en-US', nativeName: 'English' },
  { code: 'tr', locale: 'tr-TR', nativeName: 'Türkçe' },
  { code: 'de', locale: 'de-DE', nativeName: 'Deutsch' },
  { code: 'fr', locale: 'fr-FR', nativeName: 'Français' },
  { code: 'es', locale: 'es-ES', nativeName: 'Español' },
  { code: 'pt', locale: 'pt-BR', nativeName: 'Português' },
  { code: 'ru', locale: 'ru-RU', nativeName: 'Русский' },
  { code: 'hi', locale: 'hi-IN', nativeName: 'हिन्दी' },
  { code: 'id', locale: 'id-ID', nativeName: 'Bahasa Indonesia' },
  { code: 'ar', locale: 'ar-SA', nativeName: 'العربية' },
  { code: 'ja', locale: 'ja-JP', nativeName: '日本語' },
  { code: 'ko', locale: 'ko-KR', nativeName: '한국어' },
  { code: 'it', locale: 'it-IT', nativeName: 'Italiano' },
  { code: 'zh', locale: 'zh-CN', nativeName: '普通话' },
] as const;

type SpeechLanguage = (typeof SPEECH_LANGUAGES)[number];

/** Returns undefined, which means the device's default, for a `speechLocale` that is null or unknown. */
export function findSpeechLanguage(speechLocale: string | null): SpeechLanguage | undefined {
  return SPEECH_LANGUAGES.find(({ locale }) => locale === speechLocale);
}

/**
 * Returns the locales to try, in order: `speechLocale`, `deviceTag`, then the usual locale of the device's
 * language, since recognizers reject tags such as "en-DE".
 */
export function getSpeechLocaleCandidates(speechLocale: string | null, deviceTag = 'en-US'): string[] {
  const deviceLanguage = SPEECH_LANGUAGES.find(({ code }) => code === deviceTag.split('-')[0]);
  const candidates = [findSpeechLanguage(speechLocale)?.locale, deviceTag, deviceLanguage?.locale];
  return [...new Set(candidates.filter((locale) => locale !== undefined))];
}
