import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import i18next, { t } from 'i18next';

import { type Deadline, getDeadlineDate, getDueTimeMs, hasDeadline, isOverdue } from '@/domain/deadline';
import { isRtlLanguage } from '@/domain/language';
import { getTaskUrl } from '@/domain/links';
import type { PaletteKey, Task } from '@/domain/types';
import type { Formatter } from '@/i18n/formatter';
import { joinPhrases } from '@/i18n/joinPhrases';
import { PALETTES, type SurfaceColors, SURFACES } from '@/theme/colors';
import type { WidgetColor, WidgetEntry, WidgetRow } from '@/widgets/types';

// The last day offsets at which a weekday, and a month and day, are unambiguous.
const MAX_WEEKDAY_OFFSET = 6;
const MAX_MONTH_DAY_OFFSET = 364;

export type WidgetTask = Pick<Task, 'id' | 'title' | 'deadline' | 'allDay'> & { color: PaletteKey };

function getSurfaceColor(name: keyof SurfaceColors): WidgetColor {
  return { light: SURFACES.light[name], dark: SURFACES.dark[name] };
}

function getPaletteColor(key: PaletteKey): WidgetColor {
  return { light: PALETTES.light[key].main, dark: PALETTES.dark[key].main };
}

function formatDueLabel(deadline: Deadline, now: Date, formatter: Formatter): string {
  if (isOverdue(deadline, now)) return t('widget.overdue');
  const date = getDeadlineDate(deadline);
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return deadline.allDay ? t('date.today') : formatter.formatTime(date);
  if (dayOffset > MAX_MONTH_DAY_OFFSET) return String(date.getFullYear());
  return formatter.formatDate(date, dayOffset > MAX_WEEKDAY_OFFSET ? 'monthDay' : 'weekday');
}

/** Returns the epoch milliseconds at which the result of `formatDueLabel` changes. */
function getLabelChangeTimes(deadline: Deadline): number[] {
  const dueDay = startOfDay(getDeadlineDate(deadline));
  const midnights = [MAX_MONTH_DAY_OFFSET, MAX_WEEKDAY_OFFSET, 0].map((offset) =>
    subDays(dueDay, offset).getTime(),
  );
  return [...midnights, getDueTimeMs(deadline) + 1];
}

function buildRow(task: WidgetTask, now: Date, formatter: Formatter): WidgetRow {
  const dueLabel = hasDeadline(task) ? formatDueLabel(task, now, formatter) : '';
  return {
    url: getTaskUrl(task.id),
    title: task.title,
    dueLabel,
    dueColor: getSurfaceColor(isOverdue(task, now) ? 'danger' : 'textSecondary'),
    dotColor: getPaletteColor(task.color),
    accessibilityLabel: joinPhrases([task.title, dueLabel]),
  };
}

/** Returns an entry for `now` and for each later change of a label, so the widget stays right without the app. */
export function buildWidgetTimeline(
  tasks: WidgetTask[],
  accent: PaletteKey,
  now: Date,
  formatter: Formatter,
): WidgetEntry[] {
  const changeTimes = tasks
    .filter(hasDeadline)
    .flatMap(getLabelChangeTimes)
    .filter((timeMs) => timeMs > now.getTime())
    .sort((first, second) => first - second);
  const commonContent = {
    title: t('widget.title'),
    emptyMessage: t('widget.empty'),
    isRtl: isRtlLanguage(i18next.language),
    colors: {
      background: getSurfaceColor('card'),
      text: getSurfaceColor('text'),
      textSecondary: getSurfaceColor('textSecondary'),
      accent: getPaletteColor(accent),
    },
  };

  return [now.getTime(), ...new Set(changeTimes)].map((startMs) => ({
    startMs,
    content: { ...commonContent, rows: tasks.map((task) => buildRow(task, new Date(startMs), formatter)) },
  }));
}
