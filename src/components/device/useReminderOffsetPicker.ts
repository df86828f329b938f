import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { type Deadline, getReminderDate } from '@/domain/deadline';
import { useFormatter } from '@/hooks/useFormatter';
import { formatReminderOffset } from '@/i18n/reminderText';

import { useOptionPicker } from '../sheet/useOptionPicker';

const OFFSETS_MIN = [null, 0, 5, 10, 15, 30, 60, 120, minutesInDay, 2 * minutesInDay, 7 * minutesInDay];

interface ReminderOffsetPicker {
  title: string;
  selectedValue: number | null;
  /** With a deadline, each option also shows when it would fire. */
  deadline?: Deadline;
}

/** Returns a function that resolves with the offset in minutes, null for no reminder, or undefined on Cancel. */
export function useReminderOffsetPicker(): (
  picker: ReminderOffsetPicker,
) => Promise<number | null | undefined> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pickOption = useOptionPicker();

  function formatFireTime(date: Date): string {
    const day = formatter.formatRelativeDay(date, new Date());
    return t('date.dayWithTime', { day, time: formatter.formatTime(date) });
  }

  return ({ deadline, ...picker }) =>
    pickOption({
      ...picker,
      options: OFFSETS_MIN.map((value) => {
        const fireAt = deadline && getReminderDate({ ...deadline, reminderOffsetMin: value });
        const label = formatReminderOffset(value, deadline?.allDay);
        return { value, label, detail: fireAt ? formatFireTime(fireAt) : undefined };
      }),
    });
}
