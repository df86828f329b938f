import type { Rows } from '@/domain/changes';
import type { RowUpdate } from '@/domain/tree/types';
import type { Task, TaskList } from '@/domain/types';

import { defineTable } from './table';
import type { Database } from './types';

const listTable = defineTable<TaskList>('lists', {
  id: 'text',
  ownerId: 'text',
  title: 'text',
  color: 'text',
  shared: 'boolean',
  createdAt: 'text',
  updatedAt: 'text',
  deleted: 'boolean',
  deletedAt: 'text',
});

const taskTable = defineTable<Task>('tasks', {
  id: 'text',
  listId: 'text',
  parentId: 'text',
  title: 'text',
  notes: 'text',
  sortKey: 'text',
  done: 'boolean',
  completedAt: 'text',
  deadline: 'text',
  allDay: 'boolean',
  reminderOffsetMin: 'integer',
  priority: 'text',
  color: 'text',
  updatedAt: 'text',
  deleted: 'boolean',
  deletedAt: 'text',
});

export async function readRows(database: Database): Promise<Rows> {
  return { lists: await listTable.readAll(database), tasks: await taskTable.readAll(database) };
}

export async function writeRows(
  database: Database,
  { lists, tasks, removedIds = [] }: RowUpdate,
): Promise<void> {
  await listTable.upsert(database, lists);
  await taskTable.upsert(database, tasks);
  await listTable.deleteWhereIn(database, 'id', removedIds);
  await taskTable.deleteWhereIn(database, 'id', removedIds);
}

/** Keeps the rows of reminders and calendar events, which are needed to remove those from the device. */
export function deleteAccountRows(database: Database): Promise<void> {
  return database.execute(`
    DELETE FROM lists;
    DELETE FROM tasks;
    DELETE FROM memberships;
    UPDATE sync_state SET account_id = NULL, cursor_since = NULL, cursor_after_id = NULL;
  `);
}
