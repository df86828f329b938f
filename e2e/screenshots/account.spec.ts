import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import {
  createIdToken,
  delayRequests,
  failRequests,
  goOffline,
  openAccountScreen,
  selectAccount,
  signIn,
  syncNow,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setDeviceLocale } from '../support/language';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';

for (const theme of ['light', 'dark', 'black']) {
  test(`Onboarding and Account in the ${theme} theme`, async ({ device }) => {
    await device.launch({ showOnboarding: true, settings: { theme } });
    await expect(device.getText('50%')).toBeVisible();
    await captureScreen(device, `onboarding/${theme}`);
    await device.tapButton('Use offline');
    await openAccountScreen(device);
    await captureScreen(device, `account/local-${theme}`);
    await signIn(device);
    await captureScreen(device, `account/signed-in-${theme}`);
  });
}

test('Onboarding and Account on a small phone with large text', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await device.launch({ showOnboarding: true, lists: SAMPLE_LISTS });
  await captureScreen(device, 'onboarding/large-text');
  await device.getButton('Use offline').scrollIntoViewIfNeeded();
  await captureScreen(device, 'onboarding/large-text-scrolled');
  await signIn(device);
  await goOffline(device);
  await device.openLevel('New flat');
  await captureScreen(device, 'account/large-text-level');
  await device.tapButton('Back');
  await openAccountScreen(device);
  await captureScreen(device, 'account/large-text');
  await device.tapButton('Delete account');
  await captureScreen(device, 'account/large-text-delete');
});

test('Onboarding in Arabic', async ({ device }) => {
  await setDeviceLocale(device, 'ar-EG');
  await device.launch({ showOnboarding: true });
  await expect(device.page.getByText(/50/)).toBeVisible();
  await captureScreen(device, 'onboarding/arabic');
});

test('the steps and failures of signing in', async ({ device }) => {
  await device.launch({ showOnboarding: true });
  await device.tapButton('Continue with Google');
  await device.tapButton('An account that is refused');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/refused');

  await delayRequests(device, '/auth/apple');
  await selectAccount(device, createIdToken());
  await device.tapButton('Continue with Apple');
  await captureScreen(device, 'onboarding/signing-in');
  await expect(device.page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
  await captureScreen(device, 'onboarding/timeout');

  await delayRequests(device, '/sync/pull');
  await selectAccount(device, createIdToken());
  await device.tapButton('Continue with Google');
  await expect(device.getButton('Continue')).toBeVisible();
  await captureScreen(device, 'onboarding/loading-lists');
});

test('the sign-in sheet and the progress of a large merge', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.openLevel('Thesis');
  await device.tapButton('Share list');
  await device.page.getByRole('button', { name: /^Sign in/ }).tap();
  await captureScreen(device, 'account/sign-in-sheet');
  await device.page.evaluate(async () => {
    const { accountStore } = await window.stepwell.getRuntime();
    accountStore.setState({ signInProgress: { provider: 'google', mergedFraction: 0.4 } });
  });
  await captureScreen(device, 'account/merging');
});

test('an account that is offline', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await signIn(device);
  await device.page.evaluate(async () => {
    const { api, taskStore } = await window.stepwell.getRuntime();
    await api.post(`/lists/${taskStore.getState().tree.getListIds()[0]}/invites`);
  });
  await syncNow(device);
  await goOffline(device);
  await device.addList('Garden');
  await captureScreen(device, 'account/offline-home');
  await device.tapButton('Settings');
  await captureScreen(device, 'account/offline-settings');
  await device.getRow('Account').tap();
  await captureScreen(device, 'account/offline');
  await device.tapButton('Sign out');
  await captureScreen(device, 'account/sign-out-unsent');
  await device.tapButton('Cancel');
  await device.tapButton('Delete account');
  await captureScreen(device, 'account/delete');
  await device.tapButton('Delete for good');
  await captureScreen(device, 'account/delete-offline');
});

test('an expired session', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await signIn(device);
  await failRequests(device, '/{sync/push,auth/refresh}', 401);
  await device.addList('Garden');
  await expect(device.getButton('Not syncing')).toBeVisible();
  await captureScreen(device, 'account/expired-home');
  await device.tapButton('Not syncing');
  await captureScreen(device, 'account/expired');
  await selectAccount(device, createIdToken('Sam'));
  await device.tapButton('Continue with Google');
  await expect(device.getButton('Copy to this account')).toBeVisible();
  await captureScreen(device, 'account/other-account');
});
