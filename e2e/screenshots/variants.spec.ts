// Every screen in the languages and display settings that are most likely to break a layout.
import { createInstance } from 'i18next';
import { readFileSync } from 'node:fs';

import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { signIn } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setDeviceLocale } from '../support/language';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';
import { selectStoreOutcome } from '../support/premium';

const VARIANTS = {
  arabic: { languageTag: 'ar-EG' },
  german: { languageTag: 'de-DE' },
  russian: { languageTag: 'ru-RU' },
  hindi: { languageTag: 'hi-IN' },
  japanese: { languageTag: 'ja-JP' },
  black: { languageTag: 'en-US', theme: 'black' },
  'large-text': { languageTag: 'en-US', hasLargeText: true },
  'large-text-german': { languageTag: 'de-DE', hasLargeText: true },
};

function createTranslator(language) {
  const translation = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  const instance = createInstance();
  void instance.init({ lng: language, resources: { [language]: { translation } }, initAsync: false });
  return instance.t;
}

for (const [variantName, { languageTag, theme = 'light', hasLargeText }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    const [language] = languageTag.split('-');
    const t = createTranslator(language);
    let device;

    const capture = (name) => captureScreen(device, `variants/${variantName}/${name}`);
    const tapButton = (key) => device.getButton(t(key)).last().tap();

    test.beforeEach(async ({ createDevice }) => {
      device = await createDevice(hasLargeText ? SMALL_PHONE : {});
      if (hasLargeText) await enableLargeText(device);
      await setDeviceLocale(device, languageTag);
    });

    test('lists and tasks', async () => {
      await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
      await capture('home');
      await tapButton('home.newList');
      await capture('list-editor');
      await tapButton('common.cancel');
      await device.openLevel('New flat', 'Kitchen');
      await device.touch.swipe(device.getRow('Lighting'), language === 'ar' ? 190 : -190);
      await capture('level');
      await device.getCheckbox('Paint').tap();
      await capture('complete-all');
      await tapButton('common.cancel');
      await device.openLevel('Paint');
      await tapButton('level.editTask');
      await capture('editor');
      await device.getButton(t('editor.delete')).scrollIntoViewIfNeeded();
      await capture('editor-end');
      await device.getRow(t('editor.parent')).tap();
      await capture('parent-picker');

      await device.restart();
      await tapButton('home.settings');
      await tapButton('settings.recentlyDeleted');
      await capture('recently-deleted');
    });

    test('overviews and outlines', async () => {
      await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
      await device.getRow(t('upNext.title')).tap();
      await capture('up-next');
      await tapButton('common.back');
      await tapButton('home.calendar');
      await capture('calendar');
      await tapButton('common.back');
      await tapButton('home.search');
      await device.page.getByRole('searchbox').fill('paint');
      await capture('search');
      await device.getRow('Buy ceiling paint').tap();
      await tapButton('levelMenu.open');
      await capture('level-menu');
      await tapButton('common.cancel');
      await device.getTextbox(t('level.newTask')).fill('Tape\n  [x] Wide\n  Narrow due:someday\nBrushes');
      await capture('paste');
    });

    test('Onboarding and Settings', async () => {
      await device.launch({ showOnboarding: true, settings: { theme } });
      await capture('onboarding');
      await tapButton('onboarding.useOffline');
      await capture('home-empty');
      await tapButton('home.settings');
      await capture('settings');
      await device.getButton(t('settings.importExport')).scrollIntoViewIfNeeded();
      await capture('settings-end');
      await tapButton('settings.importExport');
      await capture('import-export');
      await tapButton('common.back');
      await signIn(device);
      await device.getRow(t('account.title')).tap();
      await capture('account');
      await tapButton('account.deletion.action');
      await capture('delete-account');
    });

    test('sharing and Premium', async () => {
      await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
      await signIn(device);
      await tapButton('join.title');
      await capture('join');
      await tapButton('common.cancel');
      await device.openLevel('New flat');
      await tapButton('level.members');
      await capture('sharing-intro');
      await tapButton('sharing.start');
      await expect(device.getButton(t('sharing.copy'))).toBeVisible();
      await capture('sharing');
      await tapButton('common.back');
      await tapButton('voice.open');
      await capture('paywall');
      await device.page.getByRole('button', { name: /19\.99/ }).tap();
      await selectStoreOutcome(device, 'Buy');
      await expect(device.getButton(t('paywall.continue.voice'))).toBeVisible();
      await capture('purchased');
      await device.page.evaluate(() => window.stepwell.services.speech.setPermission('granted'));
      await tapButton('paywall.continue.voice');
      await device.tapButton('Speak and pause');
      await capture('voice');
    });
  });
}
