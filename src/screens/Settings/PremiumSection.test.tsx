import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, simulateTimeout } from '@test/fakeNetwork';
import { renderSignedIn } from '@test/paywall';
import { buildEntitlement, setEntitlementRoutes, VERIFY_ROUTE } from '@test/premium';
import { press, renderApp } from '@test/renderApp';

async function openSettings(serverEntitlement) {
  const device = await renderSignedIn(serverEntitlement);
  await press('Settings');
  return device;
}

test.each([
  [{}, 'Yearly plan · renews March 4, 2028'],
  [{ willRenew: false }, 'Yearly plan · ends March 4, 2028'],
  [{ status: 'grace' }, /Update it in the store by March 4, 2028/],
])('describes a subscription with %j', async (fields, expectedText) => {
  await openSettings(buildEntitlement(fields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('manages the subscription in the store that sold it', async () => {
  const { services } = await openSettings(buildEntitlement({ store: 'google_play' }));

  await press('Manage subscription');

  expect(services.links.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
});

test.each([
  ['Renewed', 'Premium restored'],
  ['Unchanged', 'Nothing to restore'],
  ['Expired', 'Your subscription expired on December 5, 2027.'],
  ['Refunded', 'This purchase was refunded'],
  ['Fail', 'The store didn’t answer'],
  ['Cancel restore', 'Get Premium'],
])('shows the restore outcome "%s"', async (storeOutcome, expectedText) => {
  const { showPrompt } = await openSettings();
  showPrompt.mockResolvedValueOnce(storeOutcome);

  await press('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [409, 'receipt_in_use', 'It’s on another account'],
  [400, 'invalid_receipt', 'We couldn’t confirm this purchase'],
  [500, 'server_error', 'Stepwell didn’t answer'],
])('explains the restore response %i %s', async (status, code, expectedText) => {
  const { services } = await openSettings();
  services.billing.setSubscriptionStatus('active');
  services.network.setRoute(VERIFY_ROUTE, createErrorResponse(status, code));

  await press('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('tells a subscriber that a failed restore has not removed Premium', async () => {
  const { services } = await openSettings(buildEntitlement());
  services.network.setRoute('GET /entitlement', createErrorResponse(500));

  await press('Restore purchases');

  expect(screen.getByText('You still have Premium.')).toBeOnTheScreen();
});

test('returns to a restore that is still running', async () => {
  const { showPrompt } = await openSettings();
  showPrompt.mockImplementation(simulateTimeout);
  await press('Restore purchases');
  await press('Close');

  await press('Restore purchases');

  expect(screen.getByText('Restoring purchases')).toBeOnTheScreen();
});

test('restores on a second try after being offline', async () => {
  const { services } = await openSettings();
  services.billing.setSubscriptionStatus('active');
  await act(async () => services.network.setConnected(false));
  await press('Restore purchases');
  expect(screen.getByText('Restoring needs a connection.')).toBeOnTheScreen();

  await act(async () => services.network.setConnected(true));
  await press('Try again');

  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
});

test('restores after a local user has signed in', async () => {
  await renderApp({ prepareServices: ({ network }) => setEntitlementRoutes(network, buildEntitlement()) });
  await press('Settings');

  await press('Restore purchases');
  await press('Continue with Google');

  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
});
