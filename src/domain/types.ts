export const PALETTE_KEYS = ['teal', 'blue', 'violet', 'rose', 'amber', 'green'] as const;
export type PaletteKey = (typeof PALETTE_KEYS)[number];

export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

export interface TaskList {
  id: string;
  /** Null until the server has stored the list. */
  ownerId: string | null;
  title: string;
  color: PaletteKey | null;
  shared: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deleted: boolean;
  deletedAt: Timestamp | null;
}

export interface Task {
  id: string;
  listId: string;
  parentId: string | null;
  title: string;
  notes: string | null;
  sortKey: string;
  done: boolean;
  completedAt: Timestamp | null;
  /** When `allDay` is true, midnight UTC of the date. */
  deadline: Timestamp | null;
  allDay: boolean;
  reminderOffsetMin: number | null;
  priority: Priority;
  color: PaletteKey | null;
  updatedAt: Timestamp;
  deleted: boolean;
  deletedAt: Timestamp | null;
}

export interface Membership {
  listId: string;
  userId: string;
  role: 'owner' | 'editor';
  displayName: string | null;
  joinedAt: Timestamp;
}
