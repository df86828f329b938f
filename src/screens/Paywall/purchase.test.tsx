import { act, fireEvent, screen } from '@testing-library/react-native';

import { deferRoute } from '@test/accountDevice';
import { createErrorResponse, expireSession, simulateTimeout } from '@test/fakeNetwork';
import { AD, openPaywall, SUBSCRIBE } from '@test/paywall';
import { buildEntitlement, setEntitlementRoutes, VERIFY_ROUTE } from '@test/premium';
import { finishTransitions, press, renderApp } from '@test/renderApp';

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

test('offers no "Not now" once the sign-in is running', async () => {
  await renderApp({
    prepareServices: ({ network }) => network.setRoute('POST /auth/google', simulateTimeout),
  });
  await press(AD);
  await press(SUBSCRIBE);
  await press('Continue with Google');
  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
});

test('opens the store once for a double tap', async () => {
  const { showPrompt } = await openPaywall();
  showPrompt.mockImplementation(simulateTimeout);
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
  ['Confirming your purchase', simulateTimeout],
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

test('says that nothing was charged when the server fails before the store opens', async () => {
  const { services } = await openPaywall();
  services.network.setRoute('GET /entitlement', createErrorResponse(500));
  await press(SUBSCRIBE);
  expect(screen.getByText(/^Stepwell couldn’t be reached, so you weren’t charged/)).toBeOnTheScreen();
});

test('reopens on the plans, without the error of an earlier purchase', async () => {
  const { showPrompt } = await openPaywall();
  showPrompt.mockResolvedValueOnce('Decline payment');
  await press(SUBSCRIBE);
  await press('Close');
  await press(AD);
  expect(screen.queryByText(/^The payment was declined/)).toBeNull();
});

describe('when the Paywall is closed during verification', () => {
  async function closeDuringVerification() {
    const { services } = await openPaywall();
    const sendResponse = deferRoute(services.network, VERIFY_ROUTE);
    await press(SUBSCRIBE);
    await press('Close');
    return sendResponse;
  }

  test('a message reports the outcome', async () => {
    const sendResponse = await closeDuringVerification();
    await act(() => sendResponse(buildEntitlement()));
    await finishTransitions();
    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('the reopened Paywall explains a rejected receipt', async () => {
    const sendResponse = await closeDuringVerification();
    await press(AD);
    await act(() => sendResponse(createErrorResponse(400, 'invalid_receipt')));
    expect(screen.getByText('The store’s receipt wasn’t accepted.')).toBeOnTheScreen();
  });
});

describe('"Check again"', () => {
  async function purchaseDuringServerFailure() {
    const { services, runtime } = await openPaywall();
    services.network.setRoute(VERIFY_ROUTE, createErrorResponse(500));
    await press(SUBSCRIBE);
    services.network.restoreRoute(VERIFY_ROUTE);
    return runtime;
  }

  test('sends the stored receipt', async () => {
    await purchaseDuringServerFailure();
    await press('Check again');
    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('asks for a sign-in if the session expired after the payment', async () => {
    const runtime = await purchaseDuringServerFailure();
    await act(() => expireSession(runtime));
    await press('Check again');
    runtime.services.identity.setNextIdToken('test-alex');
    await press('Continue with Google');
    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });
});
