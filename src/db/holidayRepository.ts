import type { Holiday, HolidayQuery } from '@/domain/holidays';
import type { Timestamp } from '@/domain/types';

import type { Database } from './types';

interface CachedHolidays {
  holidays: Holiday[];
  fetchedAt: Timestamp;
}

export async function readCachedHolidays(
  database: Database,
  { country, year }: HolidayQuery,
): Promise<CachedHolidays | null> {
  const [row] = await database.query<{ json: string; fetchedAt: Timestamp }>(
    'SELECT holidays_json AS json, fetched_at AS fetchedAt FROM holiday_cache WHERE country = ? AND year = ?',
    [country, year],
  );
  return row ? { holidays: JSON.parse(row.json) as Holiday[], fetchedAt: row.fetchedAt } : null;
}

export function writeCachedHolidays(
  database: Database,
  { country, year }: HolidayQuery,
  { holidays, fetchedAt }: CachedHolidays,
): Promise<void> {
  return database.run(
    'INSERT OR REPLACE INTO holiday_cache (country, year, holidays_json, fetched_at) VALUES (?, ?, ?, ?)',
    [country, year, JSON.stringify(holidays), fetchedAt],
  );
}
