import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { signInTestUser, TEST_USER } from '@test/account';
import { buildPullResponse, createPushRoute } from '@test/defaultRoutes';
import { buildList, seedTree } from '@test/factories';
import { createErrorResponse, expireSession } from '@test/fakeNetwork';
import { finishTransitions, press, renderApp } from '@test/renderApp';
import { queryRow } from '@test/rows';

const renderSignedInApp = () => renderApp({ tree: { Home: {} }, prepareRuntime: signInTestUser });

async function openAccountScreen() {
  await press('Settings');
  await press(/^Account, /);
}

async function runAndSettle(action) {
  await act(async () => action());
  await finishTransitions();
}

async function addTwoRowsOffline(runtime) {
  await runAndSettle(() => runtime.services.network.setConnected(false));
  await runAndSettle(() => seedTree(runtime.taskStore, { Garden: { Weed: {} } }));
}

test('a local user can sign in, and then sees the account and its last sync', async () => {
  await renderApp();
  await openAccountScreen();

  await press('Continue with Apple');

  for (const text of ['Alex', 'alex@example.com', 'Signed in with Apple', 'Just now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('offline, Settings shows the pill and the number of unsent changes', async () => {
  const { runtime } = await renderSignedInApp();
  await addTwoRowsOffline(runtime);

  await press('Settings');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('2 changes waiting to sync')).toBeOnTheScreen();
});

test('pull to refresh syncs', async () => {
  const { services } = await renderSignedInApp();
  services.network.setRoute('GET /sync/pull', buildPullResponse({ lists: [buildList({ title: 'Garden' })] }));

  await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(queryRow('Garden')).toBeOnTheScreen();
});

test('a rejected change shows a message', async () => {
  const { runtime, services } = await renderSignedInApp();
  services.network.setRoute('POST /sync/push', createPushRoute('invalid'));

  await runAndSettle(() => seedTree(runtime.taskStore, { Garden: {} }));

  expect(screen.getByText('A change to “Garden” couldn’t be synced.')).toBeOnTheScreen();
});

test('an expired session shows a message and a pill that leads to sign-in', async () => {
  const { runtime } = await renderSignedInApp();
  await runAndSettle(() => expireSession(runtime));
  expect(screen.getByText(/^You’ve been signed out\./)).toBeOnTheScreen();

  await press('Not syncing');
  await press('Continue with Google');

  expect(screen.getByText('Signed in with Google')).toBeOnTheScreen();
});

test('signing in to another account asks about the lists on the device', async () => {
  const { runtime, showPrompt } = await renderSignedInApp();
  await runAndSettle(() => expireSession(runtime));
  showPrompt.mockResolvedValueOnce('Sam');
  await press('Not syncing');
  await press('Continue with Google');

  await press('Remove from this phone');

  expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
  expect(runtime.taskStore.getState().tree.getListIds()).toEqual([]);
});

describe('signing out', () => {
  test('warns with the number of unsent changes', async () => {
    const { runtime } = await renderSignedInApp();
    await addTwoRowsOffline(runtime);
    await openAccountScreen();

    await press('Sign out');

    expect(screen.getByText(/^2 changes haven’t reached your account/)).toBeOnTheScreen();
  });

  test('pushes first, also during a backoff', async () => {
    const { runtime, services } = await renderSignedInApp();
    await openAccountScreen();
    services.network.setRoute('POST /sync/push', createErrorResponse(500));
    await runAndSettle(() => seedTree(runtime.taskStore, { Garden: {} }));
    services.network.restoreRoute('POST /sync/push');

    await press('Sign out');

    expect(screen.getByText(/^Your lists stay in your account/)).toBeOnTheScreen();
  });

  test('clears quick add drafts', async () => {
    const { runtime } = await renderSignedInApp();
    await openAccountScreen();
    runtime.draftsByNodeId.set('list', 'Private draft');
    await press('Sign out');

    await press('Sign out');

    expect(runtime.draftsByNodeId.size).toBe(0);
  });

  test('clears earlier snackbar messages', async () => {
    const { runtime } = await renderSignedInApp();
    await openAccountScreen();
    await runAndSettle(() => runtime.snackbarStore.getState().showMessage('Deleted “Private”'));
    await press('Sign out');

    await press('Sign out');

    expect(runtime.snackbarStore.getState().entries).toMatchObject([{ message: 'Signed out' }]);
  });
});

describe('deleting the account', () => {
  test('says what happens to owned and joined shared lists', async () => {
    const lists = [
      buildList({ id: 'owned', shared: true, ownerId: TEST_USER.id }),
      buildList({ id: 'joined', shared: true, ownerId: 'user-sam' }),
    ];
    await renderApp({
      prepareServices: ({ network }) => network.setRoute('GET /sync/pull', buildPullResponse({ lists })),
      prepareRuntime: signInTestUser,
    });
    await openAccountScreen();

    await press('Delete account');

    expect(screen.getByText(/^1 list that you share is deleted for its members/)).toBeOnTheScreen();
    expect(screen.getByText(/^You leave 1 shared list/)).toBeOnTheScreen();
  });

  test.each([
    ['Your account was deleted', 0, null],
    [/couldn’t be deleted/, 1, createErrorResponse(500)],
  ])('ends with "%s" and %i lists', async (expectedMessage, expectedListCount, response) => {
    const { runtime, services } = await renderSignedInApp();
    services.network.setRoute('DELETE /account', response);
    await openAccountScreen();
    await press('Delete account');

    await press('Delete for good');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(runtime.taskStore.getState().tree.getListIds()).toHaveLength(expectedListCount);
  });
});
