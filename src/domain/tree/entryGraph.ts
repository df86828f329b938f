import type { Task, TaskList } from '@/domain/types';

import {
  type Entry,
  type EntryLocation,
  type ListEntry,
  type TaskEntry,
  upsertListEntry,
  upsertTaskEntry,
} from './entry';
import { refreshEntries } from './rollup';

/** The entries and their links. After any `putList`, `putTask` and `removeEntry` calls, `commitUpdates` makes it readable. */
interface EntryGraph {
  lists: ReadonlyMap<string, ListEntry>;
  tasks: ReadonlyMap<string, TaskEntry>;
  putList(list: TaskList): ListEntry;
  putTask(task: Task): TaskEntry;
  removeEntry(entry: Entry): void;
  commitUpdates(): void;
  getLocation(entry: Entry): EntryLocation;
}

export function createEntryGraph(): EntryGraph {
  const lists = new Map<string, ListEntry>();
  const tasks = new Map<string, TaskEntry>();
  // Tasks that are not linked to the parent that their row names: new and moved ones until the next commit, and
  // those with a missing parent or on a cycle until a later row repairs that.
  const unresolvedTasks = new Set<TaskEntry>();
  // Filled on demand and cleared by a move, delete or restore, which therefore never visit the subtree.
  const locations = new Map<Entry, EntryLocation>();
  let changedEntries: Entry[] = [];
  let lastTraversalId = 0;

  function markChildrenStale(parent: Entry | null): void {
    if (!parent || parent.hasStaleChildren) return;
    parent.hasStaleChildren = true;
    changedEntries.push(parent);
  }

  function invalidateLocations(entry: Entry): void {
    // A descendant has a cached location only if `entry` has one.
    if (locations.has(entry)) locations.clear();
  }

  function setParent(entry: TaskEntry, parent: Entry | null): void {
    if (entry.parent === parent) return;
    markChildrenStale(entry.parent);
    markChildrenStale(parent);
    invalidateLocations(entry);
    entry.parent = parent;
    parent?.children.push(entry);
    changedEntries.push(entry);
  }

  /** Returns the tasks on the cycles that can be reached from `startEntries`, visiting each ancestor once. */
  function findCycleMembers(startEntries: readonly TaskEntry[]): Set<TaskEntry> {
    const members = new Set<TaskEntry>();
    const firstTraversalId = lastTraversalId + 1;
    for (const start of startEntries) {
      lastTraversalId += 1;
      let entry: TaskEntry | null = start;
      for (; entry && entry.traversalId < firstTraversalId; entry = entry.referencedParent) {
        entry.traversalId = lastTraversalId;
      }
      if (entry?.traversalId !== lastTraversalId) continue;
      for (; entry && !members.has(entry); entry = entry.referencedParent) members.add(entry);
    }
    return members;
  }

  function linkUnresolvedTasks(): void {
    const entries = [...unresolvedTasks];
    unresolvedTasks.clear();
    for (const entry of entries) {
      const { parentId } = entry.row;
      entry.referencedParent = parentId === null ? null : (tasks.get(parentId) ?? null);
    }

    const cycleMembers = findCycleMembers(entries);
    for (const entry of [...entries, ...cycleMembers]) {
      const parentTask = cycleMembers.has(entry) ? null : entry.referencedParent;
      const parent = parentTask ?? lists.get(entry.row.listId) ?? null;
      setParent(entry, parent);
      if (!parent || (entry.row.parentId !== null && !parentTask)) unresolvedTasks.add(entry);
    }
  }

  return {
    lists,
    tasks,

    putList(list) {
      const existing = lists.get(list.id);
      if (existing && existing.row.deleted !== list.deleted) invalidateLocations(existing);
      const entry = upsertListEntry(existing, list);
      lists.set(list.id, entry);
      changedEntries.push(entry);
      return entry;
    },

    putTask(task) {
      const existing = tasks.get(task.id);
      const previous = existing?.row;
      const entry = upsertTaskEntry(existing, task);
      if (!existing) tasks.set(task.id, entry);
      const hasMoved = previous?.parentId !== task.parentId || previous.listId !== task.listId;
      const hasDeletionChanged = previous?.deleted !== task.deleted;
      if (hasMoved) unresolvedTasks.add(entry);
      if (hasMoved || hasDeletionChanged) invalidateLocations(entry);
      if (hasDeletionChanged || previous?.sortKey !== task.sortKey) markChildrenStale(entry.parent);
      changedEntries.push(entry);
      return entry;
    },

    removeEntry(entry) {
      for (const child of entry.children) {
        if (child.parent === entry) unresolvedTasks.add(child);
      }
      invalidateLocations(entry);
      if (entry.kind === 'list') {
        lists.delete(entry.row.id);
      } else {
        tasks.delete(entry.row.id);
        unresolvedTasks.delete(entry);
        setParent(entry, null);
      }
    },

    commitUpdates() {
      linkUnresolvedTasks();
      refreshEntries(changedEntries);
      changedEntries = [];
    },

    getLocation(entry) {
      const uncachedEntries: Entry[] = [];
      let ancestor = entry;
      for (; ancestor.parent && !locations.has(ancestor); ancestor = ancestor.parent)
        uncachedEntries.push(ancestor);

      let location =
        locations.get(ancestor) ??
        (ancestor.kind === 'list'
          ? { listId: ancestor.row.id, depth: 0, isDeleted: ancestor.row.deleted }
          : { listId: ancestor.row.listId, depth: 1, isDeleted: true });
      locations.set(ancestor, location);
      for (let next = uncachedEntries.pop(); next; next = uncachedEntries.pop()) {
        location = {
          listId: location.listId,
          depth: location.depth + 1,
          isDeleted: location.isDeleted || next.row.deleted,
        };
        locations.set(next, location);
      }
      return location;
    },
  };
}
