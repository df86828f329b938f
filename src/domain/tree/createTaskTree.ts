import { reuseIfEqual } from '@/domain/arrays';
import type { Rows } from '@/domain/changes';
import type { Task, TaskList } from '@/domain/types';

import { createDeadlineIndex } from './deadlineIndex';
import { type Entry, type EntryLocation, getDescendantTasks } from './entry';
import { createEntryGraph } from './entryGraph';
import { findNextOpenTasks } from './nextOpenTasks';
import { compareSortKeys } from './rank';
import { readListNode, readNode, readTaskNode } from './readNode';
import { createSearchIndex } from './searchIndex';
import type { MutableTaskTree, RowUpdate, TreeNode } from './types';

function compareCreationTimes(first: TaskList, second: TaskList): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1);
}

function getDeletionTimeMs({ row }: Entry): number {
  return Date.parse(row.deletedAt ?? row.updatedAt);
}

export function createTaskTree(initialRows: Rows = { lists: [], tasks: [] }): MutableTaskTree {
  const graph = createEntryGraph();
  const deadlineIndex = createDeadlineIndex(isDeleted);
  const searchIndex = createSearchIndex();
  const deletedRootIds = new Set<string>();
  let listIds: readonly string[] = [];

  function getEntry(id: string): Entry | undefined {
    return graph.lists.get(id) ?? graph.tasks.get(id);
  }

  function getEntries(ids: Iterable<string>): Entry[] {
    return [...ids].flatMap((id) => getEntry(id) ?? []);
  }

  function getTask(id: string): Task | undefined {
    return graph.tasks.get(id)?.row;
  }

  function getLists(): TaskList[] {
    return Array.from(graph.lists.values(), (entry) => entry.row);
  }

  function getLocation(id: string): EntryLocation | undefined {
    const entry = getEntry(id);
    return entry && graph.getLocation(entry);
  }

  function isDeleted(id: string): boolean {
    return getLocation(id)?.isDeleted ?? true;
  }

  function indexDeletion(row: Task | TaskList): void {
    if (row.deleted) deletedRootIds.add(row.id);
    else deletedRootIds.delete(row.id);
  }

  function applyRows({ lists, tasks, removedIds = [] }: RowUpdate): void {
    for (const list of lists) {
      indexDeletion(list);
      searchIndex.putEntry(graph.putList(list));
    }
    for (const task of tasks) {
      indexDeletion(task);
      deadlineIndex.replaceTask(getTask(task.id), task);
      searchIndex.putEntry(graph.putTask(task));
    }
    for (const entry of getEntries(removedIds)) {
      deletedRootIds.delete(entry.row.id);
      searchIndex.removeEntry(entry);
      if (entry.kind === 'task') deadlineIndex.replaceTask(entry.row, undefined);
      graph.removeEntry(entry);
    }
    graph.commitUpdates();

    if (lists.length > 0 || removedIds.length > 0) {
      const visibleLists = getLists().filter((list) => !list.deleted);
      listIds = reuseIfEqual(
        listIds,
        visibleLists.sort(compareCreationTimes).map((list) => list.id),
      );
    }
  }

  applyRows(initialRows);

  return {
    applyRows,
    isDeleted,
    getTask,
    getList: (id) => graph.lists.get(id)?.row,
    getListIds: () => listIds,
    getListId: (id) => getLocation(id)?.listId,
    getDepth: (id) => getLocation(id)?.depth ?? 0,
    getLastSortKey: (id) => getEntry(id)?.children.at(-1)?.row.sortKey ?? null,
    getOpenTasksByDeadline: deadlineIndex.getOpenTasksByDeadline,
    getNextReminders: deadlineIndex.getNextReminders,
    visitMatches: searchIndex.visitMatches,
    getNextOpenTasks: (count, listId) => findNextOpenTasks(getEntries(listId ? [listId] : listIds), count),

    getNode(id) {
      const entry = getEntry(id);
      return entry && readNode(entry);
    },

    getTaskNode(id) {
      const entry = graph.tasks.get(id);
      return entry && readTaskNode(entry);
    },

    getListNode(id) {
      const entry = graph.lists.get(id);
      return entry && readListNode(entry);
    },

    compareWithinLevel(firstId, secondId) {
      let first = getEntry(firstId);
      let second = getEntry(secondId);
      while (first?.kind === 'task' && second?.kind === 'task') {
        if (first.parent === second.parent) return compareSortKeys(first.row, second.row);
        first = first.parent ?? undefined;
        second = second.parent ?? undefined;
      }
      return first?.kind === 'list' && second?.kind === 'list'
        ? compareCreationTimes(first.row, second.row)
        : 0;
    },

    getAncestors(id) {
      const ancestors: TreeNode[] = [];
      for (let entry = getEntry(id)?.parent; entry; entry = entry.parent) ancestors.push(readNode(entry));
      return ancestors.reverse();
    },

    getDescendantIds(id, options = { includeDeleted: false }) {
      const entry = getEntry(id);
      return entry ? getDescendantTasks(entry, options).map((task) => task.id) : [];
    },

    getDeletedRoots() {
      return getEntries(deletedRootIds)
        .filter((entry) => graph.lists.has(graph.getLocation(entry).listId))
        .sort((first, second) => getDeletionTimeMs(second) - getDeletionTimeMs(first))
        .map(readNode);
    },

    getAllRows() {
      const tasks = [...graph.lists.values()].flatMap((list) =>
        getDescendantTasks(list, { includeDeleted: true }),
      );
      return { lists: getLists(), tasks };
    },
  };
}
