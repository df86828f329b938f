import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { Task, Timestamp } from './types';

export const MIN_DEADLINE_YEAR = 2000;
export const MAX_DEADLINE_YEAR = 2100;

const ALL_DAY_REMINDER_HOUR = 9;

export type DeadlineError = 'deadline_out_of_range';
export type DeadlineFields = Pick<Task, 'deadline' | 'allDay'>;

/** Deadline fields that are set. */
export interface Deadline {
  deadline: Timestamp;
  allDay: boolean;
}

export function hasDeadline<Fields extends DeadlineFields>(fields: Fields): fields is Fields & Deadline {
  return fields.deadline !== null;
}

/** Creates a deadline at the instant `date` or, if `allDay` is true, on its local calendar day. */
export function createDeadline(date: Date, allDay: boolean): Deadline {
  const instant = allDay ? new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())) : date;
  return { deadline: instant.toISOString(), allDay };
}

/** Returns the deadline as a local date. An all-day deadline gives the start of its day. */
export function getDeadlineDate({ deadline, allDay }: Deadline): Date {
  const instant = new Date(deadline);
  return allDay ? new Date(instant.getUTCFullYear(), instant.getUTCMonth(), instant.getUTCDate()) : instant;
}

/** Returns the last epoch millisecond at which the deadline is met. An all-day deadline lasts its whole day. */
export function getDueTimeMs(deadline: Deadline): number {
  const date = getDeadlineDate(deadline);
  return deadline.allDay ? date.setHours(23, 59, 59, 999) : date.getTime();
}

/** Returns the local calendar day of `date` as `yyyy-MM-dd`. */
export function getDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function isOverdue(task: DeadlineFields & { done?: boolean }, now: Date): boolean {
  return !task.done && hasDeadline(task) && getDueTimeMs(task) < now.getTime();
}

export function validateDeadline(fields: DeadlineFields): DeadlineError | null {
  if (!hasDeadline(fields)) return null;
  const year = getDeadlineDate(fields).getFullYear();
  return year >= MIN_DEADLINE_YEAR && year <= MAX_DEADLINE_YEAR ? null : 'deadline_out_of_range';
}

/** Returns when the reminder fires, or null without one. All-day deadlines count back from 09:00 local time. */
export function getReminderDate(task: DeadlineFields & Pick<Task, 'reminderOffsetMin'>): Date | null {
  if (!hasDeadline(task) || task.reminderOffsetMin === null) return null;
  const date = getDeadlineDate(task);
  if (task.allDay) date.setHours(ALL_DAY_REMINDER_HOUR);
  return new Date(date.getTime() - task.reminderOffsetMin * millisecondsInMinute);
}
