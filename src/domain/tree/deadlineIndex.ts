import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getDueTimeMs, getReminderDate, hasDeadline } from '@/domain/deadline';
import type { Task } from '@/domain/types';

import { compareSortKeys, sortByDeadline } from './rank';
import type { DatedTask, TaskReminder, TaskTree } from './types';

// Tasks are indexed by UTC day, so the index stays valid when the time zone changes. The local time of an all-day
// task is at most this many days from its bucket.
const TIME_ZONE_MARGIN_DAYS = 1;

/** Tasks by id, by number of days since the epoch. */
type DayBuckets = Map<number, Map<string, DatedTask>>;

interface DeadlineIndex extends Pick<TaskTree, 'getOpenTasksByDeadline' | 'getNextReminders'> {
  replaceTask(previous: Task | undefined, next: Task | undefined): void;
}

function getUtcDay(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInDay);
}

function addToBucket(buckets: DayBuckets, day: number, task: DatedTask): void {
  buckets.set(day, (buckets.get(day) ?? new Map<string, DatedTask>()).set(task.id, task));
}

function removeFromBucket(buckets: DayBuckets, day: number, task: DatedTask): void {
  const bucket = buckets.get(day);
  bucket?.delete(task.id);
  if (bucket?.size === 0) buckets.delete(day);
}

/** Returns, in ascending order, the days whose buckets can hold a local time from `startMs` to `endMs`. */
function findDays(buckets: DayBuckets, startMs: number, endMs: number): number[] {
  const firstDay = getUtcDay(startMs) - TIME_ZONE_MARGIN_DAYS;
  const lastDay = getUtcDay(endMs) + TIME_ZONE_MARGIN_DAYS;
  return [...buckets.keys()]
    .filter((day) => day >= firstDay && day <= lastDay)
    .sort((first, second) => first - second);
}

/** Indexes open tasks by deadline and by reminder time. Reads leave out the tasks for which `isDeleted` is true. */
export function createDeadlineIndex(isDeleted: (id: string) => boolean): DeadlineIndex {
  const deadlineBuckets: DayBuckets = new Map();
  const reminderBuckets: DayBuckets = new Map();

  function updateBuckets(task: Task | undefined, updateBucket: typeof addToBucket): void {
    if (!task || task.done || !hasDeadline(task)) return;
    const deadlineMs = Date.parse(task.deadline);
    updateBucket(deadlineBuckets, getUtcDay(deadlineMs), task);
    if (task.reminderOffsetMin === null) return;
    updateBucket(
      reminderBuckets,
      getUtcDay(deadlineMs - task.reminderOffsetMin * millisecondsInMinute),
      task,
    );
  }

  function readBucket(buckets: DayBuckets, day: number): DatedTask[] {
    // Sorted, so that the order of tasks with equal times does not depend on the order of edits.
    return [...(buckets.get(day)?.values() ?? [])]
      .filter((task) => !isDeleted(task.id))
      .sort(compareSortKeys);
  }

  return {
    replaceTask(previous, next) {
      updateBuckets(previous, removeFromBucket);
      updateBuckets(next, addToBucket);
    },

    getOpenTasksByDeadline({ start, end }) {
      const startMs = start?.getTime() ?? -Infinity;
      const endMs = end.getTime();
      const tasks = findDays(deadlineBuckets, startMs, endMs)
        .flatMap((day) => readBucket(deadlineBuckets, day))
        .filter((task) => {
          const dueTimeMs = getDueTimeMs(task);
          return dueTimeMs >= startMs && dueTimeMs < endMs;
        });
      return sortByDeadline(tasks);
    },

    getNextReminders(count, now) {
      const reminders: TaskReminder[] = [];
      let lastDay = Infinity;
      for (const day of findDays(reminderBuckets, now.getTime(), Infinity)) {
        if (day > lastDay) break;
        for (const task of readBucket(reminderBuckets, day)) {
          const fireAt = getReminderDate(task);
          if (fireAt && fireAt.getTime() > now.getTime()) reminders.push({ task, fireAt });
        }
        if (reminders.length >= count) lastDay = Math.min(lastDay, day + TIME_ZONE_MARGIN_DAYS);
      }
      return reminders
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
        .slice(0, count);
    },
  };
}
