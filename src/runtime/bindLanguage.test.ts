import i18next, { t } from 'i18next';

import ar from '@/i18n/locales/ar.json';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { createTestStorage } from '@test/storage';

import { bindLanguage } from './bindLanguage';
import { createFakeDeviceLocale } from '../../dev/fakes/deviceLocale';

async function startDevice(preferences) {
  const { settingsStore } = await (await createTestStorage()).openStores();
  const deviceLocale = createFakeDeviceLocale({ systemStorage: createMemoryStorage() });
  deviceLocale.setPreferences(preferences);
  bindLanguage({ settingsStore, services: { deviceLocale } });
  return { deviceLocale, updateSettings: settingsStore.getState().updateSettings };
}

test.each([
  [['pt-BR'], 'pt'],
  [['nl-BE', 'fr-BE', 'en-US'], 'fr'],
  [['zh-Hans-CN'], 'en'],
])('a device with the languages %j gets %s', async (languageTags, expected) => {
  await startDevice({ languageTags });

  expect(i18next.language).toBe(expected);
});

test('follows a change of the device language', async () => {
  const { deviceLocale } = await startDevice();

  deviceLocale.setPreferences({ languageTags: ['ar-EG'] });

  expect(t('home.title')).toBe(ar.home.title);
});

test('the language setting overrides the device language', async () => {
  const { deviceLocale, updateSettings } = await startDevice();

  updateSettings({ language: 'de' });
  deviceLocale.setPreferences({ languageTags: ['fr-FR'] });

  expect(i18next.language).toBe('de');
});

test('does not load a language that was never active', async () => {
  await startDevice({ languageTags: ['ar-EG', 'ko-KR'] });

  expect(i18next.hasResourceBundle('ko', 'translation')).toBe(false);
});

test('selects the Arabic dual for a count of 2', async () => {
  await startDevice({ languageTags: ['ar-EG'] });

  expect(t('level.showHidden', { count: 2, returnDetails: true }).exactUsedKey).toBe('level.showHidden_two');
});

test('formats the numbers in a message for the device region', async () => {
  await startDevice({ regionCode: 'IN' });

  expect(t('progress.doneCount', { done: 1, total: 100_000 })).toBe('1 of 1,00,000 done');
});
