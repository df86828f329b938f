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
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayLong: { weekday: 'long', month: 'long', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Some Arabic regions default to the Islamic calendar and to Arabic-Indic digits.
const GREGORIAN_WITH_LATIN_DIGITS = 'u-ca-gregory-nu-latn';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Hermes on iOS ignores the numbering system in a locale. */
function convertToLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)));
}

function getCachedValue<Key, Value>(cache: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/** Returns the epoch milliseconds at which UTC has the local date and time of `date`. */
function getLocalTimeAsUtcMs(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes());
}

function createFormatter(locale: string, uses24HourClock: boolean): Formatter {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const dateTimeFormats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  // A format keeps the time zone of its construction. Fixing it to UTC keeps it valid when the device's changes.
  function formatDateTime(date: Date, options: Intl.DateTimeFormatOptions): string {
    const dateTimeFormat = getCachedValue(
      dateTimeFormats,
      options,
      () => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
    );
    return convertToLatinDigits(dateTimeFormat.format(getLocalTimeAsUtcMs(date)));
  }

  const formatDate = (date: Date, style: DateStyle): string => formatDateTime(date, DATE_STYLES[style]);

  return {
    formatNumber: (value) => convertToLatinDigits(numberFormat.format(value)),
    formatPercent: (percent) => convertToLatinDigits(percentFormat.format(percent / 100)),
    formatTime: (date) => formatDateTime(date, timeOptions),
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

/** Returns the formatter for `language` in the device's region. It is cached, since Intl constructors are slow. */
export function getFormatter(
  language: string,
  { regionCode, uses24HourClock }: LocalePreferences,
): Formatter {
  const locale = [language, regionCode, GREGORIAN_WITH_LATIN_DIGITS].filter(Boolean).join('-');
  return getCachedValue(formatters, `${locale}/${uses24HourClock}`, () =>
    createFormatter(locale, uses24HourClock),
  );
}
