import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, useState } from 'react';

import { getAdjacentMonthDay } from '@/domain/calendarMonth';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useRuntime';

type MonthOffset = -1 | 1;

export interface MonthNavigation {
  /** The first day of the visible month. It keeps its reference until the month changes. */
  month: Date;
  canShiftMonth: (monthOffset: MonthOffset) => boolean;
  /** Does nothing if `canShiftMonth` is false. */
  shiftMonth: (monthOffset: MonthOffset) => void;
}

interface DateSelection extends MonthNavigation {
  selectedDate: Date;
  selectDate: (date: Date) => void;
}

export function useSelectedDate(today: Date): DateSelection {
  const { screenReader } = useServices();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState(today);
  const monthStartMs = startOfMonth(selectedDate).getTime();

  function shiftMonth(monthOffset: MonthOffset): void {
    const date = getAdjacentMonthDay(selectedDate, monthOffset, today);
    if (!date) return;
    setSelectedDate(date);
    screenReader.announceMessage(formatter.formatDate(date, 'monthYear'));
  }

  return {
    selectedDate,
    selectDate: setSelectedDate,
    month: useMemo(() => new Date(monthStartMs), [monthStartMs]),
    canShiftMonth: (monthOffset) => getAdjacentMonthDay(selectedDate, monthOffset, today) !== null,
    shiftMonth,
  };
}
