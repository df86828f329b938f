import '.';

import i18next, { t } from 'i18next';

import { isolateText } from './isolateText';

test.each([
  ['en', 'Paint', 'Paint'],
  ['en', 'طلاء', '\u2068طلاء\u2069'],
  ['en', '\u202EPaint', '\u2068\u202EPaint\u2069'],
  ['ar', 'Paint (2)', '\u2068Paint (2)\u2069'],
])('in %s, isolates %j only if directions can mix', async (language, text, expected) => {
  await i18next.changeLanguage(language);

  expect(isolateText(text)).toBe(expected);
});

test('keeps a fraction as one left-to-right run in Arabic', async () => {
  await i18next.changeLanguage('ar');

  expect(t('progress.fraction', { done: 1, total: 2 })).toBe('1/2');
});
