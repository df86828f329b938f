import { differenceInDays } from 'date-fns/differenceInDays';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isNetworkFailure } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { fetchHolidays } from '@/api/holidays';
import { readCachedHolidays, writeCachedHolidays } from '@/db/holidayRepository';
import type { Database } from '@/db/types';
import type { Writer } from '@/db/writer';
import type { Holiday, HolidayQuery } from '@/domain/holidays';

// Governments move holidays, and lunar dates are estimates until they are announced.
const CACHE_MAX_AGE_DAYS = 30;

export interface HolidayYear {
  status: 'loading' | 'loaded' | 'offline' | 'failed';
  holidays: readonly Holiday[];
}

interface HolidayState {
  yearsByKey: Record<string, HolidayYear>;
  /** Loads from the cache, and from the server if the cache is missing or old. Never rejects. */
  loadHolidays(query: HolidayQuery): Promise<void>;
}

export type HolidayStore = StoreApi<HolidayState>;

interface HolidayDependencies {
  database: Database;
  writer: Writer;
  publicClient: ApiClient;
}

const LOADING_YEAR: HolidayYear = { status: 'loading', holidays: [] };

function getQueryKey({ country, year }: HolidayQuery): string {
  return `${country}/${year}`;
}

export function selectHolidayYear({ yearsByKey }: HolidayState, query: HolidayQuery): HolidayYear {
  return yearsByKey[getQueryKey(query)] ?? LOADING_YEAR;
}

export function createHolidayStore({ database, writer, publicClient }: HolidayDependencies): HolidayStore {
  return createStore<HolidayState>((set, get) => {
    function setYear(query: HolidayQuery, year: HolidayYear): void {
      set({ yearsByKey: { ...get().yearsByKey, [getQueryKey(query)]: year } });
    }

    async function loadYear(query: HolidayQuery): Promise<void> {
      const cached = await readCachedHolidays(database, query);
      if (cached) {
        setYear(query, { status: 'loaded', holidays: cached.holidays });
        if (differenceInDays(new Date(), cached.fetchedAt) < CACHE_MAX_AGE_DAYS) return;
      }

      const holidays = await fetchHolidays(publicClient, query);
      const fetchedAt = new Date().toISOString();
      setYear(query, { status: 'loaded', holidays });
      await writer.runTransaction((transaction) =>
        writeCachedHolidays(transaction, query, { holidays, fetchedAt }),
      );
    }

    return {
      yearsByKey: {},

      async loadHolidays(query) {
        const status = get().yearsByKey[getQueryKey(query)]?.status;
        if (status === 'loading' || status === 'loaded') return;

        setYear(query, LOADING_YEAR);
        try {
          await loadYear(query);
        } catch (error) {
          // A failed refresh or cache write leaves the loaded holidays usable.
          if (selectHolidayYear(get(), query).status === 'loaded') return;
          setYear(query, { status: isNetworkFailure(error) ? 'offline' : 'failed', holidays: [] });
        }
      },
    };
  });
}
