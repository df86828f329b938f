import { LANGUAGES } from './settings';
import { getSpeechLocaleCandidates, SPEECH_LANGUAGES } from './speechLocales';

test('offers the 12 interface languages, Italian and Mandarin Chinese', () => {
  expect(SPEECH_LANGUAGES.map(({ code }) => code)).toEqual([...LANGUAGES, 'it', 'zh']);
});

test.each([
  ['it-IT', 'de-DE', ['it-IT', 'de-DE']],
  [null, 'en-DE', ['en-DE', 'en-US']],
  ['xx-XX', 'nl-NL', ['nl-NL']],
])('for speechLocale=%s and deviceTag=%s tries %j', (speechLocale, deviceTag, expectedLocales) => {
  expect(getSpeechLocaleCandidates(speechLocale, deviceTag)).toEqual(expectedLocales);
});
