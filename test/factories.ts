import { generateNKeysBetween } from 'fractional-indexing';

import type { PullPage } from '@/db/syncStorage';
import { buildUploadChanges } from '@/domain/accountMerge';
import type { Rows } from '@/domain/changes';
import { createTaskTree } from '@/domain/tree/createTaskTree';
import type { MutableTaskTree } from '@/domain/tree/types';
import type { Membership, Task, TaskList } from '@/domain/types';
import type { TaskStore } from '@/store/taskStore';

const CREATED_AT = '2025-01-01T00:00:00.000Z';

export function buildList(fields: Partial<TaskList> = {}): TaskList {
  return {
    id: 'list',
    ownerId: null,
    title: 'List',
    color: null,
    shared: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
    deletedAt: null,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: 'task',
    listId: 'list',
    parentId: null,
    title: 'Task',
    notes: null,
    sortKey: 'a0',
    done: false,
    completedAt: null,
    deadline: null,
    allDay: false,
    reminderOffsetMin: null,
    priority: 'none',
    color: null,
    updatedAt: CREATED_AT,
    deleted: false,
    deletedAt: null,
    ...fields,
  };
}

export function buildMembership(fields: Partial<Membership> = {}): Membership {
  return {
    listId: 'list',
    userId: 'user',
    role: 'owner',
    displayName: null,
    joinedAt: CREATED_AT,
    ...fields,
  };
}

export function buildPullPage(fields: Partial<PullPage> = {}): PullPage {
  const cursor = { since: '2025-01-01T00:00:00.000001Z', afterId: null };
  return { lists: [], tasks: [], memberships: [], settings: null, tombstones: [], cursor, ...fields };
}

/**
 * Lists and their tasks as a nested literal. Each key is both the title and the id of a row, and `$` overrides
 * the fields of the row that contains it: `{ Home: { Paint: { Sand: { $: { done: true } }, Prime: {} } } }`.
 */
export interface TreeLiteral {
  $?: Partial<Task & TaskList>;
  [title: string]: TreeLiteral | Partial<Task & TaskList> | undefined;
}

/** Returns the literal of `taskCount` sibling tasks, titled "Task 0", "Task 1" and so on, each with `fields`. */
export function buildNumberedTasks(taskCount: number, fields: Partial<Task> = {}): TreeLiteral {
  return Object.fromEntries(
    Array.from({ length: taskCount }, (_, index) => [`Task ${index}`, { $: fields }]),
  );
}

function getChildLiterals(literal: TreeLiteral): [string, TreeLiteral][] {
  return Object.entries(literal).filter(([key]) => key !== '$') as [string, TreeLiteral][];
}

function buildTasks(parent: TreeLiteral, listId: string, parentId: string | null): Task[] {
  const children = getChildLiterals(parent);
  const sortKeys = generateNKeysBetween(null, null, children.length);
  return children.flatMap(([title, child], index) => {
    const task = buildTask({ id: title, title, listId, parentId, sortKey: sortKeys[index], ...child.$ });
    return [task, ...buildTasks(child, listId, task.id)];
  });
}

export function buildRows(literal: TreeLiteral): Rows {
  const rows: Rows = { lists: [], tasks: [] };
  getChildLiterals(literal).forEach(([title, child], index) => {
    const createdAt = new Date(Date.parse(CREATED_AT) + index).toISOString();
    const list = buildList({ id: title, title, createdAt, ...child.$ });
    rows.lists.push(list);
    rows.tasks = rows.tasks.concat(buildTasks(child, list.id, null));
  });
  return rows;
}

export function buildTree(literal: TreeLiteral): MutableTaskTree {
  return createTaskTree(buildRows(literal));
}

/** Commits the rows of `literal` as one edit. `ownerId` and `shared` come only from a pull, so they are ignored. */
export function seedTree(taskStore: TaskStore, literal: TreeLiteral): void {
  taskStore.getState().commitChanges(buildUploadChanges(buildRows(literal)));
}
