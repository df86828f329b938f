import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import {
  createIdToken,
  delayRequests,
  failRequests,
  goOffline,
  goOnline,
  signIn,
  signOut,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  callFakeBilling,
  createInvite,
  getAdBanner,
  launchSignedIn,
  openSharedList,
  restorePurchases,
  selectStoreOutcome,
  subscribeYearly,
} from '../support/premium';

/** Replaces a method of the fake store with one that resolves with `result`, or never if it is absent. */
function stubStore({ page }, method, result) {
  return page.evaluate(
    (stub) => {
      window.stepwell.services.billing[stub.method] = () =>
        new Promise((resolve) => stub.result && resolve(stub.result));
    },
    { method, result },
  );
}

for (const theme of ['light', 'dark']) {
  const launchOptions = { lists: SAMPLE_LISTS, settings: { theme } };

  async function captureState(device, name, expectedText) {
    await expect(device.page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(device, `paywall-${theme}/${name}`);
  }

  test(`a purchase at the limit in the ${theme} theme`, async ({ device }) => {
    await launchSignedIn(device, 'Alex', launchOptions);
    await createInvite(device, 'New flat');
    await openSharedList(device, 'Thesis');
    await device.tapButton('Share this list');
    await captureState(device, 'limit', 'Share “Thesis” too');
    await subscribeYearly(device, 'Decline payment');
    await captureState(device, 'purchase-declined', 'The payment was declined');
    await subscribeYearly(device, 'Ask to Buy');
    await selectStoreOutcome(device, 'Decide at next launch');
    await captureState(device, 'purchase-awaiting-approval', 'Waiting for approval');

    const stopFailing = await failRequests(device, '/entitlement/verify');
    await callFakeBilling(device, 'approvePurchase');
    await captureState(device, 'purchase-verification-delayed', 'Payment received');
    await stopFailing();
    await device.page.evaluate(async () =>
      (await window.stepwell.getRuntime()).receiptStore.getState().resendReceipts(),
    );
    await captureState(device, 'purchase-succeeded', 'Welcome to Premium');
  });

  test(`purchase failures in the ${theme} theme`, async ({ device }) => {
    await launchSignedIn(device, 'Alex', launchOptions);
    await device.tapButton('Settings');
    await device.getButton('Restore purchases').scrollIntoViewIfNeeded();
    await captureState(device, 'settings-free', 'Get Premium');
    await device.getRow('Get Premium').tap();
    await subscribeYearly(device, 'Cancel purchase');
    await captureState(device, 'purchase-cancelled', 'Room for every plan');
    await subscribeYearly(device, 'Start outage');
    await captureState(device, 'purchase-store-error', 'The store couldn’t complete the purchase.');

    const stopFailing = await failRequests(device, '/entitlement');
    await device.tapButton('Subscribe for $19.99 a year');
    await captureState(device, 'purchase-not-started', 'so you weren’t charged');
    await device.tapButton('Restore purchases');
    await captureState(device, 'restore-server-error', 'Stepwell didn’t answer');
    await stopFailing();

    await failRequests(device, '/entitlement/verify', 400, 'invalid_receipt');
    await device.tapButton('Try again');
    await selectStoreOutcome(device, 'Renewed');
    await captureState(device, 'restore-invalid-receipt', 'We couldn’t confirm this purchase');
  });

  test(`the plans in the ${theme} theme`, async ({ device }) => {
    await device.launch(launchOptions);
    await captureState(device, 'ad-banner', 'No ads, voice entry, more sharing');
    await getAdBanner(device).tap();
    await captureState(device, 'plans-signed-out', 'You’ll sign in before you pay.');
    await device.tapButton('Close');
    await device.openLevel('Thesis');
    await device.tapButton('Add by voice');
    await captureState(device, 'voice', 'Voice entry is part of Premium.');
    await goOffline(device);
    await captureState(device, 'plans-offline', 'Connect to subscribe.');
    await stubStore(device, 'getPlans', []);
    await goOnline(device);
    await captureState(device, 'plans-store-unavailable', 'The store isn’t available');
    await stubStore(device, 'getPlans');
    await device.tapButton('Try again');
    await captureState(device, 'plans-loading', 'Subscribe');
  });

  test(`work in progress in the ${theme} theme`, async ({ device }) => {
    await launchSignedIn(device, 'Alex', launchOptions);
    for (const [method, button, expectedText] of [
      ['purchase', 'Subscribe for $19.99 a year', 'Waiting for the store…'],
      ['restore', 'Restore purchases', 'Restoring purchases'],
    ]) {
      await getAdBanner(device).tap();
      await stubStore(device, method);
      await device.tapButton(button);
      await captureState(device, `${method}-in-progress`, expectedText);
      await device.restart();
    }
    await getAdBanner(device).tap();
    await delayRequests(device, '/entitlement/verify');
    await subscribeYearly(device);
    await captureState(device, 'purchase-verifying', 'Confirming your purchase');
  });

  test(`restore outcomes in the ${theme} theme`, async ({ device }) => {
    await launchSignedIn(device, 'Alex', launchOptions);
    await device.tapButton('Settings');
    for (const [storeOutcome, name, expectedText] of [
      ['Unchanged', 'nothing', 'Nothing to restore'],
      ['Fail', 'store-error', 'The store didn’t answer'],
      ['Expired', 'expired', 'Your Premium has ended'],
      ['Refunded', 'refunded', 'This purchase was refunded'],
      ['Payment overdue', 'payment-overdue', 'Premium restored'],
      ['Renewed', 'succeeded', 'Premium restored'],
    ]) {
      await restorePurchases(device, storeOutcome);
      await captureState(device, `restore-${name}`, expectedText);
      await device.tapButton('Done');
    }
  });

  test(`a subscriber in the ${theme} theme`, async ({ device }) => {
    await launchSignedIn(device, 'Alex', launchOptions);
    await device.tapButton('Settings');
    await restorePurchases(device, 'Renewed');
    await device.tapButton('Done');
    await captureState(device, 'settings', 'Manage subscription');
    await device.getRow('Stepwell Premium').tap();
    await captureState(device, 'already-premium', 'You already have Premium');
    await device.tapButton('Done');
    await goOffline(device);
    await device.tapButton('Restore purchases');
    await captureState(device, 'restore-offline', 'You still have Premium.');
    await device.tapButton('Done');
    await goOnline(device);

    await signOut(device);
    await signIn(device, createIdToken('Sam'));
    await restorePurchases(device);
    await captureState(device, 'restore-other-account', 'It’s on another account');
  });
}
