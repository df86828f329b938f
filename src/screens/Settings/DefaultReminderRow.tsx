export function DefaultReminderRow(): null {
  return null;
}
