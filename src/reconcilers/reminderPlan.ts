import type { StoredReminder } from '@/db/reminderRepository';
import { getReminderDate } from '@/domain/deadline';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskReminder, TaskTree } from '@/domain/tree/types';
import type { Task } from '@/domain/types';

// iOS keeps no more pending notifications than this.
const MAX_SCHEDULED_COUNT = 64;

export interface ExpectedReminder extends TaskReminder {
  parentTitle: string;
  fingerprint: string;
}

/** Returns the soonest reminders after `now`. */
export function getExpectedReminders(tree: TaskTree, now: Date, formatKey: string): ExpectedReminder[] {
  return tree.getNextReminders(MAX_SCHEDULED_COUNT, now).map(({ task, fireAt }) => {
    const parent = tree.getNode(tree.getTaskNode(task.id)?.parentNodeId ?? task.listId);
    const parentTitle = parent ? getNodeTitle(parent) : '';
    const fingerprint = [
      fireAt.getTime(),
      task.title,
      parentTitle,
      task.deadline,
      task.allDay,
      formatKey,
    ].join('\n');
    return { task, fireAt, parentTitle, fingerprint };
  });
}

export function findOpenTask(tree: TaskTree, taskId: string): Task | undefined {
  const task = tree.getTask(taskId);
  return task && !task.done && !tree.isDeleted(taskId) ? task : undefined;
}

/** True for a reminder that is due and still valid. Android can deliver an alarm late, so it must stay scheduled. */
export function isAwaitingDelivery(tree: TaskTree, stored: StoredReminder, now: Date): boolean {
  const task = findOpenTask(tree, stored.taskId);
  const fireAt = task && getReminderDate(task);
  return fireAt ? fireAt <= now && fireAt.toISOString() === stored.fireAt : false;
}
