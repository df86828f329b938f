import type { Notifications, ReminderNotification } from '@/services/notifications';

import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakeFactory } from './types';

// `setTimeout` fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface FakeNotifications extends Notifications, FakePermission {
  /** The pending notifications, soonest first. */
  getScheduledReminders(): ReminderNotification[];
  /** Acts on the task's notification, as the user would. */
  sendResponse(taskId: string, action: 'Open' | 'Complete'): Promise<void>;
}

interface PendingReminder {
  reminder: ReminderNotification;
  timeout: ReturnType<typeof setTimeout>;
}

/** Shows each reminder as a prompt at its `fireAt`. */
export const createFakeNotifications: FakeFactory<FakeNotifications> = (environment) => {
  const pendingByTaskId = new Map<string, PendingReminder>();
  const presentedTaskIds = new Set<string>();
  const openEmitter = createEmitter<string>();
  let completeHandler: Parameters<Notifications['setCompleteHandler']>[0] | undefined;

  function removePending(taskId: string): void {
    clearTimeout(pendingByTaskId.get(taskId)?.timeout);
    pendingByTaskId.delete(taskId);
  }

  async function sendResponse(taskId: string, action: 'Open' | 'Complete'): Promise<void> {
    if (action === 'Complete') return completeHandler?.(taskId);
    presentedTaskIds.delete(taskId);
    openEmitter.emit(taskId);
  }

  async function presentReminder({ taskId, title, body }: ReminderNotification): Promise<void> {
    removePending(taskId);
    presentedTaskIds.add(taskId);
    const choice = await environment.showPrompt({
      title,
      message: body,
      choices: ['Ignore', 'Open', 'Complete'],
    });
    if (choice !== 'Ignore') await sendResponse(taskId, choice);
  }

  return {
    ...createFakePermission(environment, 'notifications'),
    sendResponse,
    getScheduledReminders: () =>
      [...pendingByTaskId.values()]
        .map(({ reminder }) => reminder)
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime()),
    getPushToken: () => Promise.resolve('fake-push-token'),
    setLabels: () => Promise.resolve(),
    scheduleReminder(reminder) {
      removePending(reminder.taskId);
      const delayMs = Math.min(reminder.fireAt.getTime() - Date.now(), MAX_TIMEOUT_MS);
      const timeout = setTimeout(() => void presentReminder(reminder), delayMs);
      pendingByTaskId.set(reminder.taskId, { reminder, timeout });
      return Promise.resolve(reminder.taskId);
    },
    cancelReminder: (taskId) => Promise.resolve(removePending(taskId)),
    dismissReminder: (taskId) => Promise.resolve(void presentedTaskIds.delete(taskId)),
    getScheduledTaskIds: () => Promise.resolve([...pendingByTaskId.keys()]),
    getPresentedTaskIds: () => Promise.resolve([...presentedTaskIds]),
    subscribeToOpen: openEmitter.subscribe,
    setCompleteHandler(handler) {
      completeHandler = handler;
    },
  };
};
