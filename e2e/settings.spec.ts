import { expect, test } from './support/fixtures';

const getRadio = ({ page }, name) => page.getByRole('radio', { name });

test('the theme and the accent persist', async ({ device }) => {
  await device.launch();
  await device.tapButton('Settings');
  await getRadio(device, 'Pitch-black').tap();
  await getRadio(device, 'Violet').tap();

  await device.restart();
  await device.tapButton('Settings');

  await expect(getRadio(device, 'Pitch-black')).toBeChecked();
  await expect(getRadio(device, 'Violet')).toBeChecked();
});

test('the System theme follows the device', async ({ device }) => {
  await device.launch();
  await expect(device.getHeading('Lists')).toHaveCSS('color', 'rgb(18, 27, 26)');

  await device.page.emulateMedia({ colorScheme: 'dark' });

  await expect(device.getHeading('Lists')).toHaveCSS('color', 'rgb(241, 245, 243)');
});
