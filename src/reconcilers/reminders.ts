import { t } from 'i18next';

import { reminderTable, type StoredReminder } from '@/db/reminderRepository';
import type { Formatter } from '@/i18n/formatter';
import { shortenTitle } from '@/i18n/shortenTitle';
import { formatDeadline } from '@/i18n/taskText';
import type { Services } from '@/services/types';
import type { DataStores } from '@/store/openDataStores';
import type { PermissionStore } from '@/store/permissionStore';

import { getFormatContext } from './getFormatContext';
import {
  type ExpectedReminder,
  findOpenTask,
  getExpectedReminders,
  isAwaitingDelivery,
} from './reminderPlan';

interface ReminderDependencies extends DataStores {
  services: Pick<Services, 'notifications' | 'deviceLocale'>;
  notificationPermissionStore: PermissionStore;
}

/** Returns the function that makes the device's notifications match the tasks. */
export async function openReminderReconciler({
  services: { notifications, deviceLocale },
  notificationPermissionStore,
  taskStore,
  database,
  writer,
}: ReminderDependencies): Promise<() => Promise<void>> {
  const storedByTaskId = new Map((await reminderTable.readAll(database)).map((row) => [row.taskId, row]));
  // A force stop on Android drops the alarms but still lists them, so each process schedules all of them once.
  let hasScheduledAll = false;

  async function scheduleReminder(reminder: ExpectedReminder, formatter: Formatter): Promise<void> {
    const { task, fireAt, parentTitle, fingerprint } = reminder;
    const body = t('reminder.notificationBody', {
      parent: shortenTitle(parentTitle),
      deadline: formatDeadline(task, fireAt, formatter),
    });
    const notificationId = await notifications.scheduleReminder({
      taskId: task.id,
      title: task.title,
      body,
      fireAt,
    });
    const row: StoredReminder = {
      taskId: task.id,
      notificationId,
      fireAt: fireAt.toISOString(),
      fingerprint,
    };
    storedByTaskId.set(task.id, row);
    writer.enqueue({ transaction: () => reminderTable.upsert(database, [row]) });
  }

  async function cancelReminder(taskId: string): Promise<void> {
    await notifications.cancelReminder(taskId);
    storedByTaskId.delete(taskId);
    writer.enqueue({ transaction: () => reminderTable.deleteWhereIn(database, 'taskId', [taskId]) });
  }

  return async function reconcileReminders() {
    const isAllowed = await notificationPermissionStore.getState().refreshPermission();
    const scheduledIds = new Set(await notifications.getScheduledTaskIds());
    const { tree } = taskStore.getState();
    const { formatter, formatKey } = getFormatContext(deviceLocale);
    const now = new Date();
    const expectedReminders = isAllowed ? getExpectedReminders(tree, now, formatKey) : [];
    const expectedIds = new Set(expectedReminders.map(({ task }) => task.id));

    for (const taskId of new Set([...scheduledIds, ...storedByTaskId.keys()])) {
      if (expectedIds.has(taskId)) continue;
      const stored = storedByTaskId.get(taskId);
      const isLate = stored && scheduledIds.has(taskId) && isAwaitingDelivery(tree, stored, now);
      if (!isLate) await cancelReminder(taskId);
    }

    for (const taskId of await notifications.getPresentedTaskIds()) {
      if (!findOpenTask(tree, taskId)) await notifications.dismissReminder(taskId);
    }

    const changedReminders = expectedReminders.filter(
      ({ task, fingerprint }) =>
        !hasScheduledAll ||
        !scheduledIds.has(task.id) ||
        storedByTaskId.get(task.id)?.fingerprint !== fingerprint,
    );
    if (changedReminders.length === 0) return;
    await notifications.setLabels({
      channelName: t('reminder.channelName'),
      completeAction: t('reminder.completeAction'),
    });
    for (const reminder of changedReminders) await scheduleReminder(reminder, formatter);
    hasScheduledAll = true;
  };
}
