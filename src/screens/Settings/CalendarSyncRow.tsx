export function CalendarSyncRow(): null {
  return null;
}
