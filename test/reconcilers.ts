import { randomUUID } from 'node:crypto';

import { initializeI18n } from '@/i18n';
import { bindLanguage } from '@/runtime/bindLanguage';
import { openCoreStores } from '@/runtime/coreStores';
import { openDeviceStores, startReconcilers } from '@/runtime/deviceStores';

import { createFakeEnvironment, TEST_NOW } from './environment';
import { seedTree } from './factories';
import { connectStorageServices, createTestStorage } from './storage';
import { createFakeAppState } from '../dev/fakes/appState';
import { createFakeDeviceCalendar } from '../dev/fakes/deviceCalendar';
import { createFakeDeviceLocale } from '../dev/fakes/deviceLocale';
import { createFakeNotifications } from '../dev/fakes/notifications';
import { createFakeScreenReader } from '../dev/fakes/screenReader';
import { createFakeWidget } from '../dev/fakes/widget';

export const getMinutesFromNow = (minutes) => new Date(TEST_NOW.getTime() + minutes * 60_000);

/** Returns the tree literal of a task that is due `minutes` after TEST_NOW. */
export const buildDueTask = (minutes, fields = {}) => ({
  $: { deadline: getMinutesFromNow(minutes).toISOString(), ...fields },
});

export const waitForReconcile = () => jest.advanceTimersByTimeAsync(1000);

/** Runs the stores and the reconcilers, without the UI, on fake timers and with all permissions granted. */
export async function startDevice(tree = {}) {
  jest.useRealTimers();
  const storage = await createTestStorage();
  jest.useFakeTimers({ now: TEST_NOW });
  const environment = createFakeEnvironment();
  const { showPrompt } = environment;
  const services = {
    createId: randomUUID,
    appState: createFakeAppState(environment),
    deviceCalendar: createFakeDeviceCalendar(environment),
    deviceLocale: createFakeDeviceLocale(environment),
    notifications: createFakeNotifications(environment),
    screenReader: createFakeScreenReader(environment),
    widget: createFakeWidget(environment),
  };
  services.notifications.setPermission('granted');
  services.deviceCalendar.setPermission('granted');
  initializeI18n(services.deviceLocale);
  let stopReconcilers;

  const device = {
    ...services,
    showPrompt,
    async restart() {
      await device.writer?.flush();
      stopReconcilers?.();
      const coreStores = await openCoreStores({
        ...services,
        ...connectStorageServices(storage),
      });
      bindLanguage(coreStores);
      Object.assign(device, coreStores, await openDeviceStores(coreStores));
      stopReconcilers = startReconcilers(device);
      await waitForReconcile();
    },
    /** Commits `edit` with `input`, waits for the reconcilers, and returns a function that does the same for Undo. */
    async applyEdit(edit, input) {
      const { undo } = device.taskStore.getState().commitEdit((context) => edit(context, input));
      await waitForReconcile();
      return async () => {
        undo();
        await waitForReconcile();
      };
    },
  };

  await device.restart();
  seedTree(device.taskStore, tree);
  await waitForReconcile();
  return device;
}
