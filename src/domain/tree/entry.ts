import { normalizeSearchText } from '@/domain/search';
import type { Task, TaskList } from '@/domain/types';

import { getRank } from './rank';
import type { ListNode, NodeTotals, TaskNode } from './types';

export interface EntryLocation {
  listId: string;
  depth: number;
  isDeleted: boolean;
}

export interface SearchChunk {
  entries: Entry[];
  /** The `searchText` of all `entries`; null until the next search. */
  joinedText: string | null;
}

/** The mutable record behind a node. Entries never leave this directory. */
interface BaseEntry<Kind, Row, Node> {
  kind: Kind;
  row: Row;
  /** The last result of `readListNode` or `readTaskNode`, which may be outdated. */
  lastNode: Node | null;
  childIds: readonly string[];
  totals: { -readonly [Field in keyof NodeTotals]: number };
  /** Null for a list, and for a task whose list is missing. */
  parent: Entry | null;
  /** The task whose id is `row.parentId`. Unlike `parent`, these links can form a cycle. */
  referencedParent: TaskEntry | null;
  /** The id of the last traversal in `findCycleMembers` that visited this entry. */
  traversalId: number;
  /** In display order, deleted children included. */
  children: TaskEntry[];
  /** The title after `normalizeSearchText`. */
  searchTitle: string;
  /** `searchTitle`, then a line break and the normalized notes if there are any. */
  searchText: string;
  searchChunk: SearchChunk | null;
  /** See `getRank`. */
  rank: number;
  isAllDay: boolean;
  /** The subtree's open all-day task with the lowest rank; among equals, the first in display order. */
  nextAllDayTask: TaskEntry | null;
  /** The same among the subtree's timed and undated tasks. */
  nextTimedTask: TaskEntry | null;
  /** True while `children` must be filtered and sorted again. */
  hasStaleChildren: boolean;
  /** True while `totals` and the next tasks must be computed again. */
  isStale: boolean;
  staleChildCount: number;
}

export type ListEntry = BaseEntry<'list', TaskList, ListNode>;
export type TaskEntry = BaseEntry<'task', Task, TaskNode>;
export type Entry = ListEntry | TaskEntry;

const NO_IDS: readonly string[] = [];

function createEntry<Kind, Row, Node>(kind: Kind, row: Row): BaseEntry<Kind, Row, Node> {
  return {
    kind,
    row,
    lastNode: null,
    childIds: NO_IDS,
    totals: {
      progress: 0,
      doneChildCount: 0,
      descendantCount: 0,
      openDescendantCount: 0,
      leafCount: 0,
      doneLeafCount: 0,
    },
    parent: null,
    referencedParent: null,
    traversalId: 0,
    children: [],
    searchTitle: '',
    searchText: '',
    searchChunk: null,
    rank: Infinity,
    isAllDay: false,
    nextAllDayTask: null,
    nextTimedTask: null,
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

/** Stores `list` in `existing` or in a new entry. The caller refreshes its totals. */
export function upsertListEntry(existing: ListEntry | undefined, list: TaskList): ListEntry {
  const entry: ListEntry = existing ?? createEntry('list', list);
  setSearchText(entry, list.title, null);
  entry.row = list;
  return entry;
}

/** Stores `task` in `existing` or in a new entry. The caller links the entry and refreshes its totals. */
export function upsertTaskEntry(existing: TaskEntry | undefined, task: Task): TaskEntry {
  const entry: TaskEntry = existing ?? createEntry('task', task);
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
