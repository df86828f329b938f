import { createStore } from 'zustand/vanilla';

import { TEST_USER } from '@test/account';
import { flushPromises } from '@test/accountDevice';

import { startPushRegistration } from './pushRegistration';

async function startRegistration({ user, permission, pushGateway = { register: jest.fn() } }) {
  jest.useFakeTimers();
  const notifications = { getPushToken: jest.fn(async () => 'push-token') };
  const accountStore = createStore(() => ({ user }));
  const notificationPermissionStore = createStore(() => ({ permission }));
  startPushRegistration({
    services: { notifications, pushGateway },
    accountStore,
    notificationPermissionStore,
  });
  await flushPromises();
  return { accountStore, notificationPermissionStore, notifications, pushGateway };
}

test('registers once after sign-in', async () => {
  const { accountStore, pushGateway } = await startRegistration({ user: null, permission: 'granted' });

  accountStore.setState({ user: TEST_USER });
  accountStore.setState({ signInProgress: null });
  await flushPromises();

  expect(pushGateway.register.mock.calls).toEqual([['push-token']]);
});

test('registers when a signed-in user allows notifications', async () => {
  const { notificationPermissionStore, pushGateway } = await startRegistration({
    user: TEST_USER,
    permission: 'undetermined',
  });

  notificationPermissionStore.setState({ permission: 'granted' });
  await flushPromises();

  expect(pushGateway.register).toHaveBeenCalledWith('push-token');
});

test.each([
  ['a user', { user: null, permission: 'granted' }],
  ['the permission', { user: TEST_USER, permission: 'denied' }],
  ['a gateway', { user: TEST_USER, permission: 'granted', pushGateway: null }],
])('requests no token without %s', async (_, options) => {
  const { notifications } = await startRegistration(options);

  expect(notifications.getPushToken).not.toHaveBeenCalled();
});
