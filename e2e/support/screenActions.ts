import { expect } from '@playwright/test';

/** Opens a row of Settings, starting from Home. */
export async function openSettingsRow(device, label) {
  await device.tapButton('Settings');
  await device.tapButton(label);
}

/** Taps the button whose accessible name starts with `label`. */
export async function tapOption(device, label) {
  await device.page.getByRole('button', { name: new RegExp(`^${label}`) }).tap();
}

export async function deleteRow(device, title) {
  await device.touch.swipeLeft(device.getRow(title));
  await expect(device.getText(title)).toHaveCount(0);
}

export async function selectLevelAction(device, label) {
  await device.tapButton('More actions');
  await tapOption(device, label);
}
