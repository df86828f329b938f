import type { Holiday, HolidayQuery } from '@/domain/holidays';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export function fetchHolidays(publicClient: ApiClient, query: HolidayQuery): Promise<Holiday[]> {
  return publicClient.get<Schemas['Holiday'][]>('/holidays', { params: query });
}
