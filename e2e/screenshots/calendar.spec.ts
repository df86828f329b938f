import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import ar from '../../src/i18n/locales/ar.json';
import { DECEMBER_15, getDayCell } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setDeviceLocale } from '../support/language';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';

async function launchInDecember(device, settings = {}) {
  await device.page.clock.setSystemTime(DECEMBER_15);
  await device.launch({ lists: SAMPLE_LISTS, settings: { holidayCountry: 'DE', ...settings } });
}

for (const theme of ['light', 'dark', 'black']) {
  test(`Calendar in the ${theme} theme`, async ({ device }) => {
    await launchInDecember(device, { theme });
    await device.tapButton('Calendar');
    await getDayCell(device, 'December 25').tap();
    await expect(device.getText('Christmas Day')).toBeVisible();
    await captureScreen(device, `calendar/${theme}`);
  });
}

test('Calendar without holidays', async ({ device }) => {
  await setDeviceLocale(device, 'en-NZ');
  await launchInDecember(device, { holidayCountry: null });
  await device.tapButton('Calendar');
  await captureScreen(device, 'calendar/no-country');
  await device.tapButton('Choose country');
  await captureScreen(device, 'calendar/countries');

  const pendingRoute = new Promise((resolve) => device.page.route('**/holidays?*', resolve, { times: 1 }));
  await device.page.getByRole('radio', { name: 'Australia' }).tap();
  await getDayCell(device, '1 December').tap();
  await captureScreen(device, 'calendar/loading');
  await (await pendingRoute).fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  await captureScreen(device, 'calendar/failed');
  await device.page.context().setOffline(true);
  await device.tapButton('Try again');
  await captureScreen(device, 'calendar/offline');
});

test('Calendar in Arabic', async ({ device }) => {
  await setDeviceLocale(device, 'ar-AE', { firstWeekday: 6, uses24HourClock: false });
  await launchInDecember(device, { holidayCountry: null });
  await device.tapButton(ar.home.calendar);
  await captureScreen(device, 'calendar/arabic');
});

test('Calendar with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await launchInDecember(device);
  await device.tapButton('Calendar');
  await captureScreen(device, 'calendar/large-text');
  await getDayCell(device, 'December 25').tap();
  await device.getText('Christmas Day').scrollIntoViewIfNeeded();
  await captureScreen(device, 'calendar/large-text-day');
});

test('Calendar offline in Arabic, with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await setDeviceLocale(device, 'ar-AE');
  await launchInDecember(device, { holidayCountry: 'AE', theme: 'black' });
  const calendarButton = device.getButton(ar.home.calendar);
  await calendarButton.waitFor();
  await device.page.context().setOffline(true);
  await calendarButton.tap();
  await captureScreen(device, 'calendar/large-text-arabic');
  await device.getRow('Pack chargers').scrollIntoViewIfNeeded();
  await captureScreen(device, 'calendar/large-text-arabic-day');
});
