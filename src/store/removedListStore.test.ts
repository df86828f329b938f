import { TEST_USER } from '@test/account';
import { createErrorResponse } from '@test/fakeNetwork';
import { startPremiumDevice } from '@test/premiumDevice';
import { buildListRemovalPull, buildSharedListPull } from '@test/sharing';

const getRemovedTitle = ({ removedListStore }) => removedListStore.getState().removedList?.title;
const removeList = ({ syncStorage }) => syncStorage.applyPullPage(buildListRemovalPull('Trip'));

async function startAsEditor() {
  const device = await startPremiumDevice();
  await device.syncStorage.applyPullPage(buildSharedListPull('Trip', ['Mina', 'Alex']));
  return device;
}

test('reports a joined list that sync removes', async () => {
  const device = await startAsEditor();

  await removeList(device);

  expect(getRemovedTitle(device)).toBe('Trip');
});

test('keeps the report across restarts until it is acknowledged', async () => {
  const device = await startAsEditor();
  await removeList(device);

  await device.restart();
  expect(getRemovedTitle(device)).toBe('Trip');

  device.removedListStore.getState().acknowledgeRemoval('Trip');
  await device.restart();
  expect(getRemovedTitle(device)).toBeUndefined();
});

test('never reports a list that the user leaves', async () => {
  const device = await startAsEditor();
  const listener = jest.fn();
  device.removedListStore.subscribe(listener);
  device.network.setRoute('DELETE /lists/:id/members/:userId', null);
  device.network.setRoute('GET /sync/pull', buildListRemovalPull('Trip'));

  await device.sharingStore.getState().leaveList('Trip', TEST_USER.id);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a removal that follows a failed attempt to leave', async () => {
  const device = await startAsEditor();
  device.network.setRoute('DELETE /lists/:id/members/:userId', createErrorResponse(500));
  await device.sharingStore.getState().leaveList('Trip', TEST_USER.id);

  await removeList(device);

  expect(getRemovedTitle(device)).toBe('Trip');
});

test('reports nothing at sign-out', async () => {
  const device = await startAsEditor();

  await device.accountStore.getState().signOut();

  expect(getRemovedTitle(device)).toBeUndefined();
});
