import { createDeadline } from '@/domain/deadline';
import { deleteTask, setTaskDone, updateTask } from '@/domain/edits';
import { getTaskUrl } from '@/domain/links';
import { buildDueTask, startDevice, waitForReconcile } from '@test/reconcilers';

const EVENT = {
  title: 'Paint',
  url: 'stepwell://task/Paint',
  deadline: '2028-07-20T00:00:00.000Z',
  allDay: true,
};

async function setCalendarSync(device, calendarSyncOn) {
  device.settingsStore.getState().updateDeviceSettings({ calendarSyncOn });
  await waitForReconcile();
}

async function startLinkedDevice() {
  const device = await startDevice({
    Home: {
      Kitchen: { Paint: { $: createDeadline(new Date(2028, 6, 20), true) } },
      Unlinked: buildDueTask(60),
    },
  });
  device.calendarLinkStore.getState().updateLink('Paint', { enabled: true });
  await setCalendarSync(device, true);
  return device;
}

test('creates an event only for the linked task, on its all-day date', async () => {
  const { deviceCalendar } = await startLinkedDevice();

  expect(deviceCalendar.getEvents()).toEqual([EVENT]);
});

test.each([
  [
    'enabling the link again',
    (device) => device.calendarLinkStore.getState().updateLink('Paint', { enabled: true }),
  ],
  ['a restart', (device) => device.restart()],
])('writes nothing after %s', async (_, runAction) => {
  const device = await startLinkedDevice();
  const saveEvent = jest.spyOn(device.deviceCalendar, 'saveEvent');

  await runAction(device);
  await waitForReconcile();

  expect(saveEvent).not.toHaveBeenCalled();
});

test('updates the event with the task', async () => {
  const device = await startLinkedDevice();

  await device.applyEdit(updateTask, { taskId: 'Paint', title: 'Paint twice' });

  expect(device.deviceCalendar.getEvents()).toEqual([{ ...EVENT, title: 'Paint twice' }]);
});

test('keeps the event of a completed task', async () => {
  const device = await startLinkedDevice();

  await device.applyEdit(setTaskDone, { taskId: 'Paint', done: true });

  expect(device.deviceCalendar.getEvents()).toEqual([EVENT]);
});

test.each([
  ['deleting an ancestor', deleteTask, { taskId: 'Kitchen' }],
  ['removing the deadline', updateTask, { taskId: 'Paint', deadline: null }],
])('removes the event after %s, and restores it after Undo', async (_, edit, input) => {
  const device = await startLinkedDevice();

  const undoEdit = await device.applyEdit(edit, input);
  expect(device.deviceCalendar.getEvents()).toEqual([]);

  await undoEdit();
  expect(device.deviceCalendar.getEvents()).toEqual([EVENT]);
});

test('removes the event when the task is unlinked', async () => {
  const device = await startLinkedDevice();

  device.calendarLinkStore.getState().updateLink('Paint', { enabled: false });
  await waitForReconcile();

  expect(device.deviceCalendar.getEvents()).toEqual([]);
});

test('has the events only while calendar sync is on', async () => {
  const device = await startLinkedDevice();

  await setCalendarSync(device, false);
  expect(device.deviceCalendar.getEvents()).toEqual([]);

  await setCalendarSync(device, true);
  expect(device.deviceCalendar.getEvents()).toEqual([EVENT]);
});

test('keeps one event, with the new link, after a sign-in merge and a restart', async () => {
  const device = await startLinkedDevice();

  await device.syncStorage.mergeIntoAccount('user');
  const url = getTaskUrl(device.taskStore.getState().newIdsByOldId.get('Paint'));
  await waitForReconcile();
  await device.restart();

  expect(device.deviceCalendar.getEvents()).toEqual([{ ...EVENT, url }]);
});

test('removes events and links at the next start when the app stops right after sign-out', async () => {
  const device = await startLinkedDevice();

  await device.syncStorage.clearAccountData();
  await device.restart();

  expect(device.deviceCalendar.getEvents()).toEqual([]);
  expect(device.calendarLinkStore.getState().linksByTaskId.size).toBe(0);
});

test('turns calendar sync off when the permission is revoked', async () => {
  const device = await startLinkedDevice();

  device.deviceCalendar.setPermission('denied');
  await device.restart();

  expect(device.settingsStore.getState().deviceSettings.calendarSyncOn).toBe(false);
});

describe('a failed write', () => {
  let device;

  beforeEach(async () => {
    device = await startLinkedDevice();
    jest.spyOn(device.deviceCalendar, 'saveEvent').mockRejectedValueOnce(new Error('Provider failure'));
    await device.applyEdit(updateTask, { taskId: 'Paint', title: 'Paint twice' });
  });

  test('is reported', () => {
    expect(device.snackbarStore.getState().entries[0].message).toMatch(/calendar couldn’t be updated/);
  });

  test('is retried on foreground', async () => {
    device.appState.setForeground(true);
    await waitForReconcile();

    expect(device.deviceCalendar.getEvents()[0].title).toBe('Paint twice');
  });
});
