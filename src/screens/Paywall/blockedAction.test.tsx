import { screen } from '@testing-library/react-native';

import { signInTestUser } from '@test/account';
import { createErrorResponse } from '@test/fakeNetwork';
import { SUBSCRIBE } from '@test/paywall';
import { setEntitlementRoutes } from '@test/premium';
import { enterText, press, renderApp } from '@test/renderApp';
import { buildSharedListPull } from '@test/sharing';

const INVITE_ROUTE = 'POST /lists/:id/invites';
const JOIN_ROUTE = 'POST /invites/join';

/** Renders a free account with the shared list "Trip" and the private list "Thesis". */
function renderAtLimit() {
  return renderApp({
    tree: { Thesis: {} },
    prepareServices({ network }) {
      setEntitlementRoutes(network);
      network.setRoute('GET /sync/pull', buildSharedListPull('Trip'));
      network.setRoute(INVITE_ROUTE, createErrorResponse(402, 'shared_list_limit'));
      network.setRoute(JOIN_ROUTE, createErrorResponse(402, 'shared_list_limit'));
    },
    prepareRuntime: signInTestUser,
  });
}

describe('sharing a second list', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderAtLimit());
    await press(/^Thesis,/);
    await press('Share list');
    await press('Share this list');
    services.network.setRoute(INVITE_ROUTE, { code: 'K7QM4XPD', expiresAt: '2027-12-22T00:00:00Z' });
  });

  test('opens the Paywall, which names both lists', () => {
    expect(screen.getByText('Share “Thesis” too')).toBeOnTheScreen();
    expect(screen.getByText(/yours is “Trip”/)).toBeOnTheScreen();
  });

  test('leads to the list that is in use', async () => {
    await press('Manage “Trip”');
    expect(screen.getByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
  });

  test('continues after a purchase', async () => {
    await press(SUBSCRIBE);
    await press('Continue sharing “Thesis”');
    expect(services.network.getRequests(INVITE_ROUTE)).toHaveLength(2);
  });

  test('continues after a restore', async () => {
    services.billing.setSubscriptionStatus('active');
    await press('Restore purchases');
    await press('Continue sharing “Thesis”');
    expect(services.network.getRequests(INVITE_ROUTE)).toHaveLength(2);
  });

  test('returns to the plans when there is nothing to restore', async () => {
    await press('Restore purchases');
    await press('See plans');
    expect(screen.getByText('Share “Thesis” too')).toBeOnTheScreen();
  });

  test('does not continue when the Paywall is closed', async () => {
    await press('Close');
    expect(services.network.getRequests(INVITE_ROUTE)).toHaveLength(1);
  });
});

test('joining continues with the same code after a purchase', async () => {
  const { network } = (await renderAtLimit()).services;
  await press('Join a shared list');
  await enterText('Invite code', 'K7QM4XPD');
  await press('Join');
  network.setRoute(JOIN_ROUTE, { listId: 'Garden' });

  await press(SUBSCRIBE);
  await press('Continue to the list');

  expect(network.getRequests(JOIN_ROUTE).map(({ body }) => body.code)).toEqual(['K7QM4XPD', 'K7QM4XPD']);
});

test('voice entry continues at the same level after a local user has signed in and paid', async () => {
  await renderApp({
    tree: { Home: {} },
    prepareServices({ network, speech }) {
      setEntitlementRoutes(network);
      speech.setPermission('granted');
    },
  });
  await press(/^Home,/);
  await press('Add by voice');

  await press(SUBSCRIBE);
  await press('Continue with Google');
  await press('Continue to voice entry');
  await press('Add to Home');

  expect(screen.getByRole('checkbox', { name: /^Ask the plumber/ })).toBeOnTheScreen();
});
