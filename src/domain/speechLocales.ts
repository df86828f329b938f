/** The languages of voice entry: the 12 interface languages, Italian and Mandarin Chinese. */
export const SPEECH_LANGUAGES = [
  { code: 'en', locale: 'en-US' },
  { code: 'tr', locale: 'tr-TR' },
  { code: 'de', locale: 'de-DE' },
  { code: 'fr', locale: 'fr-FR' },
  { code: 'es', locale: 'es-ES' },
  { code: 'pt', locale: 'pt-BR' },
  { code: 'ru', locale: 'ru-RU' },
  { code: 'hi', locale: 'hi-IN' },
  { code: 'id', locale: 'id-ID' },
  { code: 'ar', locale: 'ar-SA' },
  { code: 'ja', locale: 'ja-JP' },
  { code: 'ko', locale: 'ko-KR' },
  { code: 'it', locale: 'it-IT' },
  { code: 'zh', locale: 'zh-CN' },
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
