import { seedTree } from '@test/factories';
import { createTestServices } from '@test/renderApp';
import { connectStorageServices } from '@test/storage';

import { registerBackgroundTasks } from './registerBackgroundTasks';

const REMINDER = { $: { deadline: '2027-12-20T09:00:00.000Z', reminderOffsetMin: 0 } };

/** Stores two tasks, then starts a new process that mounts no UI. */
async function startHeadlessProcess(settings = {}) {
  const { services, storage } = await createTestServices();
  const { taskStore, settingsStore, writer } = await storage.openStores();
  seedTree(taskStore, { Home: { Paint: REMINDER, Sand: REMINDER } });
  settingsStore.getState().updateSettings(settings);
  await writer.flush();

  jest.useFakeTimers({ now: new Date(2027, 11, 15) });
  services.notifications.setPermission('granted');
  registerBackgroundTasks({ ...services, ...connectStorageServices(storage) });
  return { services, storage };
}

test('the Complete action stores the task before the process can end', async () => {
  const { services, storage } = await startHeadlessProcess();

  await services.notifications.sendResponse('Paint', 'Complete');

  const { taskStore } = await storage.openStores();
  expect(taskStore.getState().tree.getTask('Paint').done).toBe(true);
});

test('the Complete action updates the widget', async () => {
  const { services } = await startHeadlessProcess();

  await services.notifications.sendResponse('Paint', 'Complete');

  expect(services.widget.getTimeline()[0].content.rows).toMatchObject([{ title: 'Sand' }]);
});

test('the periodic task schedules the stored reminders', async () => {
  const { services } = await startHeadlessProcess();

  await services.backgroundTasks.runPeriodicTask();

  expect(await services.notifications.getScheduledTaskIds()).toEqual(['Paint', 'Sand']);
});

test('the periodic task uses the stored language', async () => {
  const { services } = await startHeadlessProcess({ language: 'ar' });

  await services.backgroundTasks.runPeriodicTask();

  expect(services.widget.getTimeline()[0].content.isRtl).toBe(true);
});
