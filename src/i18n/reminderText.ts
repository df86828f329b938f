import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

/** Names `offsetMin` in its largest whole unit: "30 min before", "2 hours before". */
export function formatReminderOffset(offsetMin: number | null, allDay = false): string {
  if (offsetMin === null) return t('reminder.none');
  if (offsetMin === 0) return allDay ? t('reminder.onTheDay') : t('reminder.atDeadline');
  if (offsetMin % minutesInDay === 0) return t('reminder.daysBefore', { count: offsetMin / minutesInDay });
  if (offsetMin % minutesInHour === 0) return t('reminder.hoursBefore', { count: offsetMin / minutesInHour });
  return t('reminder.minutesBefore', { count: offsetMin });
}
