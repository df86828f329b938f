import { expect, test } from './support/fixtures';
import { setDeviceLocale } from './support/language';
import ar from '../src/i18n/locales/ar.json';

const LISTS = [{ title: 'Home', children: ['Paint', 'Tile'] }];

const getLeftEdge = async (locator) => (await locator.boundingBox()).x;

async function chooseLanguageWithReload({ page }, currentName, nextName) {
  await page.getByRole('button', { name: currentName }).first().tap();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('radio', { name: new RegExp(`^${nextName}`) }).tap(),
  ]);
}

test('acceptance 12: Arabic mirrors the layout and the completing swipe', async ({ device }) => {
  await device.launch({ lists: LISTS });
  await device.tapButton('Settings');

  await chooseLanguageWithReload(device, 'English', 'العربية');
  await device.tapButton(ar.common.back);
  await device.openLevel('Home');
  await device.touch.swipeLeft(device.getRow('Paint'));

  const screenCenter = device.page.viewportSize().width / 2;
  await expect(device.getCheckbox('Paint')).toBeChecked();
  expect(await getLeftEdge(device.getButton(ar.common.back))).toBeGreaterThan(screenCenter);
  expect(await getLeftEdge(device.getButton(ar.home.title))).toBeGreaterThan(screenCenter);
  expect(await getLeftEdge(device.getCheckbox('Tile'))).toBeGreaterThan(screenCenter);
});

for (const { direction, distance, side, label, message } of [
  { direction: 'left', distance: -170, side: 'leading', label: ar.task.complete, message: ar.undo.completed },
  { direction: 'right', distance: 190, side: 'trailing', label: ar.common.delete, message: ar.undo.deleted },
]) {
  test(`an Arabic row follows a finger to the ${direction} and runs the labeled action`, async ({
    device,
  }) => {
    await setDeviceLocale(device, 'ar-EG');
    await device.launch({ lists: LISTS });
    await device.openLevel('Home');
    const row = device.getRow('Paint');
    await device.touch.press(row);
    const restingEdge = await getLeftEdge(row);

    await device.touch.moveBy(distance);

    const panel = device.page.getByTestId(`swipe-${side}`);
    await expect.poll(async () => ((await getLeftEdge(row)) - restingEdge) / distance).toBeGreaterThan(0.75);
    await expect(panel).toHaveCSS('opacity', '1');
    await expect(panel).toContainText(label);

    await device.touch.release();

    await expect(device.getText(message.replace('{{title}}', '\u2068Paint\u2069'))).toBeVisible();
  });
}

test('leaving Arabic returns to a left-to-right Settings', async ({ device }) => {
  await setDeviceLocale(device, 'ar-EG');
  await device.launch();
  await device.tapButton(ar.home.settings);

  await chooseLanguageWithReload(device, 'العربية', 'English');

  await expect(device.getHeading('Settings')).toHaveCSS('direction', 'ltr');
  expect(await getLeftEdge(device.getButton('Back'))).toBeLessThan(device.page.viewportSize().width / 2);
});
