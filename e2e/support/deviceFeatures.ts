import { expect } from '@playwright/test';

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
