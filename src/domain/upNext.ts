import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { DatedTask, TaskTree } from './tree/types';

const UPCOMING_DAY_COUNT = 7;

export const UP_NEXT_SECTIONS = ['overdue', 'today', 'upcoming'] as const;
export type UpNextSection = (typeof UP_NEXT_SECTIONS)[number];

/** Returns the open tasks of `section` in all lists, by deadline and then by priority. */
export function getUpNextTasks(tree: TaskTree, section: UpNextSection, now: Date): DatedTask[] {
  const tomorrow = startOfDay(addDays(now, 1));
  const ranges = {
    overdue: { end: now },
    today: { start: now, end: tomorrow },
    upcoming: { start: tomorrow, end: addDays(tomorrow, UPCOMING_DAY_COUNT) },
  };
  return tree.getOpenTasksByDeadline(ranges[section]);
}
