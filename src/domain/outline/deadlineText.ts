import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { toDate } from 'date-fns/toDate';

import { createDeadline, type Deadline, getDeadlineDate, validateDeadline } from '@/domain/deadline';

const MAX_DATE_TEXT_LENGTH = 40;
const ISO_DATE = /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d[\d:.]*(?:Z|[+-][\d:]+)?)?$/;
const TRAILING_TIME = / (?:AT )?(\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?)$/;
const FULL_YEAR = /\d{4}/;

// MMMM also matches an abbreviated month.
const DAY_FORMATS = [
  'MMMM d yyyy',
  'd MMMM yyyy',
  'd-MMMM-yyyy',
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mm a', 'h:mma', 'h:mm:ss a'];

/** Returns the date that `text` means, or undefined if it matches none of `formats` or is ambiguous. */
function parseUnambiguousDate(text: string, formats: string[], referenceDate: Date): Date | undefined {
  // The default for `in` is an arrow function, which date-fns mistakes for a constructor on some Hermes versions.
  const dates = formats.map((format) => parse(text, format, referenceDate, { in: toDate })).filter(isValid);
  return new Set(dates.map(Number)).size === 1 ? dates[0] : undefined;
}

function parseDate(text: string): { date: Date | undefined; allDay: boolean } {
  const isoMatch = ISO_DATE.exec(text);
  if (isoMatch) return { date: parseISO(text), allDay: isoMatch[1] === undefined };

  const [dayText = '', timeText] = text.split(TRAILING_TIME);
  const day = parseUnambiguousDate(dayText, DAY_FORMATS, new Date(0));
  if (!day || !timeText) return { date: day, allDay: true };
  return { date: parseUnambiguousDate(timeText, TIME_FORMATS, day), allDay: false };
}

/** Parses a date with a four-digit year and an optional time, which is local unless it has an offset. */
export function parseDeadlineText(text: string): Deadline | null {
  if (text.length > MAX_DATE_TEXT_LENGTH || !FULL_YEAR.test(text)) return null;
  const { date, allDay } = parseDate(
    text
      .toUpperCase()
      .replace(/[\s,]+/g, ' ')
      .trim(),
  );
  if (!date || !isValid(date)) return null;
  const deadline = createDeadline(date, allDay);
  return validateDeadline(deadline) === null ? deadline : null;
}

export function formatLocalDeadline(deadline: Deadline): string {
  return lightFormat(getDeadlineDate(deadline), deadline.allDay ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm');
}
