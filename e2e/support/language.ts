import { LOCALE_STORAGE_KEY } from '../../dev/fakes/deviceLocale';
import { DIRECTION_STORAGE_KEY } from '../../dev/fakes/layoutDirection';
import { isRtlLanguage } from '../../src/domain/language';

/** Gives the device the system locale `languageTag`, such as "ar-EG", and its direction. Call it before `launch`. */
export async function setDeviceLocale({ page }, languageTag, preferences = {}) {
  const [language, regionCode] = languageTag.split('-');
  const items = {
    [LOCALE_STORAGE_KEY]: JSON.stringify({ languageTags: [languageTag], regionCode, ...preferences }),
    [DIRECTION_STORAGE_KEY]: isRtlLanguage(language) ? 'rtl' : 'ltr',
  };
  await page.addInitScript((initialItems) => {
    for (const [key, value] of Object.entries(initialItems)) localStorage[key] ??= value;
  }, items);
}
