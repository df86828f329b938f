import { installClock } from './support/deviceFeatures';
import { expect, test } from './support/fixtures';
import { setDeviceLocale } from './support/language';
import ar from '../src/i18n/locales/ar.json';
import en from '../src/i18n/locales/en.json';

const TAP_INTERVAL_MS = 250;
// The clock only moves forward, so the pause must be later than the call that requests it.
const PAUSE_DELAY_MS = 60_000;

const lists = [{ title: 'Trip', children: ['Socks', 'Hat', 'Charger'] }];

async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

/** Taps the center of `locator` twice on a paused clock, so the interval is the same on a slow machine. */
async function doubleTap({ page, touch }, locator) {
  await locator.hover({ trial: true });
  await pauseClock(page);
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

for (const [languageTag, { level }] of Object.entries({ 'en-US': en, 'ar-EG': ar })) {
  test(`a double tap on Add task does not start voice entry in ${languageTag}`, async ({ device }) => {
    await setDeviceLocale(device, languageTag);
    await device.launch({ lists });
    await device.page.getByRole('button', { name: /Trip/ }).tap();
    await device.getTextbox(level.newTask).fill('Towel');

    await doubleTap(device, device.getButton(level.addTask));

    await expect(device.getCheckbox('Towel')).toBeVisible();
    await expect(device.page.getByRole('dialog')).toBeHidden();
  });
}

test('a double tap on a checkbox toggles it twice', async ({ device }) => {
  await device.launch({ lists });
  await device.openLevel('Trip');

  await doubleTap(device, device.getCheckbox('Hat'));

  await expect(device.getText('Reopened “Hat”')).toBeVisible();
});

test('a double tap on Undo reverts two actions', async ({ device }) => {
  await device.launch({ lists });
  await device.openLevel('Trip');
  await pauseClock(device.page);
  await device.getCheckbox('Socks').tap();
  await device.getCheckbox('Hat').tap();

  await device.tapButton('Undo');
  await device.tapButton('Undo');

  await expect(device.getText('0 of 3 done')).toBeVisible();
});

test('a double tap on Next month advances two months', async ({ device }) => {
  await device.launch();
  await device.tapButton('Calendar');

  await doubleTap(device, device.getButton('Next month'));

  await expect(device.getHeading('February 2028')).toBeVisible();
});
