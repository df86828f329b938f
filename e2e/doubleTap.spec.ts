import { installClock } from './support/deviceFeatures';
import { expect, test } from './support/fixtures';
import { setDeviceLocale } from './support/language';
import { selectLevelAction } from './support/screenActions';

const TAP_INTERVAL_MS = 250;
// The clock only moves forward, so the pause must be later than the call that requests it.
const PAUSE_DELAY_MS = 60_000;

const lists = [{ title: 'Trip', children: ['Socks', 'Hat', 'Charger'] }];

/** Taps the center of `locator` twice on a paused clock, so the interval is the same on a slow machine. */
async function doubleTap({ page, touch }, locator) {
  await locator.hover({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  await touch.press(locator);
  await touch.release();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await touch.pressAt(touch.point);
  await touch.release();
  await page.clock.resume();
}

test.beforeEach(({ device }) => installClock(device));

test('a double tap on Use offline does not open the ad', async ({ device }) => {
  await device.launch({ showOnboarding: true });

  await doubleTap(device, device.getButton('Use offline'));

  await expect(device.getHeading('Lists')).toBeVisible();
});

test('a double tap on Add task does not start voice entry', async ({ device }) => {
  await device.launch({ lists });
  await device.openLevel('Trip');
  await device.getTextbox('New task').fill('Towel');

  await doubleTap(device, device.getButton('Add task'));

  await expect(device.getRow('Towel')).toBeVisible();
  await expect(device.page.getByRole('dialog')).toBeHidden();
});

for (const languageTag of ['en-US', 'ar-EG']) {
  test(`a double tap on a checkbox toggles it once in ${languageTag}`, async ({ device }) => {
    await setDeviceLocale(device, languageTag);
    await device.launch({ lists });
    await device.page.getByRole('button', { name: /Trip/ }).tap();

    await doubleTap(device, device.getCheckbox('Hat'));

    await expect(device.getCheckbox('Hat')).toBeChecked();
  });
}

test('a double tap on a row that collapses does not complete the next row', async ({ device }) => {
  await device.launch({ lists });
  await device.openLevel('Trip');
  await selectLevelAction(device, 'Hide completed');

  await doubleTap(device, device.getCheckbox('Socks'));

  await expect.poll(() => device.getTaskTitles()).toEqual(['Hat', 'Charger']);
});

test('a double tap on Next month advances two months', async ({ device }) => {
  await device.launch();
  await device.tapButton('Calendar');

  await doubleTap(device, device.getButton('Next month'));

  await expect(device.getHeading('February 2028')).toBeVisible();
});
