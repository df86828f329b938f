import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { delayRequests, failRequests, goOffline, goOnline, signIn } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';
import {
  createInvite,
  launchSignedIn,
  openSharedList,
  submitInviteCode,
  subscribeYearly,
} from '../support/premium';

for (const theme of ['light', 'dark']) {
  const launchOptions = { lists: SAMPLE_LISTS, settings: { theme } };

  async function captureState(device, name, expectedText) {
    await expect(device.page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(device, `sharing-${theme}/${name}`);
  }

  test(`sharing a list in the ${theme} theme`, async ({ device }) => {
    await device.launch(launchOptions);
    await openSharedList(device, 'Thesis');
    await captureState(device, 'signed-out', 'Sign in to share');
    await signIn(device);
    await captureState(device, 'not-shared', 'Share this list');
    await device.tapButton('Share this list');
    await device.tapButton('New code');
    await captureState(device, 'confirm-new-code', 'Make a new code?');
    await device.tapButton('Cancel');
    await device.tapButton('Stop sharing');
    await captureState(device, 'confirm-stop', 'Stop sharing “Thesis”?');

    await failRequests(device, '/invites/current');
    const releaseRequests = await delayRequests(device, '/invites/current');
    await device.restart();
    await openSharedList(device, 'Thesis');
    await captureState(device, 'code-loading', 'Invite code');
    releaseRequests();
    await captureState(device, 'code-error', 'The invite code couldn’t be loaded.');
    await goOffline(device);
    await captureState(device, 'offline', 'Sharing needs a connection');
    await failRequests(device, '/{invites/current,auth/refresh}', 401);
    await goOnline(device);
    await captureState(device, 'session-expired', 'Sign in to manage this list.');
  });

  test(`members in the ${theme} theme`, async ({ device: owner, createDevice }) => {
    await launchSignedIn(owner, 'Alex', launchOptions);
    const editor = await launchSignedIn(await createDevice(), 'Mina', { settings: { theme } });
    await submitInviteCode(editor, await createInvite(owner, 'New flat'));
    await editor.tapButton('Share list');
    await captureState(editor, 'editor', 'Leave list');
    await editor.tapButton('Leave list');
    await captureState(editor, 'confirm-leave', 'Leave “New flat”?');
    await editor.tapButton('Cancel');

    await openSharedList(owner, 'New flat');
    await captureState(owner, 'owner', 'Mina');
    await owner.tapButton('Remove Mina');
    await captureState(owner, 'confirm-remove', 'Remove Mina?');
    await owner.tapButton('Remove');
    await captureState(owner, 'code-revoked', 'No code is active.');
    await captureState(editor, 'removed', 'You’re no longer in “New flat”');
  });

  test(`joining in the ${theme} theme`, async ({ device, createDevice }) => {
    const owner = await launchSignedIn(await createDevice(), 'Mina', launchOptions);
    await launchSignedIn(device, 'Alex', launchOptions);
    await createInvite(device, 'New flat');
    await device.tapButton('Join a shared list');
    await captureState(device, 'join', 'Enter the 8-character code');
    await device.getTextbox('Invite code').fill('B3TN 9WHA');
    await device.tapButton('Join');
    await captureState(device, 'join-invalid', 'Invite not valid');
    await device.getTextbox('Invite code').fill(await createInvite(owner, 'Thesis'));
    await device.tapButton('Join');
    await captureState(device, 'join-limit', 'Join this list too');
    await device.tapButton('Close');
    await goOffline(device);
    await device.tapButton('Join');
    await captureState(device, 'join-offline', 'Connect and try again.');
  });
}

test('sharing and the Paywall with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await launchSignedIn(device, 'Alex', { lists: SAMPLE_LISTS });
  const editor = await launchSignedIn(await createDevice(), 'Maximiliane');
  await submitInviteCode(editor, await createInvite(device, 'New flat'));

  await submitInviteCode(device, 'WMWM WMWM');
  await expect(device.getText('Invite not valid')).toBeVisible();
  await captureScreen(device, 'sharing-large-text/join');
  await device.tapButton('Cancel');
  await openSharedList(device, 'Thesis');
  await device.tapButton('Share this list');
  await expect(device.getHeading('Share “Thesis” too')).toBeVisible();
  await captureScreen(device, 'sharing-large-text/paywall');
  await device.tapButton('Manage “New flat”');
  await expect(device.getButton('Copy')).toBeVisible();
  await captureScreen(device, 'sharing-large-text/invite');
  await device.getButton('Stop sharing').scrollIntoViewIfNeeded();
  await captureScreen(device, 'sharing-large-text/members');
  await device.tapButton('See Premium');
  await device.page.getByRole('radio', { name: /^Monthly/ }).scrollIntoViewIfNeeded();
  await captureScreen(device, 'sharing-large-text/plans');
  await subscribeYearly(device);
  await expect(device.getHeading('Welcome to Premium')).toBeVisible();
  await captureScreen(device, 'sharing-large-text/purchased');
});
