import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

import type { LocalePreferences } from '@/services/deviceLocale';

export interface Formatter {
  formatNumber(value: number): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number): string;
  formatTime(date: Date): string;
  formatDate(date: Date, style: DateStyle): string;
  /** Returns the shortest unambiguous name of the day: "Tomorrow", "Sat", "Dec 18" or "Dec 18, 2030". */
  formatRelativeDay(date: Date, now: Date): string;
}

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function createFormatter(locale: string, uses24HourClock: boolean): Formatter {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatDate = (date: Date, style: DateStyle): string =>
    date.toLocaleDateString(locale, DATE_STYLES[style]);

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatTime: (date) => timeFormat.format(date),
    formatDate,
    formatRelativeDay(date, now) {
      const dayOffset = differenceInCalendarDays(date, now);
      if (dayOffset === -1) return t('date.yesterday');
      if (dayOffset === 0) return t('date.today');
      if (dayOffset === 1) return t('date.tomorrow');
      if (dayOffset > 1 && dayOffset < 7) return formatDate(date, 'weekday');
      return formatDate(date, date.getFullYear() === now.getFullYear() ? 'monthDay' : 'medium');
    },
  };
}

const formatters = new Map<string, Formatter>();

/** Returns the cached formatter for `language`, since constructing an Intl format is slow. */
export function getFormatter(language: string, { uses24HourClock }: LocalePreferences): Formatter {
  const cacheKey = `${language}/${uses24HourClock}`;
  const formatter = formatters.get(cacheKey) ?? createFormatter(language, uses24HourClock);
  formatters.set(cacheKey, formatter);
  return formatter;
}
