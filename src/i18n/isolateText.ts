import i18next from 'i18next';

import { isRtlLanguage } from '@/domain/language';

// The right-to-left scripts, and the control characters that start a right-to-left run.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067]/;
const NUMBER = /^[\d.,]+$/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a user's `text` in its own reading order inside text of the other direction. */
export function isolateText(text: string): string {
  // Isolating both numbers of "1/2" would display it as "2/1".
  if (NUMBER.test(text)) return text;
  const canMixDirections = isRtlLanguage(i18next.language) || RIGHT_TO_LEFT_CHARACTER.test(text);
  return canMixDirections ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}
