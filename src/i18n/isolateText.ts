import i18next from 'i18next';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a user's `text` in its own reading order inside text of the other direction. */
export function isolateText(text: string): string {
  const canMixDirections = i18next.language === 'ar' || RIGHT_TO_LEFT_CHARACTER.test(text);
  return canMixDirections ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}
