import { set } from 'date-fns/set';

import { createDeadline, type Deadline, getDeadlineDate } from '@/domain/deadline';

function combineDayAndTime(day: Date, time: Date): Deadline {
  return createDeadline(
    set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }),
    false,
  );
}

/** Returns a deadline on the local date of `day`, with the time of `deadline` if it has one. */
export function replaceDay(deadline: Deadline | null, day: Date): Deadline {
  return deadline && !deadline.allDay
    ? combineDayAndTime(day, getDeadlineDate(deadline))
    : createDeadline(day, true);
}

/** Returns a deadline on the date of `deadline`, at the local time of `time`. */
export function replaceTime(deadline: Deadline, time: Date): Deadline {
  return combineDayAndTime(getDeadlineDate(deadline), time);
}
