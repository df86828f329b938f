import { act, screen } from '@testing-library/react-native';

import { signInTestUser } from '@test/account';
import { createErrorResponse, dropConnection } from '@test/fakeNetwork';
import { enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { buildListRemovalPull, buildSharedListPull } from '@test/sharing';

const INVITE = { code: 'K7QM4XPD', expiresAt: new Date(2027, 11, 22, 12).toISOString() };
const INVITE_ROUTE = 'GET /lists/:id/invites/current';

function renderWithSharedList(memberNames = ['Alex', 'Mina'], inviteResponse = INVITE) {
  return renderApp({
    prepareServices({ network }) {
      network.setRoute('GET /sync/pull', buildSharedListPull('Trip', memberNames));
      network.setRoute(INVITE_ROUTE, inviteResponse);
    },
    prepareRuntime: signInTestUser,
  });
}

async function openMembers(memberNames, inviteResponse) {
  const { services } = await renderWithSharedList(memberNames, inviteResponse);
  await press(/^Trip,/);
  await press('Share list');
  return services;
}

async function announceChange(network) {
  await act(async () => network.sendSocketMessage());
  await finishTransitions();
}

describe('the owner', () => {
  test('sees the code with its expiry', async () => {
    await openMembers();
    expect(screen.getByText('K7QM 4XPD')).toBeOnTheScreen();
    expect(screen.getByText('Works until Dec 22')).toBeOnTheScreen();
  });

  test('copies the code', async () => {
    const { textSharing } = await openMembers();
    await press('Copy');
    expect(textSharing.copiedTexts).toEqual(['K7QM4XPD']);
  });

  test('sends an invitation with a link', async () => {
    const { textSharing } = await openMembers();
    await press('Send invite');
    expect(textSharing.sharedTexts).toEqual([expect.stringContaining('\nstepwell://join/K7QM4XPD\n')]);
  });

  test('replaces the code', async () => {
    const { network } = await openMembers();
    network.setRoute('POST /lists/:id/invites', { ...INVITE, code: 'B3TN9WHA' });
    await press('New code');
    await press('Replace code');
    expect(screen.getByText('B3TN 9WHA')).toBeOnTheScreen();
  });

  test('loads the code again after a failure', async () => {
    const { network } = await openMembers(undefined, createErrorResponse(500));
    network.setRoute(INVITE_ROUTE, INVITE);
    await press('Try again');
    expect(screen.getByText('K7QM 4XPD')).toBeOnTheScreen();
  });

  test.each(['Remove Mina', 'Stop sharing', 'New code'])(
    'sends nothing when "%s" is cancelled',
    async (name) => {
      const { network } = await openMembers();
      const requestCount = network.getRequests().length;
      await press(name);
      await press('Cancel');
      expect(network.getRequests()).toHaveLength(requestCount);
    },
  );

  test('is told when a removal fails', async () => {
    const { network } = await openMembers();
    network.setRoute('DELETE /lists/:id/members/:userId', createErrorResponse(500));
    await press('Remove Mina');
    await press('Remove');
    expect(screen.getByText('That didn’t work. Try again in a moment.')).toBeOnTheScreen();
  });

  test('still sees the members offline', async () => {
    const { network } = await openMembers();
    await act(async () => network.setConnected(false));
    expect(screen.getByText(/Sharing needs a connection/)).toBeOnTheScreen();
    expect(screen.getByText('Mina')).toBeOnTheScreen();
  });

  test('is asked to sign in after the session has expired', async () => {
    const { network } = await openMembers();
    network.setRoute('GET /sync/pull', createErrorResponse(401));
    network.setRoute('POST /auth/refresh', createErrorResponse(401));
    await announceChange(network);
    expect(screen.getByText(/Sign in to manage this list/)).toBeOnTheScreen();
  });
});

describe('an editor', () => {
  test('can leave, but cannot invite or remove', async () => {
    await openMembers(['Mina', 'Alex', 'Jonas']);
    expect(screen.getByRole('button', { name: 'Leave list' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Send invite|Remove|Stop sharing/ })).toBeNull();
  });

  test('is told about a removal and returns to Home', async () => {
    const { network } = await openMembers(['Mina', 'Alex']);
    network.setRoute('GET /sync/pull', buildListRemovalPull('Trip'));
    await announceChange(network);
    expect(screen.getByText('You’re no longer in “Trip”')).toBeOnTheScreen();
    await press('Got it');
    expect(screen.getByText('No lists yet — add your first')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  async function submitCode(text, response) {
    const { network } = (await renderWithSharedList()).services;
    network.setRoute('POST /invites/join', response);
    await press('Join a shared list');
    await enterText('Invite code', text);
    await press('Join');
    return network.getRequests('POST /invites/join').map(({ body }) => body.code);
  }

  test.each(['k7qm-4xpd', 'Join “Trip”: stepwell://join/K7QM4XPD Or choose'])(
    'reads the code in %j',
    async (text) => {
      expect(await submitCode(text, { listId: 'Trip' })).toEqual(['K7QM4XPD']);
    },
  );

  test('rejects a short code without a request', async () => {
    expect(await submitCode('K7QM')).toEqual([]);
    expect(screen.getByText('A code has 8 letters and digits.')).toBeOnTheScreen();
  });

  test.each([
    ['Invite not valid', createErrorResponse(404, 'invite_not_valid')],
    ['This list is full. Ask its owner to make room.', createErrorResponse(409, 'member_limit')],
    ['Too many tries. Wait a little, then try again.', createErrorResponse(429, 'throttled')],
    ['You’re offline. Connect and try again.', dropConnection],
    ['You’ve joined. The list appears after the next sync.', { listId: 'not-pulled' }],
  ])('shows "%s"', async (expectedText, response) => {
    await submitCode('K7QM4XPD', response);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the code when the Paywall is closed', async () => {
    await submitCode('K7QM4XPD', createErrorResponse(402, 'shared_list_limit'));
    await press('Close');
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM4XPD');
  });
});
