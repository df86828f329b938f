import { defineTable, runWithJsonChunks } from './table';
import type { Database } from './types';

/** Links a task to its event in the device calendar. It belongs to one device and never syncs. */
export interface CalendarLink {
  taskId: string;
  /** The task's "Add to device calendar" switch. */
  enabled: boolean;
  eventId: string | null;
  /** The content that was last written to the event, as JSON. */
  fingerprint: string | null;
}

export const calendarEventTable = defineTable<CalendarLink>('calendar_events', {
  taskId: 'text',
  enabled: 'boolean',
  eventId: 'text',
  fingerprint: 'text',
});

export function remapCalendarEventRows(
  database: Database,
  newIdsByOldId: ReadonlyMap<string, string>,
): Promise<void> {
  const sql =
    'UPDATE calendar_events SET task_id = value ->> 1 FROM json_each(?) WHERE task_id = value ->> 0';
  return runWithJsonChunks(database, sql, [...newIdsByOldId]);
}
