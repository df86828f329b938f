import { act, screen } from '@testing-library/react-native';

import { signInTestUser } from '@test/account';
import { simulateTimeout } from '@test/fakeNetwork';
import { AD, openPaywall, renderSignedIn, SUBSCRIBE } from '@test/paywall';
import { buildEntitlement, setEntitlementRoutes } from '@test/premium';
import { press, renderApp } from '@test/renderApp';

describe('the headline', () => {
  test('names the ad that opened the Paywall', async () => {
    await openPaywall();
    expect(screen.getByText('Plan without ads')).toBeOnTheScreen();
  });

  test('is general in Settings', async () => {
    await renderSignedIn();
    await press('Settings');
    await press(/^Get Premium/);
    expect(screen.getByText('Room for every plan')).toBeOnTheScreen();
  });

  test('tells a subscriber that there is nothing to buy', async () => {
    await renderSignedIn(buildEntitlement());
    await press('Settings');
    await press(/^Stepwell Premium/);
    expect(screen.getByText('You already have Premium')).toBeOnTheScreen();
  });
});

describe('the ad banner', () => {
  test('opens the address of a served ad', async () => {
    const ad = { title: 'Boxes', body: 'For your move', url: 'https://boxes.example' };
    const { services } = await renderApp({ prepareServices: ({ adSlot }) => (adSlot.ad = ad) });
    await press('Ad, Boxes, For your move');
    expect(services.links.openedUrls).toEqual([ad.url]);
  });

  test('is neither shown nor requested for a subscriber', async () => {
    const { services } = await renderApp({
      prepareServices: ({ network }) => setEntitlementRoutes(network, buildEntitlement()),
      async prepareRuntime(runtime) {
        await signInTestUser(runtime);
        await runtime.entitlementStore.getState().refreshEntitlement();
      },
    });
    expect(screen.queryByRole('button', { name: AD })).toBeNull();
    expect(services.adSlot.requestCount).toBe(0);
  });
});

describe('the plans', () => {
  test('preselects the yearly plan and shows its saving', async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, $19.99, $1.67 a month, Save 44%' })).toBeChecked();
  });

  test('links to the configured terms and privacy policy', async () => {
    const { services } = await openPaywall();
    await press('Terms', 'link');
    await press('Privacy', 'link');
    expect(services.links.openedUrls).toEqual([services.config.termsUrl, services.config.privacyUrl]);
  });

  test('cannot be bought while they load', async () => {
    const { services } = await renderSignedIn();
    jest.spyOn(services.billing, 'getPlans').mockImplementation(simulateTimeout);
    await press(AD);
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('load again after the store was unavailable', async () => {
    const { services } = await renderSignedIn();
    jest.spyOn(services.billing, 'getPlans').mockResolvedValueOnce([]);
    await press(AD);
    await press('Try again');
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  });

  test('are replaced by Restore on a device without a store', async () => {
    const { services } = await renderSignedIn();
    jest.spyOn(services.billing, 'getPlans').mockResolvedValue([]);
    await press(AD);
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
  });

  test('cannot be bought offline', async () => {
    const { services } = await openPaywall();
    await act(async () => services.network.setConnected(false));
    expect(screen.getByText('You’re offline. Connect to subscribe.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });
});
