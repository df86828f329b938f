import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { HolidayCountry } from '@/domain/holidays';
import { useRuntime } from '@/hooks/useRuntime';
import { type HolidayYear, selectHolidayYear } from '@/store/holidayStore';

const NO_HOLIDAYS: HolidayYear = { status: 'loaded', holidays: [] };

/** Loads the holidays of `country` in `year`, and retries a failure on a reconnect or a return to the app. */
export function useHolidays(
  country: HolidayCountry | null,
  year: number,
): HolidayYear & { loadHolidays: () => void } {
  const { holidayStore, services } = useRuntime();
  const holidayYear = useStore(holidayStore, (state) =>
    country ? selectHolidayYear(state, { country, year }) : NO_HOLIDAYS,
  );

  const loadHolidays = useCallback(() => {
    if (country) void holidayStore.getState().loadHolidays({ country, year });
  }, [holidayStore, country, year]);

  useEffect(loadHolidays, [loadHolidays]);
  useEffect(
    () => services.network.subscribe((isConnected) => isConnected && loadHolidays()),
    [services, loadHolidays],
  );
  useEffect(
    () => services.appState.subscribe((isForeground) => isForeground && loadHolidays()),
    [services, loadHolidays],
  );

  return { ...holidayYear, loadHolidays };
}
