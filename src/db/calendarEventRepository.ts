import { defineTable } from './table';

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
