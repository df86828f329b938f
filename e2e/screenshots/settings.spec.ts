import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import ar from '../../src/i18n/locales/ar.json';
import { SAMPLE_DYNAMIC_COLORS } from '../../test/dynamicColors';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setDeviceLocale } from '../support/language';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('Settings in each theme', async ({ device }) => {
  await device.launch();
  await device.tapButton('Settings');
  for (const theme of ['Pitch-black', 'Dark', 'Light']) {
    await device.page.getByRole('radio', { name: theme }).tap();
    await captureScreen(device, `settings/${theme.toLowerCase()}`);
  }
  await scrollToTop(device.getHeading('Your data'));
  await captureScreen(device, 'settings/end');
  await device.tapButton('Language, English');
  await captureScreen(device, 'settings/languages');
});

test('Settings with dynamic colors', async ({ device }) => {
  await device.launch({ settings: { dynamicColor: true } });
  await device.page.evaluate(
    (colors) => window.stepwell.services.appearance.setDynamicColors(colors),
    SAMPLE_DYNAMIC_COLORS.purple,
  );
  await device.tapButton('Settings');
  await captureScreen(device, 'settings/dynamic-colors');
});

test('Settings with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await device.launch();
  await device.tapButton('Settings');
  await captureScreen(device, 'settings/large-text');
  await scrollToTop(device.page.getByRole('radio', { name: 'Teal' }));
  await captureScreen(device, 'settings/large-text-language');
  await scrollToTop(device.getHeading('Dates'));
  await captureScreen(device, 'settings/large-text-dates');
});

test('Home, Settings and a level in Arabic', async ({ device }) => {
  await setDeviceLocale(device, 'ar-EG');
  await device.launch({ lists: SAMPLE_LISTS });
  await captureScreen(device, 'arabic/home');
  await device.tapButton(ar.home.settings);
  await captureScreen(device, 'arabic/settings');
  await device.tapButton(ar.common.back);
  await device.openLevel('New flat', 'Kitchen');
  await device.getTextbox(ar.level.newTask).fill('شراء مصابيح LED (3)');
  await device.tapButton(ar.level.addTask);
  await device.touch.press(device.getRow('Order worktop'));
  await device.touch.moveBy(-150);
  await captureScreen(device, 'arabic/swipe');
});

test('Settings in Arabic, with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await setDeviceLocale(device, 'ar-EG');
  await device.launch({ lists: SAMPLE_LISTS, settings: { theme: 'dark' } });
  await captureScreen(device, 'arabic/large-text-home');
  await device.tapButton(ar.home.settings);
  await captureScreen(device, 'arabic/large-text-settings');
});
