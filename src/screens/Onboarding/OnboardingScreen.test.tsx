import { screen } from '@testing-library/react-native';

import { buildPullResponse } from '@test/defaultRoutes';
import { buildList } from '@test/factories';
import { createErrorResponse, dropConnection, simulateTimeout } from '@test/fakeNetwork';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { queryRow } from '@test/rows';

const renderOnboarding = () => renderApp({ showOnboarding: true });

test('"Use offline" opens Home with a local profile', async () => {
  const { runtime } = await renderOnboarding();

  await press('Use offline');

  expect(screen.getByText('No lists yet — add your first')).toBeOnTheScreen();
  expect(runtime.syncStorage.getAccountId()).toBeNull();
});

test.each(['Apple', 'Google'])(
  'signing in with %s opens Home with the lists of the account',
  async (name) => {
    const { services } = await renderOnboarding();
    services.network.setRoute(
      'GET /sync/pull',
      buildPullResponse({ lists: [buildList({ title: 'Garden' })] }),
    );

    await press(`Continue with ${name}`);

    expect(services.network.getRequests(`POST /auth/${name.toLowerCase()}`)).toHaveLength(1);
    expect(queryRow('Garden')).toBeOnTheScreen();
  },
);

test('a slow first sync can be skipped', async () => {
  const { services } = await renderOnboarding();
  services.network.setRoute('GET /sync/pull', simulateTimeout);
  await press('Continue with Google');
  expect(screen.getByText('Getting your lists…')).toBeOnTheScreen();

  await press('Continue');

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

test('cancelling on the provider page shows no error', async () => {
  const { showPrompt } = await renderOnboarding();
  showPrompt.mockResolvedValueOnce('Cancel');

  await press('Continue with Google');

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test.each([
  [/wasn’t accepted/, createErrorResponse(401, 'invalid_token')],
  [/isn’t working right now/, createErrorResponse(503, 'provider_unavailable')],
  [/can’t be reached/, dropConnection],
])('a failed sign-in shows %s', async (expectedMessage, response) => {
  const { services } = await renderOnboarding();
  services.network.setRoute('POST /auth/google', response);

  await press('Continue with Google');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a sign-in shows progress until it times out after 15 s', async () => {
  const { services } = await renderOnboarding();
  services.network.setRoute('POST /auth/google', simulateTimeout);
  await press('Continue with Google');
  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();

  await advanceTime(1000);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});
