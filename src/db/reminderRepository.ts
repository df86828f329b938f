import type { Timestamp } from '@/domain/types';

import { defineTable } from './table';

/** A notification that this device has scheduled. */
export interface StoredReminder {
  taskId: string;
  notificationId: string;
  fireAt: Timestamp;
  /** Identifies the notification's time and text. */
  fingerprint: string;
}

export const reminderTable = defineTable<StoredReminder>('reminders', {
  taskId: 'text',
  notificationId: 'text',
  fireAt: 'text',
  fingerprint: 'text',
});
