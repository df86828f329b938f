import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { appendToGroup, splitIntoChunks } from './arrays';
import { getDeadlineDate, MAX_DEADLINE_YEAR, MIN_DEADLINE_YEAR } from './deadline';
import type { TaskTree } from './tree/types';

/** Returns the whole weeks that cover `month`, so the first and last can have days of the adjacent months. */
export function getMonthWeeks(month: Date, weekStartsOn: Day): Date[][] {
  const days = eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), { weekStartsOn }),
    end: endOfWeek(endOfMonth(month), { weekStartsOn }),
  });
  return splitIntoChunks(days, daysInWeek);
}

/** Returns the ids of the open tasks that are due in `month`, by day of the month, in deadline order. */
export function getTaskIdsByDay(tree: TaskTree, month: Date): ReadonlyMap<number, readonly string[]> {
  const start = startOfMonth(month);
  const taskIdsByDay = new Map<number, string[]>();
  for (const task of tree.getOpenTasksByDeadline({ start, end: startOfMonth(addMonths(start, 1)) })) {
    appendToGroup(taskIdsByDay, getDeadlineDate(task).getDate(), task.id);
  }
  return taskIdsByDay;
}

/**
 * Returns the day to select `monthOffset` months from `date`: `today` in its month, otherwise the first.
 * Returns null outside the years that a deadline can have.
 */
export function getAdjacentMonthDay(date: Date, monthOffset: number, today: Date): Date | null {
  const firstDay = startOfMonth(addMonths(date, monthOffset));
  const year = firstDay.getFullYear();
  if (year < MIN_DEADLINE_YEAR || year > MAX_DEADLINE_YEAR) return null;
  return isSameMonth(firstDay, today) ? today : firstDay;
}
