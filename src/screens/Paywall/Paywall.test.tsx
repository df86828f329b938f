import { act, fireEvent, screen } from '@testing-library/react-native';

import { signInTestUser } from '@test/account';
import { createErrorResponse, withholdResponse } from '@test/fakeNetwork';
import { buildEntitlement, setEntitlementRoutes } from '@test/premium';
import { finishTransitions, press, renderApp } from '@test/renderApp';

const AD = /^Ad, /;
const SUBSCRIBE = 'Subscribe for $19.99 a year';
const VERIFY_ROUTE = 'POST /entitlement/verify';

function renderSignedIn(serverEntitlement) {
  return renderApp({
    prepareServices: ({ network }) => setEntitlementRoutes(network, serverEntitlement),
    prepareRuntime: signInTestUser,
  });
}

async function openPaywall() {
  const device = await renderSignedIn();
  await press(AD);
  return device;
}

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
    jest.spyOn(services.billing, 'getPlans').mockImplementation(withholdResponse);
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

  test('cannot be bought offline', async () => {
    const { services } = await openPaywall();
    await act(async () => services.network.setConnected(false));
    expect(screen.getByText('You’re offline. Connect to subscribe.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });
});

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    await openPaywall();
    await press(/^Monthly/, 'radio');
    await press('Subscribe for $2.99 a month');
    expect(screen.getByText('Monthly plan · renews January 15, 2028')).toBeOnTheScreen();
  });

  test('continues after a local user has signed in', async () => {
    await renderApp({ prepareServices: ({ network }) => setEntitlementRoutes(network) });
    await press(AD);
    await press(SUBSCRIBE);
    await press('Continue with Google');
    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('opens the store once for a double tap', async () => {
    const { showPrompt } = await openPaywall();
    showPrompt.mockImplementation(withholdResponse);
    const button = screen.getByRole('button', { name: SUBSCRIBE });
    fireEvent.press(button);
    fireEvent.press(button);
    await finishTransitions();
    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test.each([
    ['Cancel purchase', SUBSCRIBE],
    ['Decline payment', /^The payment was declined/],
    ['Start outage', /^The store couldn’t complete/],
    ['Ask to Buy', 'Waiting for approval'],
  ])('shows the outcome of "%s"', async (storeOutcome, expectedText) => {
    const { showPrompt } = await openPaywall();
    showPrompt.mockResolvedValueOnce(storeOutcome);
    await press(SUBSCRIBE);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Confirming your purchase', withholdResponse],
    ['Payment received', createErrorResponse(500)],
  ])('reopens on "%s", not on the plans, until the server answers', async (expectedText, response) => {
    const { services } = await openPaywall();
    services.network.setRoute(VERIFY_ROUTE, response);
    await press(SUBSCRIBE);
    await press('Close');
    await press(AD);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is announced when it is approved after the Paywall has closed', async () => {
    const { services, showPrompt } = await openPaywall();
    showPrompt.mockResolvedValueOnce('Ask to Buy');
    await press(SUBSCRIBE);
    await press('Done');
    await act(async () => services.billing.approvePurchase());
    await finishTransitions();
    expect(screen.getByText('Premium is now active. Thank you!')).toBeOnTheScreen();
  });
});
