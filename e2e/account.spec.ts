import { createIdToken, openAccountScreen, selectAccount, signIn } from './support/account';
import { expect, test } from './support/fixtures';

const HOME_LIST = { title: 'Home', children: ['Paint'] };

test('signing in on a new device shows the lists of the account', async ({ device, createDevice }) => {
  const idToken = createIdToken();
  await device.launch({ lists: [HOME_LIST] });
  await signIn(device, idToken);
  const newDevice = await createDevice();
  await newDevice.launch({ showOnboarding: true });

  await selectAccount(newDevice, idToken);
  await newDevice.tapButton('Continue with Apple');

  await expect(newDevice.getRow('Home')).toBeVisible();
});

test('signing out removes the lists from the device, and signing in brings them back', async ({ device }) => {
  const idToken = createIdToken();
  await device.launch({ lists: [HOME_LIST] });
  await signIn(device, idToken);
  await openAccountScreen(device);

  await device.tapButton('Sign out');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(device.getText('Signed out')).toBeVisible();
  await device.restart();
  await expect(device.getHeading('No lists yet — add your first')).toBeVisible();

  await signIn(device, idToken);
  await expect(device.getRow('Home')).toBeVisible();
});

test('deleting the account signs out its other devices, which keep their lists', async ({
  device,
  createDevice,
}) => {
  const idToken = createIdToken();
  const otherDevice = await createDevice();
  await otherDevice.launch({ lists: [HOME_LIST] });
  await signIn(otherDevice, idToken);
  await device.launch();
  await signIn(device, idToken);
  await openAccountScreen(device);

  await device.tapButton('Delete account');
  await device.tapButton('Delete for good');

  await expect(device.getText('Your account was deleted')).toBeVisible();
  await expect(otherDevice.getButton('Not syncing')).toBeVisible();
  await expect(otherDevice.getRow('Home')).toBeVisible();
});
