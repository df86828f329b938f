import { createIdToken, failRequests, signIn, signOut } from './support/account';
import { expect, test } from './support/fixtures';
import {
  callFakeBilling,
  createInvite,
  getAdBanner,
  getPaywall,
  launchSignedIn,
  openSharedList,
  restorePurchases,
  submitInviteCode,
  subscribeYearly,
} from './support/premium';

const lists = [
  { title: 'New flat', children: ['Paint'] },
  { title: 'Thesis', children: ['Survey'] },
];

test('acceptance 09: sharing a second list opens the Paywall, and continues after a purchase', async ({
  device,
}) => {
  await launchSignedIn(device, 'Alex', { lists });
  await openSharedList(device, 'New flat');
  await device.tapButton('Share this list');
  await expect(device.getText('1 of 1 free shared list used')).toBeVisible();
  await device.tapButton('Back');
  await device.tapButton('Back');

  await openSharedList(device, 'Thesis');
  await device.tapButton('Share this list');
  await expect(device.getHeading('Share “Thesis” too')).toBeVisible();
  await expect(getPaywall(device)).toContainText('yours is “New flat”');

  await subscribeYearly(device);
  await device.tapButton('Continue sharing “Thesis”');
  await expect(device.getButton('Send invite')).toBeVisible();
});

test('acceptance 09: joining a second list opens the Paywall, and continues after a restore', async ({
  device,
  createDevice,
}) => {
  const owner = await launchSignedIn(await createDevice(), 'Mina', { lists: [lists[1]] });
  await launchSignedIn(device, 'Alex', { lists: [lists[0]] });
  await createInvite(device, 'New flat');

  await submitInviteCode(device, await createInvite(owner, 'Thesis'));
  await expect(device.getHeading('Join this list too')).toBeVisible();

  await restorePurchases(device, 'Renewed');
  await device.tapButton('Continue to the list');
  await expect(device.getRow('Survey')).toBeVisible();
});

test('acceptance 10: Restore on a new device removes the ad and unlocks voice entry', async ({
  device: oldDevice,
  createDevice,
}) => {
  const idToken = createIdToken();
  await oldDevice.launch({ lists });
  await signIn(oldDevice, idToken);
  await getAdBanner(oldDevice).tap();
  await subscribeYearly(oldDevice);
  await oldDevice.tapButton('Done');
  // The server sees the subscription expire, and does not see the store renew it.
  await oldDevice.tapButton('Settings');
  await restorePurchases(oldDevice, 'Expired');
  await expect(oldDevice.getHeading('Your Premium has ended')).toBeVisible();
  await callFakeBilling(oldDevice, 'setSubscriptionStatus', 'active');

  const device = await createDevice();
  await device.launch();
  await callFakeBilling(device, 'setStoreAccount', await callFakeBilling(oldDevice, 'getStoreAccount'));
  await signIn(device, idToken);
  await getAdBanner(device).tap();
  await restorePurchases(device);
  await expect(device.getHeading('Premium restored')).toBeVisible();
  await device.tapButton('Done');

  await expect(device.getRow('New flat')).toBeVisible();
  await expect(getAdBanner(device)).toBeHidden();
  await device.openLevel('New flat');
  await device.tapButton('Add by voice');
  await device.tapButton('Allow');
  await expect(device.getHeading('Listening…')).toBeVisible();
});

test('a purchase removes the ad on the account’s other device', async ({ device, createDevice }) => {
  const idToken = createIdToken();
  const otherDevice = await createDevice();
  for (const phone of [device, otherDevice]) {
    await phone.launch();
    await signIn(phone, idToken);
    await expect(getAdBanner(phone)).toBeVisible();
  }

  await getAdBanner(device).tap();
  await subscribeYearly(device);

  await expect(getAdBanner(otherDevice)).toBeHidden();
});

test('a receipt that the server did not answer grants Premium after a restart', async ({ device }) => {
  await launchSignedIn(device, 'Alex');
  const stopFailing = await failRequests(device, '/entitlement/verify');
  await getAdBanner(device).tap();
  await subscribeYearly(device);
  await expect(device.getHeading('Payment received')).toBeVisible();

  await device.restart();
  await expect(getAdBanner(device)).toBeVisible();
  await stopFailing();

  await expect(getAdBanner(device)).toBeHidden();
});

test('a second account is not charged for the subscription of the first', async ({ device }) => {
  await launchSignedIn(device, 'Alex');
  await getAdBanner(device).tap();
  await subscribeYearly(device);
  await device.tapButton('Done');
  await signOut(device);
  await signIn(device, createIdToken('Sam'));

  await getAdBanner(device).tap();
  await device.tapButton('Subscribe for $19.99 a year');

  await expect(device.getHeading('It’s on another account')).toBeVisible();
});

test('stopping one shared list from the Paywall makes room for another', async ({ device }) => {
  await launchSignedIn(device, 'Alex', { lists });
  await createInvite(device, 'New flat');
  await openSharedList(device, 'Thesis');
  await device.tapButton('Share this list');

  await device.tapButton('Manage “New flat”');
  await device.tapButton('Stop sharing');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).tap();
  await expect(device.getButton('Share this list')).toBeVisible();
  await device.tapButton('Back');
  await expect(device.getHeading('Thesis')).toBeVisible();
  await device.tapButton('Share this list');

  await expect(device.getButton('Send invite')).toBeVisible();
});
