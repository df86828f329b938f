import type { Settings } from './settings';
import type { Task, TaskList, Timestamp } from './types';

export type ListFields = Omit<TaskList, 'id' | 'updatedAt' | 'ownerId' | 'shared'>;
export type TaskFields = Omit<Task, 'id' | 'updatedAt'>;

interface EntityChange<Entity, Fields> {
  entity: Entity;
  entityId: string;
  op: 'upsert' | 'delete';
  /** Only the changed fields. A create has all fields, and a delete has none. */
  payload: Partial<Fields> & { updatedAt: Timestamp };
}

export type ListChange = EntityChange<'list', ListFields>;
export type TaskChange = EntityChange<'task', TaskFields>;
export type SettingsChange = EntityChange<'settings', Settings>;
export type Change = ListChange | TaskChange;

/** A queued change, in the format of `POST /sync/push`. */
export type PendingChange = (Change | SettingsChange) & {
  id: string;
  createdAt: Timestamp;
  attempts: number;
};

export interface Rows {
  lists: TaskList[];
  tasks: Task[];
}

export interface RowSource {
  getList(id: string): TaskList | undefined;
  getTask(id: string): Task | undefined;
}

/** Returns `now`, or 1 ms after `previous` if that is later, so last-write-wins orders an edit after `previous`. */
export function getNextTimestamp(now: Date, previous: Timestamp): Timestamp {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}

export function getLaterTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return Date.parse(first) > Date.parse(second) ? first : second;
}

/** Returns the entries of `fields` that are defined and differ from `row`. */
export function pickChangedFields<Fields extends object>(
  row: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== row[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Returns the row that the change creates, or undefined if it lacks a field that a create needs. */
function createListRow({ entityId, payload }: ListChange): TaskList | undefined {
  const { title, color = null, createdAt, updatedAt } = payload;
  if (title === undefined || createdAt === undefined) return undefined;
  return {
    id: entityId,
    ownerId: null,
    title,
    color,
    shared: false,
    createdAt,
    updatedAt,
    deleted: payload.deleted ?? false,
    deletedAt: payload.deletedAt ?? null,
  };
}

/** Returns the row that the change creates, or undefined if it lacks a field that a create needs. */
function createTaskRow({ entityId, payload }: TaskChange): Task | undefined {
  const { listId, parentId, title, sortKey } = payload;
  if (listId === undefined || parentId === undefined || title === undefined || sortKey === undefined) {
    return undefined;
  }
  return {
    id: entityId,
    listId,
    parentId,
    title,
    notes: payload.notes ?? null,
    sortKey,
    done: payload.done ?? false,
    completedAt: payload.completedAt ?? null,
    deadline: payload.deadline ?? null,
    allDay: payload.allDay ?? false,
    reminderOffsetMin: payload.reminderOffsetMin ?? null,
    priority: payload.priority ?? 'none',
    color: payload.color ?? null,
    updatedAt: payload.updatedAt,
    deleted: payload.deleted ?? false,
    deletedAt: payload.deletedAt ?? null,
  };
}

function updateRow<Row extends Task | TaskList>(row: Row, { op, payload }: Change): Row {
  const updatedAt = getLaterTimestamp(row.updatedAt, payload.updatedAt);
  if (op === 'delete')
    return { ...row, updatedAt, deleted: true, deletedAt: row.deletedAt ?? payload.updatedAt };
  return { ...row, ...payload, updatedAt, deletedAt: payload.deleted === false ? null : row.deletedAt };
}

/**
 * Applies `changes` in order to the rows of `source` and returns the resulting rows, leaving `source` as it is.
 * Only a create adds a row: any other change to a missing row is skipped.
 */
export function applyChanges(source: RowSource, changes: readonly Change[]): Rows {
  const lists = new Map<string, TaskList>();
  const tasks = new Map<string, Task>();
  for (const change of changes) {
    const id = change.entityId;
    if (change.entity === 'list') {
      const current = lists.get(id) ?? source.getList(id);
      const list = current ? updateRow(current, change) : createListRow(change);
      if (list) lists.set(id, list);
    } else {
      const current = tasks.get(id) ?? source.getTask(id);
      const task = current ? updateRow(current, change) : createTaskRow(change);
      if (task) tasks.set(id, task);
    }
  }
  return { lists: [...lists.values()], tasks: [...tasks.values()] };
}
