import { TEST_USER } from '@test/account';
import { seedTree } from '@test/factories';
import { createErrorResponse } from '@test/fakeNetwork';
import { buildEntitlement } from '@test/premium';
import { startPremiumDevice } from '@test/premiumDevice';

const INVITE = { code: 'K7QM4XPD', expiresAt: '2027-12-22T00:00:00Z' };

test('pushes a new list before it creates the invite', async () => {
  const { network, taskStore, sharingStore } = await startPremiumDevice();
  network.setRoute('POST /lists/:id/invites', INVITE);
  seedTree(taskStore, { Trip: {} });

  await sharingStore.getState().createInvite('Trip');

  const listRequests = network.getRequests().filter((request) => JSON.stringify(request).includes('Trip'));
  expect(listRequests.map(({ route }) => route)).toEqual(['POST /sync/push', 'POST /lists/Trip/invites']);
});

test('corrects a cached entitlement when the server enforces the limit', async () => {
  const device = await startPremiumDevice(buildEntitlement());
  device.network.setRoute('GET /entitlement', buildEntitlement({ premium: false, status: 'refunded' }));
  device.network.setRoute('POST /invites/join', createErrorResponse(402, 'shared_list_limit'));

  await device.sharingStore.getState().joinList(INVITE.code);

  expect(device.isPremium()).toBe(false);
});

test('treats the removal of a member who has already left as a success', async () => {
  const { network, sharingStore } = await startPremiumDevice();
  network.setRoute('DELETE /lists/:id/members/:userId', createErrorResponse(404, 'not_found'));

  const { error } = await sharingStore.getState().removeMember('Trip', 'user-mina');

  expect(error).toBeUndefined();
});

test('does not leave a list while edits cannot be pushed', async () => {
  const { network, taskStore, sharingStore } = await startPremiumDevice();
  network.setRoute('POST /sync/push', createErrorResponse(429, 'throttled'));
  seedTree(taskStore, { Trip: { Pack: {} } });

  const { error } = await sharingStore.getState().leaveList('Trip', TEST_USER.id);

  expect(error).toBe('failed');
  expect(network.getRequests('DELETE /lists/:id/members/:userId')).toEqual([]);
});

test('does not offer a blocked invite code to the next account', async () => {
  const device = await startPremiumDevice();
  device.network.setRoute('POST /invites/join', createErrorResponse(402, 'shared_list_limit'));
  await device.sharingStore.getState().joinList(INVITE.code);

  await device.switchAccount('test-sam');

  expect(device.sharingStore.getState().blockedInviteCode).toBeNull();
});
