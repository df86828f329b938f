import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { signIn } from './account';

/** Starts the page's clock at 09:00 on a Wednesday, in the tests' time zone. Call it before `launch`. */
export async function installClock({ page }) {
  await page.clock.install({ time: new Date('2027-12-15T09:00:00+01:00') });
}

export async function setPermission({ page }, serviceName, state) {
  await page.evaluate(
    ([name, permission]) => {
      window.stepwell.services[name].setPermission(permission);
      window.stepwell.services.appState.setForeground(true);
    },
    [serviceName, state],
  );
}

export async function runReconcilers({ page }) {
  await page.evaluate(async () => (await window.stepwell.getRuntime()).reconcileLoop.runNow());
}

/** Sets a deadline of today at `time`, and its reminder, in the open editor. */
export async function setReminder(device, time, offsetLabel) {
  await device.tapButton('Today');
  await device.tapButton('Add time');
  await device.page.getByLabel('time picker').fill(time);
  await device.getRow('Remind me').tap();
  const picker = device.page.getByRole('dialog', { name: 'Remind me' });
  // While the sheet slides in, a tap can reach the next option.
  await expect(picker.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await picker.getByRole('radio', { name: new RegExp(`^${offsetLabel}`) }).tap();
  await expect(device.getRow('Remind me')).toContainText(offsetLabel);
}

async function signInWithPremium(device) {
  await signIn(device);
  const receipt = `fake:${randomUUID()}:stepwell.premium.yearly:active:${Date.UTC(2099, 0)}`;
  await device.page.evaluate(
    async (body) => {
      const { api, entitlementStore } = await window.stepwell.getRuntime();
      await api.post('/entitlement/verify', body);
      await entitlementStore.getState().refreshEntitlement();
    },
    { receipt },
  );
}

/** Launches a Premium account and opens voice entry in the level "Kitchen". */
export async function openVoiceEntry(device, { permission = 'granted', settings } = {}) {
  await device.launch({
    lists: [{ title: 'New flat', children: [{ title: 'Kitchen', children: ['Paint', 'Order worktop'] }] }],
    settings,
  });
  await signInWithPremium(device);
  await setPermission(device, 'speech', permission);
  await device.openLevel('New flat', 'Kitchen');
  await device.tapButton('Add by voice');
}
