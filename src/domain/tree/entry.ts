import { normalizeSearchText } from '@/domain/search';
import type { Task, TaskList } from '@/domain/types';

import { getRank } from './rank';
import type { ListNode, NodeTotals, TaskNode } from './types';

export interface EntryLocation {
  listId: string;
  depth: number;
  isDeleted: boolean;
}

/** The mutable record behind a node. Entries never leave this directory. */
interface BaseEntry<Kind, Row, Node> {
  kind: Kind;
  row: Row;
  node: Node;
  /** Null for a list, and for a task whose list is missing. */
  parent: Entry | null;
  /** The task that `row.parentId` names. Unlike `parent`, these links can form a cycle. */
  namedParent: TaskEntry | null;
  /** The last cycle check that passed this entry. */
  traversalId: number;
  /** In display order, deleted children included. */
  children: TaskEntry[];
  /** The title after `normalizeSearchText`. */
  searchTitle: string;
  /** `searchTitle`, then a line break and the normalized notes if there are any. */
  searchText: string;
  /** See `getRank`. */
  rank: number;
  isAllDay: boolean;
  /** The lowest rank among the subtree's all-day tasks. */
  minAllDayRank: number;
  /** The lowest rank among the subtree's timed and undated tasks. */
  minTimedRank: number;
  /** True while `children` must be filtered and sorted again. */
  hasStaleChildren: boolean;
  /** True while `node` must be computed again. */
  isStale: boolean;
  staleChildCount: number;
}

export type ListEntry = BaseEntry<'list', TaskList, ListNode>;
export type TaskEntry = BaseEntry<'task', Task, TaskNode>;
export type Entry = ListEntry | TaskEntry;

const NO_IDS: readonly string[] = [];

export const EMPTY_TOTALS: NodeTotals = {
  progress: 0,
  doneChildCount: 0,
  descendantCount: 0,
  openDescendantCount: 0,
  leafCount: 0,
  doneLeafCount: 0,
};
const OPEN_LEAF_TOTALS: NodeTotals = { ...EMPTY_TOTALS, leafCount: 1 };
const DONE_LEAF_TOTALS: NodeTotals = { ...OPEN_LEAF_TOTALS, progress: 1, doneLeafCount: 1 };

export function getLeafTotals(task: Task): NodeTotals {
  return task.done ? DONE_LEAF_TOTALS : OPEN_LEAF_TOTALS;
}

export function createListNode(list: TaskList, childIds: readonly string[], totals: NodeTotals): ListNode {
  return { kind: 'list', id: list.id, list, childIds, ...totals };
}

export function createTaskNode(
  task: Task,
  parentNodeId: string,
  childIds: readonly string[],
  totals: NodeTotals,
): TaskNode {
  // An edit runs this once for each ancestor, and a spread of `totals` takes several times as long.
  return {
    kind: 'task',
    id: task.id,
    task,
    parentNodeId,
    childIds,
    progress: totals.progress,
    doneChildCount: totals.doneChildCount,
    descendantCount: totals.descendantCount,
    openDescendantCount: totals.openDescendantCount,
    leafCount: totals.leafCount,
    doneLeafCount: totals.doneLeafCount,
  };
}

function createEntry<Kind, Row, Node>(kind: Kind, row: Row, node: Node): BaseEntry<Kind, Row, Node> {
  return {
    kind,
    row,
    node,
    parent: null,
    namedParent: null,
    traversalId: 0,
    children: [],
    searchTitle: '',
    searchText: '',
    rank: Infinity,
    isAllDay: false,
    minAllDayRank: Infinity,
    minTimedRank: Infinity,
    hasStaleChildren: false,
    isStale: false,
    staleChildCount: 0,
  };
}

function setSearchText(entry: Entry, title: string, notes: string | null): void {
  entry.searchTitle = normalizeSearchText(title);
  // Unlike `+`, join returns a flat string, so the first search need not copy it.
  entry.searchText = notes ? [entry.searchTitle, normalizeSearchText(notes)].join('\n') : entry.searchTitle;
}

/** Stores `list` in `existing` or in a new entry. The caller refreshes the node. */
export function upsertListEntry(existing: ListEntry | undefined, list: TaskList): ListEntry {
  const entry: ListEntry = existing ?? createEntry('list', list, createListNode(list, NO_IDS, EMPTY_TOTALS));
  setSearchText(entry, list.title, null);
  entry.row = list;
  return entry;
}

/** Stores `task` in `existing` or in a new entry. The caller links the entry and refreshes the node. */
export function upsertTaskEntry(existing: TaskEntry | undefined, task: Task): TaskEntry {
  const entry: TaskEntry =
    existing ??
    createEntry(
      'task',
      task,
      createTaskNode(task, task.parentId ?? task.listId, NO_IDS, getLeafTotals(task)),
    );
  if (existing?.row.title !== task.title || existing.row.notes !== task.notes) {
    setSearchText(entry, task.title, task.notes);
  }
  entry.rank = getRank(task);
  entry.isAllDay = task.allDay && task.deadline !== null;
  entry.row = task;
  return entry;
}

/** Returns the tasks below `root` in display order, each parent before its children. */
export function getDescendantTasks(root: Entry, { includeDeleted }: { includeDeleted: boolean }): Task[] {
  const tasks: Task[] = [];
  const stack = [...root.children].reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    if (entry.row.deleted && !includeDeleted) continue;
    tasks.push(entry.row);
    for (const child of [...entry.children].reverse()) stack.push(child);
  }
  return tasks;
}
