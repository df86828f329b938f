import { flushPromises } from '@test/accountDevice';
import { createErrorResponse } from '@test/fakeNetwork';
import { buildEntitlement, VERIFY_ROUTE } from '@test/premium';
import { startPremiumDevice } from '@test/premiumDevice';

describe('purchasePlan', () => {
  test('grants Premium after the server has verified the receipt', async () => {
    const device = await startPremiumDevice();

    expect(await device.purchasePlan()).toBe('purchased');
    expect(device.isPremium()).toBe(true);
  });

  test.each([
    ['Cancel purchase', 'cancelled'],
    ['Decline payment', 'declined'],
    ['Start outage', 'purchaseFailed'],
    ['Ask to Buy', 'awaitingApproval'],
  ])('stays on the free plan after "%s"', async (storeOutcome, expectedOutcome) => {
    const device = await startPremiumDevice();

    expect(await device.purchasePlan(storeOutcome)).toBe(expectedOutcome);
    expect(device.isPremium()).toBe(false);
  });

  test('grants Premium when a pending purchase is approved', async () => {
    const device = await startPremiumDevice();
    await device.purchasePlan('Ask to Buy');

    device.billing.approvePurchase();
    await flushPromises();

    expect(device.isPremium()).toBe(true);
  });

  test('opens the store once for two concurrent calls', async () => {
    const device = await startPremiumDevice();

    await Promise.all([device.purchasePlan(), device.purchasePlan()]);

    expect(device.showPrompt).toHaveBeenCalledTimes(1);
  });

  test('does not charge an account that got Premium on another device', async () => {
    const device = await startPremiumDevice();
    device.network.setRoute('GET /entitlement', buildEntitlement());

    expect(await device.purchasePlan()).toBe('alreadyPremium');
    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  test('does not charge for an active subscription that the server has not seen', async () => {
    const device = await startPremiumDevice();
    device.billing.setSubscriptionStatus('active');

    expect(await device.purchasePlan()).toBe('alreadyPremium');
    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  test.each([
    [409, 'receipt_in_use', 'otherAccount'],
    [503, 'store_unavailable', 'purchaseNotStarted'],
  ])('does not charge when the earlier subscription gets %i %s', async (status, code, expectedOutcome) => {
    const device = await startPremiumDevice();
    device.billing.setSubscriptionStatus('expired');
    device.network.setRoute(VERIFY_ROUTE, createErrorResponse(status, code));

    expect(await device.purchasePlan()).toBe(expectedOutcome);
    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  test('sells Premium again after the subscription has expired', async () => {
    const device = await startPremiumDevice();
    device.billing.setSubscriptionStatus('expired');

    expect(await device.purchasePlan()).toBe('purchased');
  });

  test('does not charge while the server is unreachable', async () => {
    const device = await startPremiumDevice();
    device.network.setConnected(false);

    expect(await device.purchasePlan()).toBe('purchaseNotStarted');
    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  test.each([
    [409, 'receipt_in_use', 'otherAccount'],
    [400, 'invalid_receipt', 'invalidReceipt'],
    [503, 'store_unavailable', 'verificationDelayed'],
  ])('reports %i %s as %s', async (status, code, expectedOutcome) => {
    const device = await startPremiumDevice();
    device.network.setRoute(VERIFY_ROUTE, createErrorResponse(status, code));

    expect(await device.purchasePlan()).toBe(expectedOutcome);
  });
});

describe('restorePurchases', () => {
  test('returns Premium when the store has renewed a subscription that has expired on the server', async () => {
    const device = await startPremiumDevice(buildEntitlement({ premium: false, status: 'expired' }));
    device.billing.setSubscriptionStatus('active');

    expect(await device.restorePurchases()).toBe('restored');
    expect(device.isPremium()).toBe(true);
  });

  test('finds a purchase from the other platform on a device without a store', async () => {
    const device = await startPremiumDevice();
    jest.spyOn(device.billing, 'restore').mockResolvedValue({ status: 'unavailable' });
    device.network.setRoute('GET /entitlement', buildEntitlement());

    expect(await device.restorePurchases()).toBe('restored');
  });

  test.each([
    ['Unchanged', 'nothingToRestore'],
    ['Expired', 'expired'],
    ['Refunded', 'refunded'],
    ['Payment overdue', 'restored'],
    ['Fail', 'storeError'],
    ['Cancel restore', 'cancelled'],
  ])('reports the store outcome "%s" as %s', async (storeOutcome, expectedOutcome) => {
    const device = await startPremiumDevice();

    expect(await device.restorePurchases(storeOutcome)).toBe(expectedOutcome);
  });

  test.each([
    [409, 'receipt_in_use', 'otherAccount'],
    [503, 'store_unavailable', 'storeError'],
    [500, 'server_error', 'serverError'],
  ])('reports %i %s as %s', async (status, code, expectedOutcome) => {
    const device = await startPremiumDevice();
    device.network.setRoute(VERIFY_ROUTE, createErrorResponse(status, code));

    expect(await device.restorePurchases('Renewed')).toBe(expectedOutcome);
  });

  test('keeps Premium when the device is offline', async () => {
    const device = await startPremiumDevice(buildEntitlement());
    device.network.setConnected(false);

    expect(await device.restorePurchases()).toBe('offline');
    expect(device.isPremium()).toBe(true);
  });

  test('keeps Premium when the server rejects the receipt', async () => {
    const device = await startPremiumDevice(buildEntitlement());
    device.network.setRoute(VERIFY_ROUTE, createErrorResponse(400, 'invalid_receipt'));

    await device.restorePurchases('Expired');

    expect(device.isPremium()).toBe(true);
  });
});
