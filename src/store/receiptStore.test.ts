import { deferRoute, flushPromises } from '@test/accountDevice';
import { createErrorResponse, simulateTimeout } from '@test/fakeNetwork';
import { buildEntitlement, VERIFY_ROUTE } from '@test/premium';
import { startPremiumDevice } from '@test/premiumDevice';

const getSubscription = ({ billing }) => billing.getStoreAccount().subscription;

async function purchaseDuringServerFailure() {
  const device = await startPremiumDevice();
  device.network.setRoute(VERIFY_ROUTE, createErrorResponse(500));
  await device.purchasePlan();
  return device;
}

test('stores the receipt before it sends it', async () => {
  const device = await startPremiumDevice();
  let storedText;
  device.network.setRoute(VERIFY_ROUTE, () => {
    storedText = [...device.storage.values.values()].join();
    return createErrorResponse(500);
  });

  await device.purchasePlan();

  expect(storedText).toContain(getSubscription(device).transaction.receipt);
});

test('leaves the transaction unfinished until the server answers', async () => {
  const device = await purchaseDuringServerFailure();
  expect(getSubscription(device).isFinished).toBe(false);

  device.network.restoreRoute(VERIFY_ROUTE);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getSubscription(device).isFinished).toBe(true);
});

test('retries after 2, 4 and 8 seconds', async () => {
  const device = await purchaseDuringServerFailure();
  const requestTimesMs = [Date.now()];
  device.network.setRoute(VERIFY_ROUTE, () => {
    requestTimesMs.push(Date.now());
    return createErrorResponse(500);
  });

  await jest.advanceTimersByTimeAsync(14_000);

  const delaysMs = requestTimesMs.slice(1).map((timeMs, index) => timeMs - requestTimesMs[index]);
  expect(delaysMs).toEqual([2_000, 4_000, 8_000]);
});

test('starts no retry while the previous one is in flight', async () => {
  const device = await purchaseDuringServerFailure();
  const sendResponse = deferRoute(device.network, VERIFY_ROUTE);
  await jest.advanceTimersByTimeAsync(14_000);

  await sendResponse(buildEntitlement());

  expect(device.network.getRequests(VERIFY_ROUTE)).toHaveLength(2);
});

test('sends a receipt again at the next launch if the server found it invalid', async () => {
  const device = await startPremiumDevice();
  device.network.setRoute(VERIFY_ROUTE, createErrorResponse(400, 'invalid_receipt'));
  await device.purchasePlan();
  device.network.restoreRoute(VERIFY_ROUTE);

  await device.restart();

  expect(device.isPremium()).toBe(true);
});

test('does not retry a receipt that the server has rejected', async () => {
  const device = await startPremiumDevice();
  device.network.setRoute(VERIFY_ROUTE, createErrorResponse(409, 'receipt_in_use'));

  await device.purchasePlan();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(device.network.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('sends the stored receipt after a kill during verification, if the store does not deliver it', async () => {
  const device = await startPremiumDevice();
  device.network.setRoute(VERIFY_ROUTE, simulateTimeout);
  void device.purchasePlan();
  await flushPromises();
  device.billing.setStoreAccount({ subscription: null });
  device.network.restoreRoute(VERIFY_ROUTE);

  await device.restart();

  expect(device.isPremium()).toBe(true);
});

test('verifies the receipt although the disk is full', async () => {
  const device = await startPremiumDevice();
  device.storage.failWrites('keyValueStorage');

  expect(await device.purchasePlan()).toBe('purchased');
});

test('sends a stored receipt only for the account that paid', async () => {
  const device = await purchaseDuringServerFailure();
  device.network.restoreRoute(VERIFY_ROUTE);

  await device.switchAccount('test-sam');
  await jest.advanceTimersByTimeAsync(600_000);
  expect(device.network.getRequests(VERIFY_ROUTE)).toHaveLength(1);

  await device.switchAccount('test-alex');
  expect(device.isPremium()).toBe(true);
});

test('does not let another account restore a receipt that awaits verification', async () => {
  const device = await purchaseDuringServerFailure();
  device.network.restoreRoute(VERIFY_ROUTE);
  await device.switchAccount('test-sam');

  expect(await device.restorePurchases()).toBe('otherAccount');
});

test('lets another account restore the unverified receipt of a deleted account', async () => {
  const device = await purchaseDuringServerFailure();
  await device.accountStore.getState().deleteAccount();
  device.network.restoreRoute(VERIFY_ROUTE);
  await device.switchAccount('test-sam');

  expect(await device.restorePurchases()).toBe('restored');
});

test('credits a purchase that is approved later to the account that started it', async () => {
  const device = await startPremiumDevice();
  await device.purchasePlan('Ask to Buy');
  await device.switchAccount('test-sam');

  device.billing.approvePurchase();
  await flushPromises();
  expect(device.network.getRequests(VERIFY_ROUTE)).toEqual([]);

  await device.switchAccount('test-alex');
  expect(device.isPremium()).toBe(true);
});
