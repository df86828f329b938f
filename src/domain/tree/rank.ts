import { getDueTimeMs, hasDeadline } from '@/domain/deadline';
import { PRIORITIES, type Priority, type Task } from '@/domain/types';

const UNDATED_TIME_MS = Date.UTC(9999, 0);

function combineRank(timeMs: number, priority: Priority): number {
  return timeMs * PRIORITIES.length - PRIORITIES.indexOf(priority);
}

/**
 * Returns a number that sorts open tasks by deadline, undated last, then by priority; Infinity for a done task.
 * It does not depend on the time zone, so the rank of an all-day task is comparable only with others of its kind.
 */
export function getRank(task: Task): number {
  if (task.done) return Infinity;
  return combineRank(task.deadline === null ? UNDATED_TIME_MS : Date.parse(task.deadline), task.priority);
}

/** Sorts by deadline in the current time zone, undated last, then by priority. */
export function sortByDeadline<Row extends Task>(tasks: readonly Row[]): Row[] {
  return tasks
    .map((task) => ({
      task,
      rank: combineRank(hasDeadline(task) ? getDueTimeMs(task) : UNDATED_TIME_MS, task.priority),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ task }) => task);
}

/** Compares by (`sortKey`, `id`) in byte order, which is the order of siblings. */
export function compareSortKeys(first: Task, second: Task): number {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
