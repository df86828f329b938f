import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Returns the ID token of a new account with the display name `name`. */
export function createIdToken(name = 'Alex') {
  return `test-${name.toLowerCase()}-${randomUUID()}`;
}

/** Makes the next tap on a sign-in button use `idToken`, without the account chooser. */
export async function selectAccount({ page }, idToken) {
  await page.evaluate((token) => window.stepwell.services.identity.setNextIdToken(token), idToken);
}

export async function syncNow({ page }) {
  const hasSynced = await page.evaluate(async () =>
    (await window.stepwell.getRuntime()).syncStore.getState().syncNow(),
  );
  expect(hasSynced).toBe(true);
}

/** Signs a launched device in without the UI, and waits for its first sync. */
export async function signIn(device, idToken = createIdToken()) {
  await selectAccount(device, idToken);
  const outcome = await device.page.evaluate(async () =>
    (await window.stepwell.getRuntime()).accountStore.getState().signIn('google'),
  );
  expect(outcome).toBe('signedIn');
  await syncNow(device);
}

export async function signOut({ page }) {
  await page.evaluate(async () => (await window.stepwell.getRuntime()).accountStore.getState().signOut());
}

export async function goOffline({ page }) {
  await page.context().setOffline(true);
}

export async function goOnline({ page }) {
  await page.context().setOffline(false);
}

/** Opens the Account screen from Home. */
export async function openAccountScreen(device) {
  await device.tapButton('Settings');
  await device.getRow('Account').tap();
}

/** Answers the requests for `path` with an error, until the returned function is called. */
export async function failRequests({ page }, path, status = 500, code = 'error') {
  await page.route(`**${path}`, (route) => route.fulfill({ status, json: { code, detail: code } }));
  return () => page.unroute(`**${path}`);
}

/** Delays the requests for `path` until the returned function is called. */
export async function delayRequests({ page }, path) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(`**${path}`, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}
