import { createIdToken, signIn } from './account';

export const getPaywall = ({ page }) => page.getByRole('dialog', { name: 'Stepwell Premium' });

export const getAdBanner = ({ page }) => page.getByRole('button', { name: /^Ad, / });

export function callFakeBilling({ page }, method, argument) {
  return page.evaluate((call) => window.stepwell.services.billing[call.method](call.argument), {
    method,
    argument,
  });
}

/** Answers the fake store's dialog. */
export async function selectStoreOutcome({ page }, choice) {
  await page.getByRole('alertdialog').getByRole('button', { name: choice, exact: true }).tap();
}

/** Launches a device for a new account. */
export async function launchSignedIn(device, name, options = {}) {
  await device.launch(options);
  await signIn(device, createIdToken(name));
  return device;
}

/** Shares the list `title` without the UI, and returns its invite code. */
export function createInvite({ page }, title) {
  return page.evaluate(async (listTitle) => {
    const { taskStore, sharingStore } = await window.stepwell.getRuntime();
    const { tree } = taskStore.getState();
    const listId = tree.getListIds().find((id) => tree.getList(id).title === listTitle);
    return (await sharingStore.getState().createInvite(listId)).data.code;
  }, title);
}

export async function submitInviteCode(device, code) {
  await device.tapButton('Join a shared list');
  await device.getTextbox('Invite code').fill(code);
  await device.tapButton('Join');
}

/** Goes from Home to the members of the list `title`. */
export async function openSharedList(device, title) {
  await device.openLevel(title);
  await device.tapButton('Share list');
}

export async function subscribeYearly(device, storeOutcome = 'Buy') {
  await device.tapButton('Subscribe for $19.99 a year');
  await selectStoreOutcome(device, storeOutcome);
}

export async function restorePurchases(device, storeOutcome = 'Unchanged') {
  await device.tapButton('Restore purchases');
  await selectStoreOutcome(device, storeOutcome);
}
