import { DECEMBER_15, getDayCell } from './support/calendar';
import { expect, test } from './support/fixtures';
import { setDeviceLocale } from './support/language';

test('acceptance 08: 25 December shows a holiday label for Germany', async ({ device }) => {
  await device.page.clock.setSystemTime(new Date('2027-11-15T12:00:00Z'));
  await device.launch();
  await device.tapButton('Settings');
  await device.tapButton('Holidays, United States');
  await device.page.getByLabel('Search countries').fill('germ');
  await device.page.getByRole('radio', { name: 'Germany' }).tap();
  await device.tapButton('Back');

  await device.tapButton('Calendar');
  await device.tapButton('Next month');

  await expect(getDayCell(device, 'December 25').getByText('1. Weihnachtstag')).toBeVisible();
});

test.describe('in December', () => {
  test.beforeEach(({ device }) => device.page.clock.setSystemTime(DECEMBER_15));

  test('cached holidays show after a restart without the server', async ({ device }) => {
    await device.launch({ settings: { holidayCountry: 'DE' } });
    await device.tapButton('Calendar');
    await expect(device.getText('1. Weihnachtstag')).toBeVisible();

    await device.page.route('**/holidays?*', (route) => route.abort());
    await device.restart();
    await device.tapButton('Calendar');

    await expect(device.getText('1. Weihnachtstag')).toBeVisible();
  });

  test('a swipe shows the next year with its holidays', async ({ device }) => {
    await device.launch({ settings: { holidayCountry: 'DE' } });
    await device.tapButton('Calendar');

    await device.touch.swipeLeft(getDayCell(device, 'December 18'));

    await expect(device.getHeading('Saturday, January 1')).toBeVisible();
    await expect(getDayCell(device, 'January 1')).toContainText('Neujahr');
  });

  test('the week starts on the device’s first weekday', async ({ device }) => {
    await setDeviceLocale(device, 'en-US', { firstWeekday: 0 });
    await device.launch();
    await device.tapButton('Calendar');

    const sunday = await getDayCell(device, 'December 5').boundingBox();
    const monday = await getDayCell(device, 'December 6').boundingBox();

    expect(sunday.x).toBeLessThan(monday.x);
  });
});
