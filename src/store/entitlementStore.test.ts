import { flushPromises } from '@test/accountDevice';
import { NO_ENTITLEMENT } from '@test/defaultRoutes';
import { buildEntitlement } from '@test/premium';
import { startPremiumDevice } from '@test/premiumDevice';

test('keeps Premium across an offline restart', async () => {
  const device = await startPremiumDevice(buildEntitlement());
  device.network.setConnected(false);

  await device.restart();

  expect(device.isPremium()).toBe(true);
});

test('clears the cached entitlement at sign-out', async () => {
  const device = await startPremiumDevice(buildEntitlement());

  await device.accountStore.getState().signOut();

  expect(device.isPremium()).toBe(false);
  expect([...device.storage.values.values()].join()).not.toContain('stepwell.premium');
});

test('follows a change that the server announces', async () => {
  const device = await startPremiumDevice();
  device.network.setRoute('GET /entitlement', buildEntitlement());

  device.network.sendSocketMessage({ topic: 'entitlement' });
  await flushPromises();

  expect(device.isPremium()).toBe(true);
});

test('polls on a network that blocks WebSockets', async () => {
  const device = await startPremiumDevice();
  device.network.blockSockets();
  await flushPromises();

  device.network.setRoute('GET /entitlement', buildEntitlement());
  await jest.advanceTimersByTimeAsync(2_000);

  expect(device.isPremium()).toBe(true);
});

test('does not let a slow response overwrite a newer one', async () => {
  const device = await startPremiumDevice();
  const { refreshEntitlement } = device.entitlementStore.getState();
  device.network.setRoute(
    'GET /entitlement',
    () => new Promise((resolve) => setTimeout(resolve, 1_000, NO_ENTITLEMENT)),
  );
  void refreshEntitlement();
  await flushPromises();
  device.network.setRoute('GET /entitlement', buildEntitlement());

  void refreshEntitlement();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.isPremium()).toBe(true);
});
