import { createDeadline } from '@/domain/deadline';
import { deleteList, deleteTask, setTaskDone, updateTask } from '@/domain/edits';
import { buildPullPage, buildRows } from '@test/factories';
import { buildDueTask, getMinutesFromNow, startDevice, waitForReconcile } from '@test/reconcilers';

const TREE = { Home: { Kitchen: { Paint: buildDueTask(60, { reminderOffsetMin: 5 }) } } };

const getFireTimes = (device) => device.notifications.getScheduledReminders().map(({ fireAt }) => fireAt);

test('schedules a reminder at the deadline minus the offset, and names the parent', async () => {
  const { notifications } = await startDevice(TREE);

  expect(notifications.getScheduledReminders()).toEqual([
    { taskId: 'Paint', title: 'Paint', body: 'Kitchen · Due: Today 13:00', fireAt: getMinutesFromNow(55) },
  ]);
});

test.each([
  ['a timed deadline', createDeadline(new Date(2028, 6, 20, 9), false)],
  ['an all-day deadline', createDeadline(new Date(2028, 6, 20), true)],
])('fires at 09:00 on a summer day for %s set in winter', async (_, deadline) => {
  const device = await startDevice({ Home: { Paint: { $: { ...deadline, reminderOffsetMin: 0 } } } });

  expect(getFireTimes(device)).toEqual([new Date(2028, 6, 20, 9)]);
});

test('reschedules after the offset is edited', async () => {
  const device = await startDevice(TREE);

  await device.applyEdit(updateTask, { taskId: 'Paint', reminderOffsetMin: 30 });

  expect(getFireTimes(device)).toEqual([getMinutesFromNow(30)]);
});

test('updates the text after the parent is renamed', async () => {
  const device = await startDevice(TREE);

  await device.applyEdit(updateTask, { taskId: 'Kitchen', title: 'Hall' });

  expect(device.notifications.getScheduledReminders()[0].body).toBe('Hall · Due: Today 13:00');
});

test('does not reschedule after an unrelated edit', async () => {
  const device = await startDevice(TREE);
  const scheduleReminder = jest.spyOn(device.notifications, 'scheduleReminder');

  await device.applyEdit(updateTask, { taskId: 'Paint', priority: 'high' });

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test.each([
  ['completing the task', setTaskDone, { taskId: 'Paint', done: true }],
  ['deleting an ancestor', deleteTask, { taskId: 'Kitchen' }],
  ['deleting the list', deleteList, { listId: 'Home' }],
  ['moving the reminder into the past', updateTask, { taskId: 'Paint', reminderOffsetMin: 120 }],
])('cancels after %s, and schedules again after Undo', async (_, edit, input) => {
  const device = await startDevice(TREE);

  const undoEdit = await device.applyEdit(edit, input);
  expect(getFireTimes(device)).toEqual([]);

  await undoEdit();
  expect(getFireTimes(device)).toEqual([getMinutesFromNow(55)]);
});

test('schedules the soonest 64 of 109 reminders, and the rest on a later foreground', async () => {
  const tasks = Array.from({ length: 109 }, (_, index) => [
    `Task ${index}`,
    buildDueTask(109 - index, { reminderOffsetMin: 0 }),
  ]);
  const device = await startDevice({ Home: Object.fromEntries(tasks) });
  expect(getFireTimes(device)).toHaveLength(64);
  expect(getFireTimes(device).at(-1)).toEqual(getMinutesFromNow(64));

  await jest.advanceTimersByTimeAsync(50 * 60_000);
  device.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(60 * 60_000);

  expect(device.showPrompt).toHaveBeenCalledTimes(109);
});

test('cancels after a pull shows that another device completed the task', async () => {
  const device = await startDevice();
  const rows = buildRows(TREE);
  await device.syncStorage.mergeIntoAccount('user');
  await device.syncStorage.applyPullPage(buildPullPage(rows));
  await waitForReconcile();
  expect(getFireTimes(device)).toHaveLength(1);

  await device.syncStorage.applyPullPage(buildPullPage({ tasks: [{ ...rows.tasks.at(-1), done: true }] }));
  await waitForReconcile();

  expect(getFireTimes(device)).toEqual([]);
});

test('keeps one reminder, under the new task id, after a sign-in merge', async () => {
  const device = await startDevice(TREE);

  await device.syncStorage.mergeIntoAccount('user');
  await waitForReconcile();

  expect(await device.notifications.getScheduledTaskIds()).toEqual([
    device.taskStore.getState().newIdsByOldId.get('Paint'),
  ]);
});

test('cancels all reminders at sign-out', async () => {
  const device = await startDevice(TREE);

  await device.syncStorage.clearAccountData();
  await waitForReconcile();

  expect(getFireTimes(device)).toEqual([]);
});

test('dismisses a fired reminder when its task is completed', async () => {
  const device = await startDevice(TREE);
  await jest.advanceTimersByTimeAsync(56 * 60_000);
  await device.reconcileLoop.runNow();
  expect(await device.notifications.getPresentedTaskIds()).toEqual(['Paint']);

  await device.applyEdit(setTaskDone, { taskId: 'Paint', done: true });

  expect(await device.notifications.getPresentedTaskIds()).toEqual([]);
});

test('keeps a due reminder that the system has not delivered yet', async () => {
  const device = await startDevice(TREE);
  jest.setSystemTime(getMinutesFromNow(56));

  await device.restart();

  expect(getFireTimes(device)).toEqual([getMinutesFromNow(55)]);
});

test('reschedules on foreground after the time zone changed', async () => {
  const device = await startDevice(TREE);
  const scheduleReminder = jest.spyOn(device.notifications, 'scheduleReminder');
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);

  device.appState.setForeground(true);
  await waitForReconcile();
  getTimezoneOffset.mockRestore();

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});

test('schedules on foreground once notifications are allowed in the system settings', async () => {
  const device = await startDevice(TREE);
  device.notifications.setPermission('denied');
  await device.restart();
  expect(getFireTimes(device)).toEqual([]);

  device.notifications.setPermission('granted');
  device.appState.setForeground(true);
  await waitForReconcile();

  expect(getFireTimes(device)).toHaveLength(1);
});
